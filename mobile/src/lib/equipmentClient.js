import { callApi, isList, namesId } from './http';

export const listEquipment = ({ caller, ...query }) =>
  callApi({ caller, path: '/equipment', query, expect: isList });

export const fetchEquipment = ({ caller, id }) =>
  callApi({ caller, path: `/equipment/${encodeURIComponent(id)}`, expect: namesId(id) });

export const postEquipment = ({ caller, input }) =>
  callApi({
    caller,
    method: 'post',
    path: '/admin/equipment',
    body: input,
    expect: namesId(input.id),
  });

export const patchEquipment = ({ caller, input: { id, ...body } }) =>
  callApi({ caller, method: 'patch', path: `/admin/equipment/${id}`, body, expect: namesId(id) });
