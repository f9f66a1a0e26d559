import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card, Column, FactLine, Pill, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';

function AccountRow({ person, propertyLabels }) {
  const { id, name, account, phone, roles, trades, propertyIds, active, mustChangePassword } =
    person;
  const { t, formatList } = useI18n();
  const navigation = useNavigation();
  const count = propertyIds.length;
  const soleProperty = count === 1 ? propertyLabels?.get(propertyIds[0]) : null;
  const wordsFor = (scope, values) =>
    formatList(values.map((value) => t(`vocabulary.${scope}.${value}`)));

  return (
    <Card testID="account-row" onPress={() => navigation.navigate('AdminAccountForm', { id })}>
      <Row wrap spread>
        <Text variant="lead" color={active ? 'text' : 'textQuiet'}>
          {name}
        </Text>
        {!active && <Pill label={t('admin.accounts.inactive')} />}
        {active && mustChangePassword && (
          <Pill tone="warning" label={t('admin.accounts.passwordPending')} />
        )}
      </Row>
      <Column gap="xs">
        <FactLine icon="account-outline">{[account, phone].filter(Boolean).join(' · ')}</FactLine>
        <FactLine icon="briefcase-outline">
          {[wordsFor('role', roles), wordsFor('trade', trades)].filter(Boolean).join(' · ')}
        </FactLine>
        <FactLine icon="office-building-outline">
          {soleProperty ?? (count > 0 ? t('properties.total', { count }) : t('properties.none'))}
        </FactLine>
      </Column>
    </Card>
  );
}

export default memo(AccountRow);
