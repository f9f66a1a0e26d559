import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { interruptedRoute } from '../../stores/savedForms';

/** Goes back to the form that was open when the app was killed, unless a link leads elsewhere. */
export default function useReopenInterruptedForm() {
  const navigation = useNavigation();
  useEffect(() => {
    const route = navigation.isFocused() && interruptedRoute();
    if (route) navigation.navigate(route.name, route.params);
  }, [navigation]);
}
