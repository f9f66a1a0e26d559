import { getDocumentAsync } from 'expo-document-picker';

import { postFile } from '../lib/filesClient';
import { createUploader, pickDocuments } from './fileActions';
import { useSession } from './sessionStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../lib/filesClient');

test('closing the phone’s picker adds nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocuments()).toEqual([]);
});

test('a picked file is sent from its place on the phone, once for each property', async () => {
  const asset = { uri: 'file:///cache/1.pdf', name: '合同正文.pdf', size: 900 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  postFile.mockImplementation(async ({ propertyId }) => ({ id: `at-${propertyId}` }));
  useSession.setState({ workspace: { caller: {} } });

  const files = [{ id: 'stored' }, ...(await pickDocuments())];
  const upload = createUploader();
  for (const propertyId of ['a', 'a', 'b']) {
    expect(await upload(files, propertyId, () => {})).toEqual(['stored', `at-${propertyId}`]);
  }
  expect(postFile).toHaveBeenCalledTimes(2);
  expect(postFile.mock.lastCall[0]).toMatchObject({ title: asset.name, file: { uri: asset.uri } });
});
