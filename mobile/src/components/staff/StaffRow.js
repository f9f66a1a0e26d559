import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { useUser } from '../../stores/sessionStore';
import { hasLargeText } from '../hasLargeText';
import { InitialsDisc, TappableRow, Text } from '../ui';

/** A person with their trades and their load. `remark` joins the trades. */
export default function StaffRow({ person, load, suggested = false, remark, ...row }) {
  const { t, formatList } = useI18n();
  const user = useUser();
  const trades = formatList(person.trades.map((type) => t(`vocabulary.trade.${type}`)));

  return (
    <TappableRow
      testID="staff-row"
      leading={
        !hasLargeText() && (
          <InitialsDisc name={person.name} tone={suggested ? 'active' : 'neutral'} />
        )
      }
      label={person.id === user.id ? t('pool.staff.me', { name: person.name }) : person.name}
      hint={[remark, trades].filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.load}>
          <Text color={load.open > 0 ? 'text' : 'success'} strong style={styles.figure}>
            {load.open > 0 ? t('pool.load.open', { count: load.open }) : t('pool.load.free')}
          </Text>
          {load.overdue > 0 && (
            <Text variant="note" color="danger" strong style={styles.figure}>
              {t('pool.load.overdue', { count: load.overdue })}
            </Text>
          )}
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  load: { maxWidth: '48%', gap: 2 },
  figure: { textAlign: 'right' },
});
