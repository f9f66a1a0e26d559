// A child process for Jest, which cannot load the server. It serves an office with a record of every
// kind, sends its parent the sign-in and the records' ids by their place in the app's addresses,
// and stops when the parent lets go.
import { ENDED_STATUSES, OPEN_STATUSES } from '@lanetend/rules';

import {
  addEquipment,
  addRoute,
  enterContract,
  orderIn,
  recordResult,
  tasksOf,
  uploadFile,
  openOffice,
} from '../support/index.js';
import { startStandIn } from './index.js';

const server = await startStandIn();
process.once('disconnect', server.stop);

const office = await openOffice(server);
const { admin, property } = office;
const steward = await office.addPerson('steward', { phone: '13800138000' });

const orders = [];
for (const status of [...OPEN_STATUSES, ...ENDED_STATUSES]) {
  const fields = { type: 'customer', amountCents: 8000, creator: steward };
  orders.push(await orderIn(office, status, fields));
}

const route = await addRoute(admin, admin);
const [task] = await tasksOf(admin, route);
await recordResult(admin, task, 0, { abnormalType: 'leak', note: 'Dripping' });

const records = {
  orders,
  charge: orders.filter(({ paymentStatus }) => paymentStatus !== 'none'),
  accounts: [steward],
  routes: [route],
  tasks: [task],
  documents: [await uploadFile(admin, property.id)],
  equipment: [await addEquipment(admin, property.id, { documents: [{ title: 'Manual' }] })],
  contracts: [await enterContract(admin, admin, { attachments: [{ title: 'Terms' }] })],
};

process.send({
  signIn: { serverUrl: server.url, token: admin.token, user: await admin.get('/me') },
  ids: Object.fromEntries(
    Object.entries(records).map(([kind, list]) => [kind, list.map(({ id }) => id)]),
  ),
});
