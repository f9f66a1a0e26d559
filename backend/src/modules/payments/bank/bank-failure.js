/** The bank was not reached, or what it said cannot be believed. It proves nothing either way. */
export class BankFailure extends Error {}

/** The bank's signed word that it understood a call and did not carry it out. */
export class BankRefusal extends BankFailure {}

/** A bank's lapses are expected, and tried again. Anything else is a fault of ours. */
export const logLevelOf = (error) => (error instanceof BankFailure ? 'warn' : 'error');
