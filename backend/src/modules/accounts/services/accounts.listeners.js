import { Listeners } from '../../../shared/listeners.js';

/**
 * `{ user, before }`: an account's roles, properties or active flag changed. Its properties, old
 * and new, are locked.
 */
export class AccessChanged extends Listeners {}

/** `{ signInId, userId }`: a sign-in ended, for whatever reason. */
export class SignInEnded extends Listeners {}
