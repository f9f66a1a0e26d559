import { hasRole } from '@lanetend/rules';
import { ScrollView, StyleSheet, View } from 'react-native';

import useDesk from '../../components/useDesk';
import { Tappable, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useUser } from '../../stores/sessionStore';
import { radius, space, textScale, useStyles } from '../../theme';
import useWatchedCards from './useWatchedCards';

/** Whose daily work each group is. Others see its card only while it holds something of theirs. */
const USUAL_ROLES = {
  mine: ['field'],
  toDispatch: ['dispatcher'],
  unpaid: ['steward', 'manager'],
  toClose: ['steward', 'manager'],
  contracts: ['manager'],
  inspections: ['field'],
};

/** From this text size the cards lie flat, in one line that slides. */
const LARGE_TEXT = 1.2;

/** More than this would push the first row of work out of view. */
const MOST_CARDS = 6;

/** A small card for each group, which leads to it, and for what a dispatcher watches in the pool. */
export default function GroupCounts({ groups, now, onPress }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const user = useUser();
  const atDesk = useDesk();
  const watched = useWatchedCards(now);

  const ofGroups = Object.entries(groups)
    .filter(([group, { length }]) => length > 0 || hasRole(user, ...USUAL_ROLES[group]))
    .map(([name, { length }]) => ({ name, count: length, open: () => onPress(name) }));
  const all = [...ofGroups, ...watched];
  const counting = all.filter(({ count }) => count > 0);
  if (counting.length === 0) return null;

  const flat = !atDesk && textScale() >= LARGE_TEXT;
  const shown = flat || all.length > MOST_CARDS ? counting : all;
  const share = !atDesk && (shown.length === 4 ? styles.half : styles.third);
  const cards = shown.map(({ name, count, ink = 'text', open }) => (
    <Tappable
      key={name}
      testID={`todo-count-${name}`}
      label={`${t(`todo.card.${name}`)} ${count}`}
      resting={count === 0}
      onPress={open}
      style={[styles.card, flat ? styles.flat : share]}
    >
      <Text variant={flat ? 'lead' : 'title'} color={count > 0 ? ink : 'caption'}>
        {count}
      </Text>
      <Text variant="note" color="textQuiet">
        {t(`todo.card.${name}`)}
      </Text>
    </Tappable>
  ));

  if (!flat) return <View style={styles.grid}>{cards}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.line}
    >
      {cards}
    </ScrollView>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    edgeToEdge: { marginHorizontal: -space.page },
    line: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.page },
    card: {
      flexGrow: 1,
      justifyContent: 'flex-start',
      paddingVertical: space.sm,
      paddingLeft: space.md,
      paddingRight: space.xs,
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
    third: { flexBasis: '28%' },
    half: { flexBasis: '40%' },
    flat: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingVertical: 0,
      paddingRight: space.md,
    },
  });
