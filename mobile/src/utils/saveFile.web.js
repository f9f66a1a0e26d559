import { MINUTE } from '@lanetend/rules';

/** Hands `content`, text or bytes, to the browser as a download. */
export function saveFile({ name, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser may first ask where to put it.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
