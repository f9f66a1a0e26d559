import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { currentWorkspace } from './sessionStore';

/** Requests fail at once when offline, so that a screen can say so, and are retried by the user. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false } },
});

// A release build renames functions, so their names cannot serve as keys.
const keys = new Map();

/** The query key of a request, or with no `args` the prefix of all that use the function. */
export function requestKey(clientFunction, args) {
  if (!keys.has(clientFunction)) keys.set(clientFunction, keys.size);
  return args ? [keys.get(clientFunction), args] : [keys.get(clientFunction)];
}

/**
 * Refetches the queries that match `filters` (TanStack Query's), or all of them by default.
 * `invalidateQueries` reuses a first fetch that is in flight, although its response may predate the
 * change. Those queries are invalidated again once that fetch has settled.
 */
export async function invalidateRequests(filters) {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);

  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Calls a client function as the signed-in user. */
export const ask = (clientFunction, args) =>
  clientFunction({ caller: currentWorkspace().caller, ...args });

/** The same for a write, after which whatever is on screen is read again. */
export async function send(clientFunction, args) {
  const reply = await ask(clientFunction, args);
  invalidateRequests();
  return reply;
}

/** Reads from the server, for screens that need a connection. `options` are TanStack Query's. */
export const useRequest = (clientFunction, args = {}, options = {}) =>
  useQuery({
    queryKey: requestKey(clientFunction, args),
    queryFn: () => ask(clientFunction, args),
    ...options,
  });

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) });

const NO_ITEMS = [];

/** The same for a paged list. `data` is the first page with the items of all, as is `items`. */
export function usePagedRequest(clientFunction, args = {}, options = {}) {
  const query = useInfiniteQuery({
    queryKey: [...requestKey(clientFunction, args), 'paged'],
    queryFn: ({ pageParam }) => ask(clientFunction, { ...args, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
    ...options,
  });
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return { ...query, items: query.data?.items ?? NO_ITEMS, loadMore };
}
