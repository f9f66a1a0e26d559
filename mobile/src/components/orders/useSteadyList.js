import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useRef, useState } from 'react';

import { useNow } from '../../i18n';
import { refreshWork } from '../../stores/refreshStore';
import { useWork } from '../../stores/workStore';
import { watchHand } from '../../utils/watchHand';

/** Every row that is drawn out of sight is drawn again at each filter and keystroke. */
const DRAW_AHEAD = 120;

/**
 * Keeps a live list from moving under a finger. It returns `live` as `shown`, and the time, but while
 * a hand is on the list it holds back all changes except the user's own. `listProps` are for the
 * `CardList`. `viewKey` names the user's choice of rows; a new one starts from the top.
 */
export default function useSteadyList(live, viewKey) {
  const now = useNow();
  const drafts = useWork((work) => work.drafts);
  const loaded = useWork((work) => work.refreshedAt !== null);
  const [, redraw] = useReducer((count) => count + 1, 0);
  const [hand] = useState(() => watchHand(redraw));
  useEffect(() => hand.stop, [hand]);

  const drawn = useRef(null);
  const holding = hand.isNear() && drawn.current.loaded && drawn.current.drafts === drafts;
  const frame = holding ? drawn.current : { shown: live, now, drafts, loaded };
  useEffect(() => {
    drawn.current = frame;
  });

  const list = useRef(null);
  useScrollToTop(list);
  const scrolledView = useRef(viewKey);
  useFocusEffect(
    useCallback(() => {
      const isNew = scrolledView.current !== viewKey;
      scrolledView.current = viewKey;
      if (isNew && list.current.getAbsoluteLastScrollOffset() > list.current.getFirstItemOffset()) {
        list.current.scrollToTop({ animated: false });
      }
    }, [viewKey]),
  );

  // FlashList scrolls to keep the first key in view where it is. That is right further down, but at
  // the top a new order must come into view, so the first place has a key of its own.
  const keyExtractor = useCallback(
    (row, index) => (index === 0 ? 'first' : `${row.id} ${viewKey}`),
    [viewKey],
  );

  const onRefresh = () => refreshWork().then(hand.leave);
  return {
    shown: frame.shown,
    now: frame.now,
    listProps: { ...hand.handlers, ref: list, keyExtractor, onRefresh, drawDistance: DRAW_AHEAD },
  };
}
