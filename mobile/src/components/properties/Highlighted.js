import { StyleSheet, Text } from 'react-native';

import { useStyles } from '../../theme';
import { splitAtRuns } from '../../utils/properties/highlights';

/** The inside of a `Text`, with `runs` marked. Only colours change, so lines break where they did. */
export default function Highlighted({ text, runs }) {
  const styles = useStyles(themedStyles);
  if (!runs?.length) return text;
  return splitAtRuns(text, runs).map((piece, index) =>
    piece.matched ? (
      <Text key={index} testID="property-match" style={styles.match}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
}

const themedStyles = ({ tones }) =>
  StyleSheet.create({ match: { color: tones.active.text, backgroundColor: tones.active.tint } });
