import { refreshWork, useRefresh } from '../../stores/refreshStore';
import { useWork } from '../../stores/workStore';
import { FailedState, Placeholder } from '../ui';

/** Stands around an empty state, which would be a lie before the phone has heard from the server. */
export default function FirstLoad({ children }) {
  const loaded = useWork((work) => work.refreshedAt !== null);
  const failure = useRefresh((refresh) => refresh.failure);
  if (loaded) return children;
  return failure ? <FailedState failure={failure} onRetry={refreshWork} /> : <Placeholder />;
}
