import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useI18n } from '../../i18n';
import { radius, space, useStyles } from '../../theme';
import { Icon, Tappable, Text } from '../ui';
import { cardSurface } from '../ui/Card';
import Highlighted from './Highlighted';

const TICK_SIZE = 22;

/**
 * One choice, as tall as its name needs. The name stretches across the row, since some Android
 * phones drop the end of a text whose box only just fits. The tick lies in the row's padding.
 */
function PropertyRow({ property, nameRuns, codeRuns, openCount, chosen, several, onPress }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const { id, name, code } = property;
  const open =
    openCount > 0
      ? t('properties.open', { count: openCount })
      : openCount === 0 && t('properties.noneOpen');
  const hasTick = chosen || several;

  return (
    <Tappable
      testID={id ? 'property-row' : 'property-all'}
      role={several ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      label={[name, code, open].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      style={[styles.row, hasTick && styles.withTick, chosen && styles.chosen]}
    >
      <Text testID={id ? 'property-name' : undefined} variant="lead" textBreakStrategy="simple">
        <Highlighted text={name} runs={nameRuns} />
      </Text>
      <Text variant="note" color="textQuiet">
        {code && <Highlighted text={code} runs={codeRuns} />}
        {code && open ? ` · ${open}` : open}
      </Text>
      {hasTick && (
        <Icon
          name={tickOf({ chosen, several })}
          size={TICK_SIZE}
          color={chosen ? 'active' : 'outline'}
          style={styles.tick}
        />
      )}
    </Tappable>
  );
}

/** Each search creates new runs, so they are compared by value. */
const serializeRuns = ({ nameRuns, codeRuns, ...props }) => ({
  ...props,
  runs: JSON.stringify([nameRuns, codeRuns]),
});

const arePropsEqual = (previous, next) => shallow(serializeRuns(previous), serializeRuns(next));

export default memo(PropertyRow, arePropsEqual);

function tickOf({ chosen, several }) {
  if (!several) return 'check';
  return chosen ? 'checkbox-marked' : 'checkbox-blank-outline';
}

const themedStyles = ({ colors, tones }) =>
  StyleSheet.create({
    row: {
      ...cardSurface(colors),
      gap: 2,
      padding: space.md,
      borderRadius: radius.control,
    },
    chosen: { backgroundColor: tones.active.tint, borderColor: colors.accent },
    withTick: { paddingRight: space.sm + TICK_SIZE + space.md },
    // At the top, where it is in view even when the row is taller than the screen.
    tick: { position: 'absolute', top: space.md + space.sm, right: space.md },
  });
