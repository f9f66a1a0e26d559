import { useEffect, useImperativeHandle, useRef } from 'react';

import { readJson } from '../../utils/readJson';

const FILL = { flex: 1, width: '100%', border: 0 };

export default function ViewerFrame({ ref, url, title, onNews }) {
  const frame = useRef(null);
  // The browser's own error page is of another origin, and has no document to read.
  const commands = () => frame.current.contentDocument?.defaultView.viewer;

  useImperativeHandle(ref, () => ({ call: (name, value) => commands()?.[name](value) }));

  useEffect(() => {
    function hear({ source, data }) {
      if (source === frame.current?.contentWindow) onNews(readJson(data));
    }
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onNews]);

  return (
    <iframe
      ref={frame}
      data-testid="viewer"
      title={title}
      src={url}
      onLoad={() => commands() || onNews({ failure: 'unreachable' })}
      style={FILL}
    />
  );
}
