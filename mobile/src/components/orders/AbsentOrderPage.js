import { useI18n } from '../../i18n';
import { EmptyState, FailedState, Placeholder, Screen, ScreenHeader } from '../ui';

// A link that was cut short holds a malformed id.
const NO_SUCH_ORDER = ['not_found', 'invalid'];

/** Stands in for a page whose order is not on the phone: on its way, out of reach, or unknown. */
export default function AbsentOrderPage({ request: { error, refetch }, onBack }) {
  const { t } = useI18n();

  function state() {
    if (!error) return <Placeholder />;
    if (!NO_SUCH_ORDER.includes(error.code))
      return <FailedState failure={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="file-search-outline"
        title={t('order.notFound.title')}
        message={t('order.notFound.message')}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('order.title')} onBack={onBack} />}>{state()}</Screen>
  );
}
