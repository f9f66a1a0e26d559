import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n';
import { textScale, typography, useTheme } from '../../theme';

// Few screens draw a chart, so the browser fetches the library only when one does.
const Bars = lazy(async () => ({ default: (await import('react-native-chart-kit/v2')).BarChart }));

const AXIS_STEPS = 4;
const LARGEST_LABEL = 16;

/** The library takes every character to be as narrow as a Latin one, and would cut Chinese. */
const withRoom = (label) => '\u00A0'.repeat(label.match(/[\u2E80-\uFFEF]/g)?.length ?? 1) + label;

/** Counts as bars lying on their side, so that no name is cut. `bars`: `{ label, value }`. */
export default function BarChart({ label, bars, testID }) {
  const { formatList } = useI18n();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const labelSize = Math.min(12 * textScale(), LARGEST_LABEL);
  const height = (bars.length + 1.5) * labelSize * 3;
  // The longest bar leaves room for its figure, and no step of the axis is less than one.
  const axisEnd = Math.max(AXIS_STEPS, ...bars.map(({ value }) => Math.ceil(value * 1.2)));
  const inWords = formatList(bars.map((bar) => `${bar.label} ${bar.value}`));

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${inWords}`}
      testID={testID}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={{ height }}>
        <Suspense>
          {width > 0 && (
            <Bars
              data={bars}
              xKey="label"
              yKey="value"
              orientation="horizontal"
              width={width}
              height={height}
              yDomain={[0, axisEnd]}
              yTickCount={AXIS_STEPS}
              formatXLabel={withRoom}
              formatYLabel={String}
              labelStrategy="show"
              showValuesOnTopOfBars
              theme={{
                background: colors.card,
                plotBackground: colors.card,
                grid: colors.rule,
                axis: colors.border,
                text: colors.text,
                mutedText: colors.textQuiet,
                series: [colors.accent],
                typography: { fontFamily: typography.note.fontFamily, axisLabelSize: labelSize },
              }}
            />
          )}
        </Suspense>
      </View>
    </View>
  );
}
