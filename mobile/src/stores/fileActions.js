import { cutText, LIMITS } from '@lanetend/rules';
import { getDocumentAsync } from 'expo-document-picker';

import { getI18n } from '../i18n';
import { postFile } from '../lib/filesClient';
import { pickedFilePart } from '../offline/device/pickedFilePart';
import { newId } from '../utils/ids';
import { ask } from './requests';

const OFFERED_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

/** Opens the system's picker. A file that is still only on this device has a `part` to upload. */
export async function pickDocuments() {
  const { assets } = await getDocumentAsync({ type: OFFERED_TYPES, multiple: true, base64: false });
  return (assets ?? []).map((asset) => ({
    id: newId(),
    title: cutText(asset.name, LIMITS.name),
    mime: asset.mimeType,
    size: asset.size,
    part: pickedFilePart(asset),
  }));
}

/** Moves a refusal of one file to the form's list of files, under that file's name. */
function blame(failure, { title }) {
  const problem = failure.code === 'too_large' ? failure.message : failure.fields?.file;
  if (problem) failure.fields = { fileIds: getI18n().t('documents.problem', { title, problem }) };
  throw failure;
}

/**
 * Returns `upload(files, propertyId, onProgress)`, which gives the files' ids on the server. After
 * a failure, calling it again sends only what has not arrived.
 */
export function createUploader() {
  const arrived = new Map();

  async function idOf(file, propertyId) {
    if (!file.part) return file.id;
    const key = `${propertyId}/${file.id}`;
    if (!arrived.has(key)) {
      const sending = ask(postFile, { propertyId, title: file.title, file: file.part });
      arrived.set(key, (await sending.catch((failure) => blame(failure, file))).id);
    }
    return arrived.get(key);
  }

  return async function upload(files, propertyId, onProgress) {
    const ids = [];
    for (const file of files) {
      onProgress(file.id);
      ids.push(await idOf(file, propertyId).finally(() => onProgress(null)));
    }
    return ids;
  };
}
