import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import Heading from './Heading';
import Row from './Row';
import Text from './Text';

const COUNT_SPACING = '\u00a0\u00a0';

/** `count` is part of the title's text, so it stays beside the last word when the title wraps. */
export default function SectionHeading({ title, count, action }) {
  return (
    <Row wrap spread style={styles.heading}>
      <Heading>
        {title}
        {count != null && (
          <Text variant="lead" color="caption">
            {COUNT_SPACING}
            {count}
          </Text>
        )}
      </Heading>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
