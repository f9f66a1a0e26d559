import { LIMITS, Refusal } from '@lanetend/rules';
import { getDocumentAsync } from 'expo-document-picker';
import { create } from 'zustand';

import { getI18n } from '../i18n';
import { fetchImportTemplate, postImport } from '../lib/adminClient';
import { pickedFilePart } from '../offline/device/pickedFilePart';
import { askBeforeClosing } from '../utils/askBeforeClosing';
import { formatFileSize } from '../utils/fileSize';
import { saveFile } from '../utils/saveFile';
import { administer } from './adminActions';
import { ask } from './requests';
import { currentWorkspace, useSession } from './sessionStore';

const IDLE = { fileName: null, running: false, failure: null, result: null, passwordsSaved: false };

/** The latest import. It outlives its screen, so that leaving loses no passwords, and is never stored. */
export const useImport = create(() => IDLE);

export const forgetImport = () => useImport.setState(IDLE);

export const hasUnsavedPasswords = ({ result, passwordsSaved }) =>
  result?.passwords.length > 0 && !passwordsSaved;

askBeforeClosing(() => useImport.getState().running || hasUnsavedPasswords(useImport.getState()));

useSession.subscribe(({ workspace }, before) => workspace !== before.workspace && forgetImport());

export async function pickAndImport(options) {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return;

  const workspace = currentWorkspace();
  const show = (state) =>
    workspace === currentWorkspace() &&
    useImport.setState({ ...IDLE, fileName: asset.name, ...state });
  try {
    if (asset.size > LIMITS.importBytes) {
      throw new Refusal('too_large', { values: { limit: formatFileSize(LIMITS.importBytes) } });
    }
    show({ running: true });
    show({ result: await administer(postImport, { ...options, file: pickedFilePart(asset) }) });
  } catch (failure) {
    show({ failure });
  }
}

export function savePasswords() {
  const { passwordWorkbook } = useImport.getState().result;
  const content = Uint8Array.from(atob(passwordWorkbook), (byte) => byte.charCodeAt(0));
  saveFile({ name: getI18n().t('admin.import.passwordFile'), content });
  useImport.setState({ passwordsSaved: true });
}

export async function saveTemplate(kind) {
  const content = await ask(fetchImportTemplate, { kind });
  saveFile({ name: getI18n().t(`admin.import.templateFile.${kind}`), content });
}
