import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { useUser } from '../../stores/sessionStore';
import { space } from '../../theme';
import { hasLargeText } from '../hasLargeText';
import { InitialsDisc, Row, TappableRow, Text } from '../ui';

/** A person with their trades and their load. `remark` joins the trades. */
export default function StaffRow({ person, load, suggested = false, remark, ...row }) {
  const { t, formatList } = useI18n();
  const user = useUser();
  const trades = formatList(person.trades.map((type) => t(`vocabulary.trade.${type}`)));
  const isLargeText = hasLargeText();
  const loadLabels = <LoadLabels load={load} />;

  return (
    <TappableRow
      testID="staff-row"
      leading={
        !isLargeText && <InitialsDisc name={person.name} tone={suggested ? 'active' : 'neutral'} />
      }
      label={person.id === user.id ? t('pool.staff.me', { name: person.name }) : person.name}
      hint={[remark, trades].filter(Boolean).join(' · ')}
      trailing={!isLargeText && <View style={styles.loadBeside}>{loadLabels}</View>}
      style={styles.row}
      {...row}
    >
      {isLargeText && <Row wrap>{loadLabels}</Row>}
    </TappableRow>
  );
}

function LoadLabels({ load }) {
  const { t } = useI18n();
  return (
    <>
      <Text color={load.open > 0 ? 'text' : 'success'} strong>
        {load.open > 0 ? t('pool.load.open', { count: load.open }) : t('pool.load.free')}
      </Text>
      {load.overdue > 0 && (
        <Text variant="note" color="danger" strong>
          {t('pool.load.overdue', { count: load.overdue })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  loadBeside: { alignItems: 'flex-end', maxWidth: '48%', gap: 2 },
});
