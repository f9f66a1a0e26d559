import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from './Row';

/** The percentage of the row that is divided equally. The remainder covers the gaps. */
const SHARED_WIDTH_PERCENT = 90;

/** Buttons that fill the row's width, and wrap when their labels do not fit on one line. */
export default function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  const minWidth = `${SHARED_WIDTH_PERCENT / buttons.length}%`;
  return (
    <Row wrap style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', alignItems: 'flex-end' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
