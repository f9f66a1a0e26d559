import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Row from './Row';
import Text from './Text';

export default function SectionHeading({ title, count, action }) {
  return (
    <Row wrap style={styles.heading}>
      <Row style={styles.words}>
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        {count != null && (
          <Text variant="lead" color="caption" style={styles.count}>
            {count}
          </Text>
        )}
      </Row>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  words: { maxWidth: '100%' },
  count: { flexShrink: 0 },
  action: { marginLeft: 'auto', maxWidth: '100%' },
});
