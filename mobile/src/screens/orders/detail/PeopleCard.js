import { StyleSheet } from 'react-native';

import CallButton from '../../../components/CallButton';
import { Column, Row, RowGroup, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useUser } from '../../../stores/sessionStore';
import { useStaffMember } from '../../../stores/staffStore';
import { space } from '../../../theme';

/** The customer, the assignee and the creator, each one tap from a call. */
export default function PeopleCard({ order }) {
  const { customerName, customerUnit, customerPhone } = order;

  return (
    <RowGroup>
      {(customerName || customerUnit || customerPhone) && (
        <Person part="customerName" name={customerName} unit={customerUnit} phone={customerPhone} />
      )}
      {order.assigneeId && (
        <Colleague part="assignee" id={order.assigneeId} name={order.assigneeName} />
      )}
      <Colleague part="creator" id={order.creatorId} name={order.creatorName} />
    </RowGroup>
  );
}

function Colleague({ id, ...person }) {
  const isSelf = useUser().id === id;
  const member = useStaffMember(id);
  return <Person phone={isSelf ? null : member?.phone} {...person} />;
}

function Person({ part, name, unit, phone }) {
  const { t } = useI18n();
  const label = t(`vocabulary.orderField.${part}`);
  return (
    <Row gap="md" testID={`person-${part}`} style={styles.person}>
      <Column fill style={styles.words}>
        <Text variant="note" color="caption">
          {label}
        </Text>
        <Row wrap style={styles.details}>
          <Text variant="entry" selectable>
            {[name, unit].filter(Boolean).join(' · ')}
          </Text>
          {phone && (
            <Text color="textQuiet" selectable>
              {phone}
            </Text>
          )}
        </Row>
      </Column>
      {phone && <CallButton phone={phone} name={name ?? label} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { paddingVertical: space.md },
  words: { gap: 2 },
  details: { alignItems: 'baseline', rowGap: 0 },
});
