import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const WHOLE = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const LARGEST_SCALE = 6;
const SWIPE_DISTANCE = 60;

const within = (value, lowest, highest) => Math.min(Math.max(value, lowest), highest);

/** Lets its content be enlarged and dragged. At its normal size a drag is `onSwipe(±1)`. */
export default function Zoomable({ onSwipe, children }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setPlacing] = useState(WHOLE);

  const adjust = ({ scaleChange = 1, changeX = 0, changeY = 0 }) =>
    setPlacing((now) => {
      const next = within(now.scale * scaleChange, 1, LARGEST_SCALE);
      const inFrame = (offset, side) =>
        within(offset, (side * (1 - next)) / 2, (side * (next - 1)) / 2);
      return {
        scale: next,
        x: inFrame(now.x + changeX, frame.width),
        y: inFrame(now.y + changeY, frame.height),
      };
    });

  function endDrag({ translationX }) {
    if (scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().runOnJS(true).onChange(adjust),
    Gesture.Pan().runOnJS(true).maxPointers(1).onChange(adjust).onEnd(endDrag),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(SWIPE_DISTANCE)
      .onStart(() => setPlacing({ ...WHOLE, scale: scale === 1 ? DOUBLE_TAP_SCALE : 1 })),
  );

  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <GestureDetector gesture={gestures}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <View style={[styles.fill, styles.untouchable, { transform }]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, untouchable: { pointerEvents: 'none' } });
