import { DAY, MINUTE, SECOND } from './time.js';

export const KB = 1024;
export const MB = 1024 * KB;

/** Lengths of text are in Unicode code points. */
export const LIMITS = {
  location: 100,
  description: 500,
  note: 500,
  name: 100,
  personName: 50,
  unit: 50,
  phone: 30,
  account: 50,
  search: 100,
  propertyCode: 12,
  passwordMin: 8,
  passwordBytes: 72,
  rejectCommentMin: 5,
  photos: 9,
  attachments: 50,
  routeItems: 200,
  listedTasks: 1000,
  propertiesPerUser: 5000,
  orderAmountCents: 9_999_999,
  page: 50,
  pageMax: 200,
  jsonBytes: 256 * KB,
  bankMessageBytes: 64 * KB,
  photoBytes: 10 * MB,
  photoPixels: 64_000_000,
  photoLongSide: 1600,
  fileBytes: 30 * MB,
  exportRows: 50_000,
  importRows: 20_000,
  importBytes: 10 * MB,
  importUnpackedBytes: 50 * MB,
  importTitleRows: 50,
  importColumns: 200,
  importProblems: 200,
  wrongGuesses: 10,
};

/** In milliseconds. */
export const PERIODS = {
  guessWindow: 15 * MINUTE,
  idleSignIn: 30 * DAY,
  unnamedUpload: 30 * DAY,
  oldestDraftTime: 90 * DAY,
  lateArrival: 5 * MINUTE,
  betweenReminders: 10 * MINUTE,
  keptMessage: 30 * DAY,
  heartbeat: 20 * SECOND,
  paymentCode: 5 * MINUTE,
  paymentPoll: 3 * SECOND,
  betweenBankQueries: 2 * SECOND,
  bankCall: 8 * SECOND,
};
