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
          <Row fill wrap style={styles.labelRow}>
            <Text color="textQuiet" strong>
              {label}
            </Text>
            {optional && (
              <Text variant="note" color="caption">
                {t('common.optional')}
              </Text>
            )}
          </Row>
          {corner && <View>{corner}</View>}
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
  labelRow: { rowGap: 0 },
});
