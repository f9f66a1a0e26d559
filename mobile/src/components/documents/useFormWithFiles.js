import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createUploader } from '../../stores/fileActions';
import { useSchemaForm } from '../forms';

/**
 * `useSchemaForm` for a record with a `propertyId` and `fileIds`. That field holds whole files, of
 * which the new ones are uploaded once the rest is valid. `onSubmit` then gets their ids, and
 * the screen closes.
 */
export default function useFormWithFiles({ onSubmit, ...options }) {
  const navigation = useNavigation();
  const [upload] = useState(createUploader);
  const [uploadingId, setUploadingId] = useState(null);

  const form = useSchemaForm({
    toInput: (values) => ({ ...values, fileIds: values.fileIds.map(({ id }) => id) }),
    async onSubmit(input, { fileIds: files }) {
      const fileIds = await upload(files, input.propertyId, setUploadingId);
      await onSubmit({ ...input, fileIds });
      // Uploads can take minutes, and the user may have gone elsewhere.
      if (navigation.isFocused()) navigation.goBack();
    },
    ...options,
  });
  return { ...form, uploadingId, saving: form.formState.isSubmitting };
}
