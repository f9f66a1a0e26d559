import { formatYuan } from '@lanetend/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { CappedText, Card, Notice, Spinner, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { PALETTES, radius, space } from '../../theme';

const LARGEST_SIDE = 300;
const BESIDE_CODE = 2 * (space.page + space.xl);
/** A scanner wants four blank modules all round, and the smallest code is 21 wide. */
const QUIET_SHARE = 4 / 21;
/** Some scanners read only dark on light, so the code ignores the dark theme. */
const { text: INK, card: PAPER } = PALETTES.light.colors;
const HURRY_SECONDS = 30;
/** Any larger, and the highest amount would break in two on a small phone. */
const LARGEST_AMOUNT_SIZE = 40;

const countdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** What the resident looks at. Until there is `content`, it keeps the code's place. */
export default function CodeCard({ amountCents, content, secondsLeft, isOutOfTouch }) {
  const { t } = useI18n();
  const side = Math.min(LARGEST_SIDE, useWindowDimensions().width - BESIDE_CODE);
  const frame = [styles.frame, { width: side, height: side }];
  const amount = formatYuan(amountCents);

  return (
    <Card>
      <CappedText variant="figure" largest={LARGEST_AMOUNT_SIZE} centered testID="payment-amount">
        {amount}
      </CappedText>
      {content ? (
        <>
          <View
            accessible
            role="img"
            aria-label={t('payments.codeFor', { amount })}
            style={frame}
            testID="payment-code"
          >
            <QRCode
              value={content}
              size={side}
              quietZone={side * QUIET_SHARE}
              color={INK}
              backgroundColor={PAPER}
            />
          </View>
          <Text
            role="timer"
            variant="lead"
            color={secondsLeft <= HURRY_SECONDS ? 'warning' : 'text'}
            centered
            style={styles.steady}
          >
            {t('payments.timeLeft', { time: countdown(secondsLeft) })}
          </Text>
        </>
      ) : (
        <View style={frame}>
          <Spinner size="large" />
        </View>
      )}
      {/* Under the code, which must not move while it is being scanned. */}
      {isOutOfTouch ? (
        <Notice tone="warning" icon="cloud-off-outline" message={t('payments.outOfTouch')} />
      ) : (
        <Text color="textQuiet" centered>
          {t(content ? 'payments.scan' : 'payments.opening')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  steady: { fontVariant: ['tabular-nums'] },
});
