import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** The content of a picker field: `text` in full, or `placeholder` if it is empty, and `icon`. */
export default function FieldValue({ text, placeholder, icon }) {
  return (
    <Row style={styles.row}>
      <Text variant="entry" color={text ? 'text' : 'caption'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name={icon} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  text: { flex: 1 },
});
