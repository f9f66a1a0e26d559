import { SECOND } from '@lanetend/rules';
import { useEffect, useEffectEvent, useReducer, useRef } from 'react';

import { useI18n } from '../../i18n';
import { fileAddress, viewerUrl } from '../../lib/filesClient';
import { ask } from '../../stores/requests';
import { useTheme } from '../../theme';

/** How long the page may stay silent before it has begun. It is only a few kilobytes. */
const PAGE_PATIENCE = 30 * SECOND;

const withNews = (state, news) => ({ ...state, ...news });

/**
 * Drives the viewer page, whose `phase` goes from `starting` through `ready` to `shown`. The page
 * also tells its `percent`, `page`, `pageCount` or `failure`. `frame` holds a ViewerFrame's props.
 */
export default function useViewer({ id, title }) {
  const { t, locale } = useI18n();
  const { colors } = useTheme();
  const ref = useRef(null);
  const [state, onNews] = useReducer(withNews, { phase: 'starting', zoom: 1 });

  const open = useEffectEvent(() =>
    ref.current?.call('open', {
      source: ask(fileAddress, { id }),
      title,
      locale,
      background: colors.page,
      damagedPage: t('documents.damagedPage'),
    }),
  );

  useEffect(() => {
    if (state.phase === 'ready') open();
    if (state.phase !== 'starting') return undefined;
    const timer = setTimeout(() => onNews({ failure: 'unreachable' }), PAGE_PATIENCE);
    return () => clearTimeout(timer);
  }, [state.phase]);

  function zoomTo(zoom) {
    ref.current.call('zoomTo', zoom);
    onNews({ zoom });
  }

  return { ...state, zoomTo, frame: { ref, url: ask(viewerUrl), title, onNews } };
}
