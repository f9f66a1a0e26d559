import { createRef } from 'react';

import { space } from '../../theme';

export const NO_SCROLLING = { reveal() {}, follow() {}, showFollowed() {} };

/**
 * The `controls` of a scroll view that is given `scrollerProps` and holds the view `content`.
 * `follow(view)` keeps a field in sight as the keyboard takes room, and returns the way to stop.
 */
export function createScrolling() {
  const scroller = createRef();
  const content = createRef();
  let followed = null;
  let offset = 0;
  let room = Infinity;

  function reveal(view) {
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - space.lg) }),
    );
  }

  function showFollowed() {
    followed?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + space.xxl - room;
      if (y > offset) scroller.current?.scrollTo({ y });
    });
  }

  function follow(view) {
    followed = view;
    return () => {
      if (followed === view) followed = null;
    };
  }

  return {
    content,
    controls: { reveal, follow, showFollowed },
    scrollerProps: {
      ref: scroller,
      scrollEventThrottle: 100,
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent: { layout } }) {
        const shrunk = layout.height < room;
        room = layout.height;
        if (shrunk) showFollowed();
      },
    },
  };
}
