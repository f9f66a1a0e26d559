import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { radius, space, useStyles } from '../../theme';
import { Icon, Tappable, Text } from '../ui';
import { cardSurface } from '../ui/Card';
import Highlighted from './Highlighted';

/**
 * One choice, as tall as its name needs. The name stretches across its column, since some Android
 * phones drop the end of a text whose box only just fits. The tick has a column of its own.
 */
export default function PropertyRow({ row, openCount, chosen, several, onPress }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const { id, name, code } = row.property;
  const open =
    openCount > 0
      ? t('properties.open', { count: openCount })
      : openCount === 0 && t('properties.noneOpen');

  return (
    <Tappable
      testID={id ? 'property-row' : 'property-all'}
      role={several ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      label={[name, code, open].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      style={[styles.row, chosen && styles.chosen]}
    >
      <View style={styles.words}>
        <Text testID={id ? 'property-name' : undefined} variant="lead" textBreakStrategy="simple">
          <Highlighted text={name} runs={row.nameRuns} />
        </Text>
        <Text variant="note" color="textQuiet">
          {code && <Highlighted text={code} runs={row.codeRuns} />}
          {code && open ? ` · ${open}` : open}
        </Text>
      </View>
      {(chosen || several) && (
        <Icon
          name={tickOf({ chosen, several })}
          size={22}
          color={chosen ? 'active' : 'outline'}
          style={styles.tick}
        />
      )}
    </Tappable>
  );
}

function tickOf({ chosen, several }) {
  if (!several) return 'check';
  return chosen ? 'checkbox-marked' : 'checkbox-blank-outline';
}

const themedStyles = ({ colors, tones }) =>
  StyleSheet.create({
    row: {
      ...cardSurface(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      padding: space.md,
      borderRadius: radius.control,
    },
    chosen: { backgroundColor: tones.active.tint, borderColor: colors.accent },
    words: { flex: 1, gap: 2 },
    // At the top, where it is in view even when the row is taller than the screen.
    tick: { alignSelf: 'flex-start', marginTop: space.sm },
  });
