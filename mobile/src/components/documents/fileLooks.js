import { formatFileSize } from '../../utils/fileSize';

/** The `icon`, `label` and `hint` of a file's row. A picker may know neither its type nor its size. */
export const fileLooks = ({ title, mime, size }) => ({
  icon: mime?.startsWith('image/') ? 'file-image-outline' : 'file-document-outline',
  label: title,
  hint: size == null ? null : formatFileSize(size),
});
