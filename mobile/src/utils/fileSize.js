import { KB, MB } from '@lanetend/rules';

/** `1572864` → `1.5 MB` */
export const formatFileSize = (bytes) =>
  bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${Math.ceil((10 * bytes) / MB) / 10} MB`;
