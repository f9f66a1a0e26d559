const KB = 1024;
const MB = 1024 * KB;

/** `1572864` → `1.5 MB` */
export const formatFileSize = (bytes) =>
  bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${Math.ceil((10 * bytes) / MB) / 10} MB`;
