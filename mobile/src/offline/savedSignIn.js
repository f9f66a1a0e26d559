import { postSignOut } from '../lib/accountsClient';
import { coalesce } from '../utils/coalesce';
import { failingAs } from '../utils/LocalFailure';
import { readJson } from '../utils/readJson';
import { device } from './device';
import { restartOnOtherTabWrite } from './device/otherTabs';
import { readSecret, writeSecret } from './device/secrets';
import { Shelf } from './Shelf';

const CALLER = 'lanetend.caller';
const OWED_SIGN_OUTS = 'lanetend.owedSignOuts';

/** What belongs to this installation rather than to a user. */
export const appShelf = new Shelf(device.storage, 'app');

const read = async (key) => readJson(await readSecret(key));
const write = (key, value) => failingAs('storage', () => writeSecret(key, JSON.stringify(value)));

/** `{ serverUrl, token, user }`, or null. Another browser tab's sign-in or out restarts this one. */
export async function readSignIn() {
  restartOnOtherTabWrite(CALLER);
  const [caller, user] = await Promise.all([read(CALLER), appShelf.get('user')]);
  return caller && caller.userId === user?.id ? { ...caller, user } : null;
}

export const saveUser = (user) => appShelf.set('user', user);

export async function saveSignIn({ serverUrl, token, user }) {
  await saveUser(user);
  await write(CALLER, { serverUrl, token, userId: user.id });
}

export async function forgetSignIn() {
  await write(CALLER, null);
  await appShelf.remove('user');
}

const readOwed = async () => (await read(OWED_SIGN_OUTS)) ?? [];

/** Keeps a sign-in's token for the one request that it still has to make. */
export async function oweSignOut({ serverUrl, token }) {
  await write(OWED_SIGN_OUTS, [...(await readOwed()), { serverUrl, token }]);
}

/** Tells the servers of the sign-outs that they have not heard of. What fails is owed still. */
export const settleSignOuts = coalesce(async () => {
  for (const caller of await readOwed()) {
    const heard = await postSignOut({ caller }).then(
      () => true,
      (failure) => failure.code === 'unauthenticated',
    );
    if (!heard) continue;
    const others = (await readOwed()).filter(({ token }) => token !== caller.token);
    await write(OWED_SIGN_OUTS, others);
  }
});
