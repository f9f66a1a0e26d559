import { hasRole } from '@lanetend/rules';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useUser } from '../../stores/sessionStore';
import { radius, space, textScale, useStyles } from '../../theme';

/** Whose daily work each group is. Others see its card only while it holds something of theirs. */
const USUAL_ROLES = {
  mine: ['field'],
  toDispatch: ['dispatcher'],
  unpaid: ['steward', 'manager'],
  toClose: ['steward', 'manager'],
  contracts: ['manager'],
  inspections: ['field'],
};

/** From this text size the cards lie flat, and those that count nothing give up their room. */
const LARGE_TEXT = 1.2;

/** A small card for each group, which leads to it. Even six leave the first row of work in view. */
export default function GroupCounts({ groups, onPress }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const user = useUser();

  const flat = textScale() >= LARGE_TEXT;
  const shown = Object.entries(groups).filter(
    ([group, { length }]) => length > 0 || (!flat && hasRole(user, ...USUAL_ROLES[group])),
  );
  const share = shown.length === 4 ? styles.half : styles.third;

  return (
    <View style={styles.grid}>
      {shown.map(([group, { length }]) => (
        <Tappable
          key={group}
          testID={`todo-count-${group}`}
          label={`${t(`todo.card.${group}`)} ${length}`}
          resting={length === 0}
          onPress={() => onPress(group)}
          style={[styles.card, flat ? styles.flat : share]}
        >
          <Text variant="title" color={length > 0 ? 'text' : 'caption'}>
            {length}
          </Text>
          <Text variant="note" color="textQuiet">
            {t(`todo.card.${group}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    card: {
      flexGrow: 1,
      justifyContent: 'flex-start',
      maxWidth: '100%',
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
