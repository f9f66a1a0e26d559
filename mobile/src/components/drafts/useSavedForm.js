import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { forgetForm, savedForm, saveForm } from '../../stores/savedForms';
import { newId } from '../../utils/ids';
import { useSchemaForm } from '../forms';

// A full phone must not interrupt typing. It is reported when the form is saved.
const quietly = (promise) => Promise.allSettled([promise]);

const asTheyAre = (values) => values;

const addsTo = (defaultValues, values) =>
  JSON.stringify({ ...defaultValues, ...values }) !== JSON.stringify(defaultValues);

/**
 * `useSchemaForm` for a form that survives being left, a reload and a kill: its values are kept on
 * the phone under `key` as they are typed. Its input gets the `id` of the write that it becomes.
 * `basis`, the record that it was opened on, is kept beside them, and `restore(values, basis)` can
 * carry them over to a record that has changed since.
 */
export default function useSavedForm(
  key,
  { defaultValues, basis, restore = asTheyAre, toInput = asTheyAre, onSubmit, ...options },
) {
  const { name, params } = useRoute();
  const route = { name, params };
  const [restored, setRestored] = useState(() => {
    const saved = savedForm(key);
    const values = saved && restore(saved.values, saved.basis);
    return addsTo(defaultValues, values) ? values : undefined;
  });
  // A save that fails half way is tried again under the same id.
  const writeId = useRef(null);
  // A form stays up while its screen slides away, and the closing keyboard can still change its text.
  const isSaved = useRef(false);
  const photosAdded = useRef(null);

  const form = useSchemaForm({
    ...options,
    defaultValues: { ...defaultValues, ...restored },
    toInput(values) {
      writeId.current = savedForm(key)?.id ?? writeId.current ?? newId();
      return { id: writeId.current, ...toInput(values) };
    },
    async onSubmit(input, values) {
      await onSubmit(input, values);
      isSaved.current = true;
      await quietly(forgetForm(key));
    },
  });

  const { getValues, watch } = form;
  const keep = (more) => quietly(saveForm(key, { values: getValues(), basis, route, ...more }));
  const isFilledIn = () => addsTo(defaultValues, getValues());

  const noteChange = useEffectEvent(() =>
    isFilledIn() && !isSaved.current ? keep() : quietly(forgetForm(key)),
  );
  useEffect(() => watch((_values, change) => change.name && noteChange()).unsubscribe, [watch]);
  useEffect(() => () => void quietly(saveForm(key, { route: undefined })), [key]);

  /** Notes the field while the camera is in front, since the system may kill the app behind it. */
  async function awaitPhotos(field, add) {
    await keep({ awaitsPhoto: { field, route } });
    const before = String(getValues(field));
    try {
      await add();
      // Nothing watches a form that was left while its photos were being shrunk.
      if (String(getValues(field)) !== before)
        await quietly(saveForm(key, { values: getValues() }));
    } finally {
      await quietly(isFilledIn() ? saveForm(key, { awaitsPhoto: undefined }) : forgetForm(key));
    }
  }

  /** Runs `add`, which puts photos in a field. A tap on Save meanwhile waits for them. */
  function whileAddingPhotos(field, add) {
    const adding = awaitPhotos(field, add);
    photosAdded.current = Promise.allSettled([photosAdded.current, adding]);
    return adding;
  }

  async function submit() {
    await photosAdded.current;
    if (!isSaved.current) await form.submit();
  }

  function startAfresh() {
    form.reset(defaultValues);
    setRestored(undefined);
    return forgetForm(key);
  }

  return { ...form, submit, whileAddingPhotos, wasRestored: Boolean(restored), startAfresh };
}
