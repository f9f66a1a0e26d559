import FailedState from './FailedState';
import Placeholder from './Placeholder';

/** Shows a query as loading, offline or failed until it has data, then calls `children(data)`. */
export default function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);

  const failure = query.isPaused ? { kind: 'unreachable' } : query.error;
  return failure ? <FailedState failure={failure} onRetry={query.refetch} /> : <Placeholder />;
}
