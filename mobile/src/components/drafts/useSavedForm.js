import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { forgetForm, savedForm, saveForm } from '../../stores/savedForms';
import { newId } from '../../utils/ids';
import { useSchemaForm } from '../forms';

// A full phone must not interrupt typing. It is reported when the form is saved.
const quietly = (promise) => Promise.allSettled([promise]);

/**
 * `useSchemaForm` for a form that survives being left, a reload and a kill: its values are kept on
 * the phone under `key` as they are typed. Its input gets the `id` of the write that it becomes.
 */
export default function useSavedForm(
  key,
  { defaultValues, toInput = (values) => values, onSubmit, ...options },
) {
  const { name, params } = useRoute();
  const [restored, setRestored] = useState(() => savedForm(key)?.values);

  const form = useSchemaForm({
    ...options,
    defaultValues: { ...defaultValues, ...restored },
    toInput: (values) => ({ id: savedForm(key)?.id ?? newId(), ...toInput(values) }),
    async onSubmit(input, values) {
      await onSubmit(input, values);
      await quietly(forgetForm(key));
    },
  });

  const { getValues, watch } = form;
  const keep = useCallback(
    (more) => quietly(saveForm(key, { values: getValues(), route: { name, params }, ...more })),
    [getValues, key, name, params],
  );

  useEffect(() => watch((_values, change) => change.name && keep()).unsubscribe, [keep, watch]);
  useEffect(() => () => void quietly(saveForm(key, { route: undefined })), [key]);

  function startAfresh() {
    form.reset(defaultValues);
    setRestored(undefined);
    return forgetForm(key);
  }

  return { ...form, keep, wasRestored: Boolean(restored), startAfresh };
}
