import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useCallback } from 'react';

import { useI18n } from '../../i18n';
import OpenOrder from './pool/OpenOrder';
import PoolPage from './pool/PoolPage';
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

  const pane = descriptors[state.routes[state.index].key].render();
  return (
    <NavigationContent>
      {(sideBySide || !openId) && (
        <PoolPage openId={openId} onOpen={open} pane={sideBySide && pane} />
      )}
      {!sideBySide && pane}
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
