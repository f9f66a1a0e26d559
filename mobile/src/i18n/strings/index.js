import account from './account';
import admin from './admin';
import common from './common';
import contracts from './contracts';
import documents from './documents';
import drafts from './drafts';
import equipment from './equipment';
import failures from './failures';
import inspections from './inspections';
import messages from './messages';
import more from './more';
import order from './order';
import payments from './payments';
import photos from './photos';
import pool from './pool';
import properties from './properties';
import report from './report';
import todo from './todo';
import vocabulary from './vocabulary';

/** Each area holds `{ zh, en }`, and its name starts its keys. */
export const AREAS = {
  account,
  admin,
  common,
  contracts,
  documents,
  drafts,
  equipment,
  failures,
  inspections,
  messages,
  more,
  order,
  payments,
  photos,
  pool,
  properties,
  report,
  todo,
  vocabulary,
};
