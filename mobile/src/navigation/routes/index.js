import account from './account';
import admin from './admin';
import contracts from './contracts';
import documents from './documents';
import drafts from './drafts';
import equipment from './equipment';
import inspections from './inspections';
import messages from './messages';
import order from './order';
import payments from './payments';
import pool from './pool';
import report from './report';

/**
 * The screens above the tabs, in the order of their rows in More. Each is
 * `{ name, component, path, title, duty?, options?, getId?, more?: { icon, label?, useCount? } }`,
 * where `title` and `label` are string keys.
 */
export const ROUTES = [
  account,
  order,
  payments,
  drafts,
  messages,
  pool,
  report,
  inspections,
  equipment,
  documents,
  contracts,
  admin,
].flat();
