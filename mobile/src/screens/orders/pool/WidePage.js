import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from '../../../components/ui';
import { useStyles } from '../../../theme';

/** The page around the two sides has already kept clear of the system's bars. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The list and the open order side by side, under a `toolbar` where there is room for one. */
export default function WidePage({ toolbar, list, pane }) {
  const styles = useStyles(themedStyles);
  return (
    <Screen width="full" scroll={false} header={toolbar}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <View style={[styles.sides, toolbar && styles.underToolbar]}>
          <View style={[styles.list, toolbar && styles.wideList]}>{list}</View>
          <View style={styles.pane}>{pane}</View>
        </View>
      </SafeAreaInsetsContext>
    </Screen>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    sides: { flex: 1, flexDirection: 'row' },
    underToolbar: { borderTopWidth: 1, borderColor: colors.rule },
    list: { width: '42%', minWidth: 400, borderRightWidth: 1, borderColor: colors.rule },
    wideList: { width: '60%', maxWidth: 1000 },
    pane: { flex: 1 },
  });
