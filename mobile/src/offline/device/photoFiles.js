import { File } from 'expo-file-system';

import { Folder } from './Folder';

const EXTENSION = '.jpg';

/** Photos by id. */
export function openPhotoFiles(scope) {
  const folder = new Folder(scope, 'photos');
  const fileOf = (id) => folder.file(id + EXTENSION);
  const put = (id, fill) => folder.put(id + EXTENSION, fill);

  return {
    adopt: (id, uri) => put(id, (file) => new File(uri).move(file)),
    copy: (id, copyId) => put(copyId, (file) => fileOf(id).copy(file)),
    write: (id, bytes) => put(id, (file) => file.write(bytes)),
    has: async (id) => fileOf(id).exists,
    open: async (id) => (fileOf(id).exists ? { uri: fileOf(id).uri, release() {} } : null),
    async formPart(id) {
      const { uri, name, size } = fileOf(id);
      if (!size) throw new Error(`${name} is empty or cannot be read`);
      return { uri, name, type: 'image/jpeg' };
    },
    list: async () =>
      folder
        .files()
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => name.slice(0, -EXTENSION.length)),
    async remove(id) {
      if (fileOf(id).exists) fileOf(id).delete();
    },
    clear: async () => folder.clear(),
  };
}
