import { SECOND } from '@lanetend/rules';

const PATIENCE = 20 * SECOND;

// Progress counts bytes handed to the system, which may hold a whole photo in its buffers. They get
// time to leave at this rate: under a quarter of 100 kbit/s, since four uploads share the line.
const SLOWEST_BYTES_PER_MILLISECOND = 2;

/**
 * Axios options that give a request up when it falls silent or `outer` aborts, but never while
 * bytes still move. Call `end` once the request has settled.
 */
export function watchForSilence(outer, patience = PATIENCE) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, patience);

  const allow = (extra) => {
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(abort, patience + extra);
  };

  if (outer?.aborted) abort();
  outer?.addEventListener('abort', abort);

  return {
    options: {
      signal: controller.signal,
      onUploadProgress: ({ loaded }) => allow(loaded / SLOWEST_BYTES_PER_MILLISECOND),
      onDownloadProgress: () => allow(0),
    },
    end() {
      clearTimeout(timer);
      timer = null;
      outer?.removeEventListener('abort', abort);
    },
  };
}
