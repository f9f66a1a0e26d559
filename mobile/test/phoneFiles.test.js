import { orderInput } from '@lanetend/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationRouteContext } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import useSavedForm from '../src/components/drafts/useSavedForm';
import { Form, FormText, SubmitButton } from '../src/components/forms';
import FormPhotos from '../src/components/photos/FormPhotos';
import { http } from '../src/lib/http';
import { device } from '../src/offline/device';
import { readSignIn, saveSignIn } from '../src/offline/savedSignIn';
import { keepShot } from '../src/stores/photoActions';
import { interruptedRoute, recoverShots, savedForm } from '../src/stores/savedForms';
import { enterSession, leaveSession } from '../src/stores/sessionLifecycle';
import { currentWorkspace, useSession } from '../src/stores/sessionStore';
import { submitAll, submitDraft } from '../src/stores/submitStore';
import { useWork } from '../src/stores/workStore';
import { newId } from '../src/utils/ids';
import { renderInApp } from './renderInApp';

jest.mock('../src/stores/sessionServices', () => ({ SESSION_SERVICES: [] }));
jest.mock('../src/stores/refreshStore');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ROUTE = { name: 'NewOrder', params: { sourceOrderId: 'a' } };
const ORDER = {
  propertyId: newId(),
  type: 'cleaning',
  location: '车库',
  priority: 'normal',
  isPaid: false,
};

let resize;

function cached(content) {
  const file = new File(Paths.cache, newId());
  file.write(content);
  return file.uri;
}

const shotOf = (content, size) => ({ uri: cached(content), width: 800, height: 600, ...size });

const startApp = () => act(async () => enterSession(await readSignIn()));

async function signInAsSomeoneNew() {
  const user = { id: newId(), name: '王师傅', roles: ['field'], propertyIds: [ORDER.propertyId] };
  await saveSignIn({ serverUrl: 'https://office.test', token: newId(), user });
  await startApp();
}

const contentOf = async (photoId) =>
  new File((await device.openPhotoFiles(currentWorkspace().scope).formPart(photoId)).uri).text();

/** A killed app gets no chance to tidy up, so what it writes while it closes is undone. */
async function killAndStart() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await act(async () => screen.unmount());
  await AsyncStorage.multiSet(stored);
  await startApp();
}

function OrderForm() {
  const form = useSavedForm('order', {
    schema: orderInput,
    defaultValues: { ...ORDER, description: '', photoIds: [] },
    onSubmit: (input) => currentWorkspace().orders.raise(input),
  });
  return (
    <Form form={form}>
      <FormText name="description" label="问题描述" />
      <FormPhotos name="photoIds" label="照片" />
      <SubmitButton label="保存" />
    </Form>
  );
}

const openForm = () =>
  renderInApp(
    <NavigationRouteContext value={ROUTE}>
      <OrderForm />
    </NavigationRouteContext>,
  );

async function tap(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

const describeAs = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('问题描述'), text));

beforeEach(async () => {
  jest.restoreAllMocks();
  resize = jest.fn();
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release() {},
    renderAsync: async () => ({
      release() {},
      saveAsync: async () => ({ uri: cached(`small ${await new File(uri).text()}`) }),
    }),
  }));
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  await signInAsSomeoneNew();
});

test('field failure 3: a form killed behind the camera reopens with the shot just taken', async () => {
  openForm();
  await describeAs('排水沟堵塞');
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ assets: [shotOf('first')] });
  await tap('拍照');
  await screen.findByLabelText('照片 1/1');

  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap('拍照');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(2));
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [shotOf('second')] });
  await killAndStart();

  expect(interruptedRoute()).toEqual(ROUTE);
  openForm();
  expect(screen.getByLabelText('问题描述')).toHaveDisplayValue('排水沟堵塞');
  await tap('保存');
  await waitFor(() => expect(useWork.getState().drafts).toHaveLength(1));
  const { photoIds } = useWork.getState().drafts[0].items[0].input;
  expect(await Promise.all(photoIds.map(contentOf))).toEqual(['small first', 'small second']);
});

test('field failure 3: so does one whose window was closed, with each shot that can be read', async () => {
  openForm();
  ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap('从相册选择');
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());
  await act(async () => screen.unmount());

  const assets = [shotOf('damaged'), shotOf('sound')];
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets });
  ImageManipulator.manipulate.mockImplementationOnce(() => {
    throw new Error('Could not decode the image');
  });
  await recoverShots(currentWorkspace());

  expect(interruptedRoute()).toEqual(ROUTE);
  const { photoIds } = savedForm('order').values;
  expect(await Promise.all(photoIds.map(contentOf))).toEqual(['small sound']);
});

test('a form that is left before its shot is ready still gets the shot', async () => {
  let finishShot;
  ImagePicker.launchCameraAsync.mockImplementationOnce(
    () => new Promise((resolve) => (finishShot = resolve)),
  );
  openForm();
  await tap('拍照');
  await waitFor(() => expect(finishShot).toBeDefined());
  await act(async () => screen.unmount());

  finishShot({ assets: [shotOf('late')] });
  await waitFor(() => expect(savedForm('order').awaitsPhoto).toBeUndefined());
  const { photoIds } = savedForm('order').values;
  expect(await Promise.all(photoIds.map(contentOf))).toEqual(['small late']);
  expect(interruptedRoute()).toBeUndefined();
});

test('field failure 2: a saved form is over, whatever the keyboard or a thumb still does', async () => {
  openForm();
  await describeAs('排水沟 du se');
  await tap('保存');
  await waitFor(() => expect(useWork.getState().drafts).toHaveLength(1));

  await describeAs('排水沟 duse');
  expect(savedForm('order')).toBeUndefined();
  await tap('保存');
  expect(currentWorkspace().outbox.all()).toHaveLength(1);
});

test('Submit all during the run of one draft sends the others too, and each once', async () => {
  const { orders } = currentWorkspace();
  const first = await orders.raise({ ...ORDER, description: '渗水' });
  await orders.raise({ ...ORDER, description: '积水' });
  http.defaults.adapter = jest.fn(async ({ data }) => ({ status: 201, headers: {}, data }));

  await Promise.all([submitDraft(first), submitAll(), submitAll()]);

  expect(currentWorkspace().outbox.all()).toEqual([]);
  const posts = http.defaults.adapter.mock.calls.filter(([{ method }]) => method === 'post');
  expect(posts).toHaveLength(2);
});

describe('a queued photo', () => {
  let photoId;

  beforeEach(async () => {
    photoId = await keepShot(shotOf('leak'));
    await currentWorkspace().orders.raise({ ...ORDER, description: '渗水', photoIds: [photoId] });
  });

  test('field failure 4: is still there after the system empties the cache', async () => {
    for (const file of Paths.cache.list()) file.delete();
    await startApp();
    expect(await contentOf(photoId)).toBe('small leak');
  });

  test('field failure 5: is found after an update moves the app’s folder', async () => {
    const moved = new Directory(Paths.bundle, 'after-update');
    moved.create();
    await new Directory(Paths.document, currentWorkspace().scope).move(moved);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

    await startApp();
    expect(await contentOf(photoId)).toBe('small leak');
  });

  test('field failure 7: is there for its user after a sign-in that ended', async () => {
    const signIn = await readSignIn();
    await leaveSession({ signInEnded: true });
    expect(await readSignIn()).toBeNull();

    await saveSignIn({ ...signIn, token: newId() });
    await startApp();
    expect(useWork.getState().drafts).toHaveLength(1);
    expect(await contentOf(photoId)).toBe('small leak');
  });

  test('field failure 8: is out of the next user’s reach, and outlasts their sign-out', async () => {
    const first = await readSignIn();
    await signInAsSomeoneNew();
    expect(useWork.getState().drafts).toEqual([]);
    expect(await currentWorkspace().photos.open(photoId)).toBeNull();

    await currentWorkspace().erase();
    await saveSignIn(first);
    await startApp();
    expect(await contentOf(photoId)).toBe('small leak');
  });

  test('field failure 13: keeps its order back once the phone has emptied its file', async () => {
    new File((await currentWorkspace().photos.open(photoId)).uri).write('');
    http.defaults.adapter = jest.fn();
    await currentWorkspace().submit();

    expect(http.defaults.adapter).not.toHaveBeenCalled();
    expect(currentWorkspace().outbox.all()).toMatchObject([
      { failure: { code: 'photo_unreadable' } },
    ]);
  });

  test('field failure 16: and its order are there at a start that asks the server nothing', async () => {
    http.defaults.adapter = jest.fn();
    await startApp();
    expect(useSession.getState().phase).toBe('signedIn');
    expect(useWork.getState().orders).toMatchObject([{ description: '渗水', syncState: 'local' }]);
    expect(http.defaults.adapter).not.toHaveBeenCalled();
  });
});

test.each([
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 600, height: 1600 }, []],
])('field failure 6: a shot of %j is drawn afresh, resized by %j', async (size, calls) => {
  expect(await contentOf(await keepShot(shotOf('shot', size)))).toBe('small shot');
  expect(resize.mock.calls).toEqual(calls);
});

test('field failure 6: the full-size shot does not stay on the phone', async () => {
  const shot = shotOf('with its position');
  await keepShot(shot);
  expect(new File(shot.uri).exists).toBe(false);
});

test('a sign-in that the key store cannot decrypt counts as none', async () => {
  jest
    .spyOn(SecureStore, 'getItemAsync')
    .mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await readSignIn()).toBeNull();
});

test('field failure 15: a full phone says that Save failed, and keeps the form', async () => {
  openForm();
  await describeAs('排水沟堵塞');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('保存');

  await screen.findByText(/保存失败/);
  expect(screen.getByLabelText('问题描述')).toHaveDisplayValue('排水沟堵塞');
  expect(useWork.getState().drafts).toEqual([]);
});

test.each([
  ['camera', () => ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })],
  [
    'storage, before Android 10,',
    () =>
      ImagePicker.launchCameraAsync.mockRejectedValueOnce({
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
  ],
])('refused %s access is explained, with a way to the phone’s settings', async (_, refuse) => {
  refuse();
  openForm();
  await tap('拍照');
  await tap('去设置');
  expect(Linking.openSettings).toHaveBeenCalled();
});
