import { SECOND } from '@lanetend/rules';

/** A hand that has just tapped, scrolled or pointed is likely to tap next. */
export const HAND_LINGERS = 1.5 * SECOND;

/** The end of a touch can be lost, as when a call comes in, so no press counts for longer than this. */
export const LONGEST_PRESS = 15 * SECOND;

/** Tells whether a finger or a pointer is busy on the scrolling view that is given `handlers`. */
export function watchHand(onLeave) {
  let timer = null;

  function stop() {
    clearTimeout(timer);
    timer = null;
  }

  function leave() {
    stop();
    onLeave();
  }

  function stayFor(time) {
    stop();
    timer = setTimeout(leave, time);
  }

  const press = () => stayFor(LONGEST_PRESS);
  const linger = () => stayFor(HAND_LINGERS);

  return {
    isNear: () => timer !== null,
    leave,
    stop,
    handlers: {
      onTouchStart: press,
      onTouchEnd: linger,
      onTouchCancel: linger,
      onPointerDown: press,
      onPointerMove: ({ nativeEvent }) => (nativeEvent.buttons ? press() : linger()),
      onPointerUp: linger,
      onPointerLeave: linger,
      onScroll: linger,
    },
  };
}
