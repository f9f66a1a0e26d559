import { randomBytes } from 'node:crypto';

import { callerOf } from './caller.js';

export const randomPassword = () => randomBytes(12).toString('base64url');

/** A person is their user record, their `password`, and a caller that is signed in as them. */
const personOf = (url, { accessToken, user }, password) => ({
  ...user,
  password,
  ...callerOf(url, accessToken),
});

/** Signs in afresh, as on another phone. */
export async function signInAs({ url, account, password }) {
  return personOf(url, await callerOf(url).post('/auth/login', { account, password }), password);
}

/**
 * Sets up a new server over HTTP. The office's `admin` has every role and every property, and
 * `property` is its first.
 */
export async function openOffice({ url, setupCode }, { admin: identity, property: named } = {}) {
  const founder = { account: 'founder', name: 'Founder', password: randomPassword(), ...identity };
  const signedIn = await callerOf(url).post('/setup', {
    ...founder,
    code: setupCode,
    property: { name: 'Willow Court', code: 'WC', ...named },
  });
  const admin = personOf(url, signedIn, founder.password);
  const [property] = (await admin.get('/properties')).items;
  let count = 0;

  function addProperty(fields) {
    count += 1;
    return admin.post('/admin/properties', {
      name: `Property ${count}`,
      code: `P${count}`,
      ...fields,
    });
  }

  /** Someone with a role or a list of roles, signed in with a password of their own. */
  async function addPerson(role, { locale, ...fields } = {}) {
    count += 1;
    const roles = [role].flat();
    const [currentPassword, newPassword] = [randomPassword(), fields.password ?? randomPassword()];
    const { account } = await admin.post('/admin/users', {
      account: `${roles[0]}${count}`,
      name: `${roles[0]} ${count}`,
      roles,
      propertyIds: [property.id],
      ...fields,
      password: currentPassword,
    });

    const person = await signInAs({ url, account, password: currentPassword });
    if (locale) await person.patch('/me', { locale });
    const user = await person.post('/me/password', { currentPassword, newPassword });
    return { ...person, ...user, password: newPassword };
  }

  return { url, admin, property, addProperty, addPerson };
}
