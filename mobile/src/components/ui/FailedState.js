import { useI18n } from '../../i18n';
import Button from './Button';
import EmptyState from './EmptyState';

/** Words anything thrown. Having no connection is told apart, since it is nobody's fault. */
export default function FailedState({ failure, onRetry }) {
  const { t, describeFailure } = useI18n();
  const retry = onRetry && (
    <Button variant="quiet" icon="refresh" label={t('common.retry')} onPress={onRetry} />
  );

  if (failure.kind === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineLine')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.failedTitle')}
      message={describeFailure(failure).message}
      action={retry}
    />
  );
}
