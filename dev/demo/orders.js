import { DAY, HOUR, MINUTE } from '@lanetend/rules';

import { act, chargeOrder, raiseOrder } from '../../test/support/index.js';
import { JOBS } from './jobs.js';
import { uploadPicture } from './pictures.js';

const STARTED = ['dispatch', 'accept', 'start'];
const COMPLETED = [...STARTED, 'complete'];

/** What is under way now: the job, how many minutes ago it was raised, and what has been done. */
const UNDER_WAY = [
  ['breaker', 4, []],
  ['bins', 25, []],
  ['barrier', 70, ['remind']],
  ['hedge', 400, []],
  ['pipe', 12, ['dispatch']],
  ['lobby', 20, ['dispatch']],
  ['heating', 95, ['dispatch']],
  ['branch', 200, ['dispatch', 'accept']],
  ['drain', 300, [...STARTED, 'comment']],
  ['exit', 1380, STARTED],
  ['lift', 1700, [...STARTED, 'hold']],
  ['tap', 240, COMPLETED],
  ['drain', 1500, [...COMPLETED, 'pay']],
  ['lights', 500, COMPLETED],
  ['bikes', 90, ['cancel']],
];

function stepsOf({ people }, job) {
  const { dispatcher, steward, manager, [job.worker]: worker } = people;
  return {
    dispatch: () => [dispatcher, { assigneeId: worker.id }],
    accept: () => [worker],
    start: () => [worker],
    hold: () => [worker, { note: '等待配件，厂家明天送到' }],
    comment: () => [steward, { note: '业主询问进度，已告知师傅在处理' }],
    remind: () => [steward],
    cancel: () => [manager, { note: '重复报事' }],
    async complete({ propertyId, type }) {
      const photoIds = [await uploadPicture(worker, propertyId, type, { mended: true })];
      return [worker, { note: job.result, photoIds }];
    },
    record_payment: () => [manager, { note: '随物业费缴纳' }],
    close: () => [steward],
  };
}

async function payByCode({ server, people: { steward } }, order) {
  await server.confirmPayment((await chargeOrder(steward, order)).id);
  return steward.get(`/orders/${order.id}`);
}

/** Returns the order as it then is. */
async function takeStep(office, job, order, action) {
  if (action === 'pay') return payByCode(office, order);
  const [person, values] = await stepsOf(office, job)[action](order);
  return act(person, order, action, values);
}

function plan(office, job, { ago, between, actions }) {
  const { worker, result, at = 'YQ', ...fields } = job;
  const propertyId = office.propertyIds[at];
  const creator = office.people[job.type === 'quality' ? 'quality' : 'steward'];
  let order;

  office.calendar.add(ago, async () => {
    const photoIds = [await uploadPicture(creator, propertyId, job.type, { mended: false })];
    order = await raiseOrder(creator, { propertyId, photoIds, ...fields });
  });
  for (const [index, action] of actions.entries()) {
    // Dispatching and accepting are quick; the work itself takes longer.
    office.calendar.add(Math.round(ago - between * (index + 1) ** 2), async () => {
      order = await takeStep(office, job, order, action);
    });
  }
}

export function planOrders(office) {
  const jobs = Object.values(JOBS);
  const perDay = 3;
  for (let count = perDay; count < office.days * perDay; count += 1) {
    const job = jobs[count % jobs.length];
    const actions = [...COMPLETED, ...(job.amountCents ? ['record_payment'] : []), 'close'];
    const ago = (count / perDay) * DAY + HOUR;
    plan(office, job, { ago, between: (3 + (count % 7)) * MINUTE, actions });
  }
  for (const [name, minutes, actions] of UNDER_WAY) {
    const ago = minutes * MINUTE;
    plan(office, JOBS[name], { ago, between: ago / 30, actions });
  }
}
