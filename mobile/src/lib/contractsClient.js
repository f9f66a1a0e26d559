import { LIMITS } from '@lanetend/rules';

import { callApi, isList, namesId } from './http';

export const listContracts = ({ caller, ...query }) =>
  callApi({ caller, path: '/contracts', query, expect: isList });

/** Every contract that waits for one approver, the longest waiting first. */
export async function fetchAwaitedContracts({ caller, approverId }) {
  const filters = { status: 'pending', approverId, limit: LIMITS.pageMax };
  const contracts = [];
  let cursor;
  do {
    const page = await listContracts({ caller, ...filters, cursor });
    contracts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return contracts.reverse();
}

export const fetchContract = ({ caller, id }) =>
  callApi({ caller, path: `/contracts/${encodeURIComponent(id)}`, expect: namesId(id) });

export const postContract = ({ caller, input }) =>
  callApi({ caller, method: 'post', path: '/contracts', body: input, expect: namesId(input.id) });

export const postDecision = ({ caller, id, input }) =>
  callApi({
    caller,
    method: 'post',
    path: `/contracts/${id}/decision`,
    body: input,
    expect: namesId(id),
  });
