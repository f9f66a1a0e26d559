import { addressOf, callApi } from './http';

/** `file` is whatever this platform's FormData takes for a file. */
export function postFile({ caller, ...fields }) {
  const body = new FormData();
  for (const name of ['propertyId', 'title', 'file']) body.append(name, fields[name]);
  return callApi({
    caller,
    method: 'post',
    path: '/files',
    body,
    expect: ({ fileUrl }) => fileUrl,
  });
}

export const fileAddress = ({ caller, id }) =>
  addressOf(caller, `/files/${encodeURIComponent(id)}`);

/** The server's own page that shows a file, spelled as a WebView will report it. */
export const viewerUrl = ({ caller }) => new URL('/viewer/', caller.serverUrl).href;
