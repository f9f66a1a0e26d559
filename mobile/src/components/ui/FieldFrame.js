import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import Row from './Row';
import Text from './Text';

/** A label above any control, and its error or hint below. */
export default function FieldFrame({ label, optional = false, hint, error, corner, children }) {
  const { t } = useI18n();
  return (
    <View style={styles.frame}>
      {label ? (
        <Row>
          <Text color="textQuiet" strong>
            {label}
          </Text>
          {optional && (
            <Text variant="note" color="caption" style={styles.whole}>
              {t('common.optional')}
            </Text>
          )}
          {corner && <View style={styles.corner}>{corner}</View>}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="note" color="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  whole: { flexShrink: 0 },
  corner: { marginLeft: 'auto' },
});
