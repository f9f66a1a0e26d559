import { useState } from 'react';

import { useSchemaForm } from '../../components/forms';
import { showToast } from '../../components/ui';
import { useI18n } from '../../i18n';
import { administer } from '../../stores/adminActions';

/**
 * `useSchemaForm` for adding a record or changing the `saved` one. A change sends only the fields
 * that were touched, so that it leaves standing what someone else has changed meanwhile.
 */
export default function useRecordForm({ saved, blank, save, onSaved, ...options }) {
  const { t } = useI18n();
  const [defaultValues] = useState(saved ?? blank);

  return useSchemaForm({
    defaultValues,
    async onSubmit(input, values) {
      const isWanted = ([name]) =>
        !saved || JSON.stringify(values[name]) !== JSON.stringify(defaultValues[name]);
      const { name } = await administer(save, {
        id: saved?.id,
        input: Object.fromEntries(Object.entries(input).filter(isWanted)),
      });
      showToast({ title: t('admin.saved', { name }) });
      onSaved();
    },
    ...options,
  });
}
