import { Folder } from './Folder';

const EXTENSION = '.json';

/** Named texts too large for AsyncStorage. */
export function openRecords(scope) {
  const folder = new Folder(scope, 'replica');
  const read = async (file) => [file.name.slice(0, -EXTENSION.length), await file.text()];

  return {
    async readAll() {
      const files = folder.files().filter(({ name }) => name.endsWith(EXTENSION));
      const readings = await Promise.allSettled(files.map(read));
      return readings.flatMap(({ value }) => (value ? [value] : []));
    },
    async write(entries) {
      for (const [name, text] of entries) {
        await folder.put(name + EXTENSION, (file) => file.write(text));
      }
    },
    clear: async () => folder.clear(),
  };
}
