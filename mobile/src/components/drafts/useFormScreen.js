import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { leaveFormsOn } from '../../stores/savedForms';

/**
 * For a screen that has saved forms. One that is reopened after a kill may no longer draw its form,
 * and would otherwise be reopened at every start.
 */
export default function useFormScreen() {
  const { name, params } = useRoute();
  useEffect(() => () => void leaveFormsOn({ name, params }), [name, params]);
}
