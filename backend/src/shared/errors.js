import { Refusal } from '@lanetend/rules';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

/** An error, then its cause, and so on. Drizzle wraps whatever the database throws. */
export const causeChain = (error) => (error ? [error, ...causeChain(error.cause)] : []);

export const isDiskFull = (error) =>
  causeChain(error).some(({ code }) => DISK_FULL_CODES.includes(code));

/** The refusal that an error amounts to, if any. */
export const refusalIn = (error) =>
  causeChain(error).find((cause) => cause instanceof Refusal) ??
  (isDiskFull(error) ? new Refusal('disk_full') : undefined);

/** The result of work on a file, or undefined if the file is not there. */
export const unlessMissing = (work) =>
  work.catch((error) => {
    if (error.code !== 'ENOENT') throw error;
  });
