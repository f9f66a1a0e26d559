import { randomInt } from 'node:crypto';

import { HOUR, MINUTE, toInstant } from '@lanetend/rules';

import { act, orderIn } from '../../support/index.js';

const dueIn = (time) => toInstant(Date.now() + time);

/** Orders in every state that a row can show. `late` heads the pool. */
export async function busyMorning(server, office, { field }) {
  const plumber = await office.addPerson('field', {
    name: '刘德旺',
    trades: ['customer', 'equipment'],
    phone: `139${randomInt(1e7, 1e8)}`,
  });
  await office.addPerson('field', { name: '阿依古丽·买买提', trades: ['cleaning', 'landscaping'] });

  const late = await orderIn(office, 'pending', {
    type: 'customer',
    priority: 'urgent',
    location: '6号楼2单元',
    description:
      '厨房水管爆裂，水已经漫到客厅，楼下住户反映天花板也在滴水。业主关不上总阀，请尽快上门。',
    customerName: '李阿姨',
    dueAt: dueIn(-HOUR),
  });
  const gate = await orderIn(office, 'in_progress', {
    type: 'security',
    location: '北门岗亭',
    description: '道闸抬杆后不回落',
    assignee: field,
    dueAt: dueIn(0),
  });
  await act(field, gate, 'hold', { note: '等配件' });
  await orderIn(office, 'assigned', {
    type: 'equipment',
    location: '3号楼东梯',
    description: '电梯关门时有异响',
    assignee: plumber,
    dueAt: dueIn(2 * HOUR),
  });
  await orderIn(office, 'assigned', { assignee: field, dueAt: dueIn(-MINUTE) });
  await orderIn(office, 'completed', {
    type: 'customer',
    description: '更换卫生间角阀',
    assignee: plumber,
    amountCents: 8000,
  });
  server.advanceClock(40 * MINUTE);
  return { late, plumber };
}
