import { File } from 'expo-file-system';

/** The picker's copy of a shot is several megabytes, and may say where it was taken. */
export const discardShot = async (uri) => new File(uri).delete();
