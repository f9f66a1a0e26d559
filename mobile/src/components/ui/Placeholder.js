import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { motion, radius, space, useStyles } from '../../theme';
import Card from './Card';

const LINE_WIDTHS = ['35%', '85%', '60%'];

/** Pulsing cards that stand where content is about to be. */
export default function Placeholder({ cards = 3 }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: motion.useNativeDriver });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    cards: { gap: space.md },
    line: { height: 14, backgroundColor: colors.rule, borderRadius: radius.inner },
  });
