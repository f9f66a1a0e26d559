import { MINUTE } from '@lanetend/rules';

import { callApi, isList, namesId } from './http';

const pathOf = (records, id) => `/admin/${records}${id ? `/${encodeURIComponent(id)}` : ''}`;

const lister =
  (records) =>
  ({ caller, ...query }) =>
    callApi({ caller, path: pathOf(records), query, expect: isList });

const reader =
  (records) =>
  ({ caller, id }) =>
    callApi({ caller, path: pathOf(records, id), expect: namesId(id) });

/** Changes the record with `id`, or with none adds one. */
const saver =
  (records) =>
  ({ caller, id, input }) =>
    callApi({
      caller,
      method: id ? 'patch' : 'post',
      path: pathOf(records, id),
      body: input,
      expect: (reply) => reply.id,
    });

export const listAllProperties = lister('properties');
export const saveProperty = saver('properties');

export const listAccounts = lister('users');
export const fetchAccount = reader('users');
export const saveAccount = saver('users');

export const listRoutes = lister('routes');
export const fetchRoute = reader('routes');
export const saveRoute = saver('routes');

export function postImport({ caller, kind, file, renewPasswords }) {
  const body = new FormData();
  body.append('renewPasswords', String(renewPasswords));
  body.append('file', file);
  return callApi({
    caller,
    method: 'post',
    path: pathOf('import', kind),
    body,
    patience: 5 * MINUTE,
    expect: ({ passwords }) => Array.isArray(passwords),
  });
}

export const fetchImportProgress = ({ caller }) =>
  callApi({ caller, path: '/admin/import/progress', expect: (reply) => 'stage' in reply });

export const fetchImportTemplate = ({ caller, kind }) =>
  callApi({
    caller,
    path: `/admin/import/${kind}/template`,
    responseType: 'arraybuffer',
    expect: (_bytes, contentType) => contentType.includes('spreadsheetml'),
  });
