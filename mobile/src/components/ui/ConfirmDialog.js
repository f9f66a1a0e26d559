import { useI18n } from '../../i18n';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Panel from './Panel';
import Text from './Text';

/** A question with two answers. `confirmLabel` names the deed, and `onConfirm` may be async. */
export default function ConfirmDialog({
  message,
  confirmLabel,
  dismissLabel,
  danger = false,
  onConfirm,
  onClose,
  children,
  ...panel
}) {
  const { t } = useI18n();
  return (
    <Panel
      placement="center"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="quiet" label={dismissLabel ?? t('common.cancel')} onPress={onClose} />
          <Button variant={danger ? 'danger' : 'filled'} label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      }
      {...panel}
    >
      {message ? (
        <Text variant="entry" color="textQuiet">
          {message}
        </Text>
      ) : null}
      {children}
    </Panel>
  );
}
