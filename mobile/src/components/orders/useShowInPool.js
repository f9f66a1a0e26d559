import { useNavigation } from '@react-navigation/native';

import { showOnlyInPool } from '../../stores/poolStore';

/** Returns the way to open the pool on just the orders that match some choices. */
export default function useShowInPool() {
  const navigation = useNavigation();
  return (choices) => {
    showOnlyInPool(choices);
    navigation.popTo('Tabs', { screen: 'Orders' });
  };
}
