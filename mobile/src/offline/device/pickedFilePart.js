/** A file of the system's picker, as FormData takes it. The server judges it by its content alone. */
export const pickedFilePart = ({ uri }) => ({
  uri,
  name: 'file',
  type: 'application/octet-stream',
});
