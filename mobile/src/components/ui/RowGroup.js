import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useStyles } from '../../theme';
import { cardSurface } from './Card';
import Divider from './Divider';

/** A card of rows, with a rule between each and the next. */
export default function RowGroup({ children }) {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({ group: { ...cardSurface(colors), paddingHorizontal: space.lg } });
