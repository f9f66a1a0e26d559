import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

export default function Divider() {
  return <View style={useStyles(themedStyles).rule} />;
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({ rule: { height: 1, backgroundColor: colors.rule } });
