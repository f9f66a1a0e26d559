import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import Button from './Button';
import Panel from './Panel';
import Row from './Row';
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
        <Row wrap>
          <Button
            variant="quiet"
            label={dismissLabel ?? t('common.cancel')}
            onPress={onClose}
            style={styles.answer}
          />
          <Button
            variant={danger ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.answer}
          />
        </Row>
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

const styles = StyleSheet.create({ answer: { flexGrow: 1, minWidth: '45%' } });
