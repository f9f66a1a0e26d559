import { enterContract } from './contracts.js';
import { addEquipment } from './equipment.js';
import { addTask, runTask } from './inspections.js';
import { openOffice } from './office.js';
import { orderIn } from './orders.js';

const AWKWARD_TEXT = '三号楼 "B2", (泵房) \\N {null}\n\t😀 \\';

/** An office with a record of each kind. `readAll(person)` is all that the API shows of them. */
export async function furnishOffice(server) {
  const office = await openOffice(server);
  const { admin, property } = office;
  const worker = await office.addPerson('field');
  const order = await orderIn(office, 'closed', {
    assignee: worker,
    creator: worker,
    description: AWKWARD_TEXT,
  });
  const task = await addTask(admin, admin, { items: ['Pump room'] });
  await runTask(admin, task, { 0: { abnormalType: 'leak', note: AWKWARD_TEXT } });
  const equipment = await addEquipment(admin, property.id, { documents: [{ title: 'Manual' }] });
  const contract = await enterContract(admin, admin, { attachments: [{ title: 'Terms' }] });

  const paths = [
    '/admin/users',
    '/inspection/tasks',
    '/messages',
    `/orders/${order.id}`,
    order.photos[0].remoteUrl,
    `${order.photos[0].remoteUrl}/thumbnail`,
    `/equipment/${equipment.id}`,
    equipment.documents[0].fileUrl,
    `/contracts/${contract.id}`,
  ];
  const readAll = (person) => Promise.all(paths.map((path) => person.get(path)));
  return { ...office, worker, readAll };
}
