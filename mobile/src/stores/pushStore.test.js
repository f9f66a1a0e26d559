import { SECOND } from '@lanetend/rules';

import { localPush } from '../../../test/standin/local-push';
import { fetchMe, fetchProperties, postSignIn, postSignOut } from '../lib/accountsClient';
import { signIn, signOut } from './accountActions';
import { onNotice } from './noticeStore';
import { currentWorkspace, useSession } from './sessionStore';

jest.mock('../lib/accountsClient');

const USER = { id: 'wang', roles: ['field'], propertyIds: [], locale: 'zh', theme: 'system' };

const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const emit = (orderId, fields) =>
  localPush.emit(USER.id, { kind: 'dispatch', title: `工单 ${orderId}`, orderId, ...fields });

function signInAs(user) {
  postSignIn.mockResolvedValue({ accessToken: 'token', user });
  return signIn({});
}

let toasts;
onNotice((notice) => toasts.push(notice));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  toasts = [];
  useSession.setState({ serverUrl: 'https://office.example' });
  for (const call of [fetchMe, fetchProperties, postSignOut]) {
    call.mockRejectedValue({ kind: 'unreachable' });
  }
  await signInAs(USER);
});

afterEach(async () => {
  if (currentWorkspace()) await signOut();
  jest.useRealTimers();
});

test('acceptance 12: with the local push, a signed-out device receives nothing', async () => {
  expect(emit('A')).toBe(1);
  await pass(2 * SECOND);
  expect(toasts).toMatchObject([{ link: { screen: 'OrderDetail', params: { id: 'A' } } }]);

  let whenCleared;
  currentWorkspace().erase = async () => (whenCleared = { ...localPush.registrations.at(-1) });
  await signOut();
  expect(whenCleared).toEqual({ userId: USER.id, pushClientId: expect.any(String), active: false });

  expect(emit('B')).toBe(0);
  await pass(2 * SECOND);
  expect(toasts).toHaveLength(1);
});

test('messages that come together share a toast, and one that was read elsewhere has none', async () => {
  emit('A', { read: true });
  emit('B');
  emit('B', { title: '催单' });
  await pass(2 * SECOND);
  ['C', 'D', 'E'].forEach((id) => emit(id));
  await pass(2 * SECOND);
  expect(toasts).toMatchObject([
    { title: '催单', link: { params: { id: 'B' } } },
    { title: expect.stringContaining('3'), link: { screen: 'Messages' } },
  ]);
});

test('a device registers once the first password is replaced, under the installation’s one id', async () => {
  await signOut();
  await signInAs({ ...USER, mustChangePassword: true });
  expect(emit('A')).toBe(0);

  useSession.setState({ user: USER });
  await pass(0);
  expect(emit('A')).toBe(1);
  expect(new Set(localPush.registrations.map(({ pushClientId }) => pushClientId)).size).toBe(1);
});
