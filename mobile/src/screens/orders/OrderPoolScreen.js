import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { useStyles } from '../../theme';
import OpenOrder from './pool/OpenOrder';
import PoolList from './pool/PoolList';
import useSideBySide from './pool/useSideBySide';

const openIdIn = ({ routes, index }) => routes[index].params?.order;

/**
 * The list, and beside it the last of a stack of opened orders. Being a navigator gives each its own
 * address and a step of Back. A narrow screen opens orders as pages of their own instead.
 */
function ListAndOrder(props) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    StackRouter,
    props,
  );
  const styles = useStyles(themedStyles);
  const sideBySide = useSideBySide();
  const openId = openIdIn(state);

  const open = useCallback(
    ({ id }) => {
      if (!sideBySide) navigation.navigate('OrderDetail', { id });
      else if (id !== openIdIn(navigation.getState())) {
        navigation.dispatch(StackActions.push('Pool', { order: id }));
      }
    },
    [navigation, sideBySide],
  );

  return (
    <NavigationContent>
      <View style={styles.sides}>
        {(sideBySide || !openId) && (
          <View style={sideBySide ? styles.list : styles.rest}>
            <PoolList openId={openId} onOpen={open} />
          </View>
        )}
        <View style={sideBySide || openId ? styles.rest : styles.absent}>
          {descriptors[state.routes[state.index].key].render()}
        </View>
      </View>
    </NavigationContent>
  );
}

const Pool = createNavigatorFactory(ListAndOrder)();

export default function OrderPoolScreen() {
  const { t } = useI18n();
  return (
    <Pool.Navigator>
      <Pool.Screen
        name="Pool"
        component={OpenOrder}
        options={{ title: t('vocabulary.tab.orders') }}
      />
    </Pool.Navigator>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    sides: { flex: 1, flexDirection: 'row' },
    list: {
      width: '40%',
      minWidth: 400,
      maxWidth: 560,
      borderRightWidth: 1,
      borderColor: colors.rule,
    },
    rest: { flex: 1 },
    absent: { display: 'none' },
  });
