import { addressOf, callApi, namesId } from './http';

/** `file` is whatever this platform's FormData takes for a file. */
export function postPhoto({ caller, ...fields }) {
  const body = new FormData();
  for (const name of ['id', 'propertyId', 'takenAt', 'file']) body.append(name, fields[name]);
  return callApi({ caller, method: 'post', path: '/photos', body, expect: namesId(fields.id) });
}

export const fetchPhotoBytes = ({ caller, id }) =>
  callApi({
    caller,
    path: `/photos/${id}`,
    responseType: 'arraybuffer',
    expect: (_bytes, contentType) => contentType.startsWith('image/'),
  });

export const photoAddress = ({ caller, id, thumbnail }) =>
  addressOf(caller, `/photos/${id}${thumbnail ? '/thumbnail' : ''}`);
