import { Card, Column, InitialsDisc, Pill, Row, Text } from '../../components/ui';
import { useI18n } from '../../i18n';

export default function ProfileCard({ user }) {
  const { t } = useI18n();
  return (
    <Card testID="profile">
      <Column>
        <Row gap="lg">
          <InitialsDisc name={user.name} size={56} />
          <Column gap="xs" fill>
            <Text variant="section">{user.name}</Text>
            <Text color="textQuiet">{[user.account, user.phone].filter(Boolean).join(' · ')}</Text>
          </Column>
        </Row>
        <Row wrap>
          {user.roles.map((role) => (
            <Pill key={role} label={t(`vocabulary.role.${role}`)} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
