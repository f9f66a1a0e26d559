import {
  HELD_STATUSES,
  HOUR,
  ORDER_STATUSES,
  ORDER_TYPES,
  PRIORITIES,
  ROLES,
  toInstant,
} from '@lanetend/rules';
import fc from 'fast-check';

export const NOW = Date.parse('2027-01-07T04:00:00Z');

const PEOPLE = ['ann', 'bo', 'cai', 'dan'];
const PROPERTIES = ['east', 'west'];

const oneOf = (values) => fc.constantFrom(...values);
const seldom = (arbitrary, otherwise) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(otherwise), weight: 3 });
const instant = fc.integer({ min: -3, max: 3 }).map((hours) => toInstant(NOW + hours * HOUR));

const order = fc
  .record({
    id: fc.uuid(),
    number: fc.option(fc.nat(30).map((count) => `YQ-${count}`)),
    propertyId: oneOf(PROPERTIES),
    type: oneOf(ORDER_TYPES),
    priority: oneOf(PRIORITIES),
    status: oneOf(ORDER_STATUSES),
    location: oneOf(['3号楼大堂', 'Gate B2']),
    description: oneOf(['水管漏水', 'Lift stuck at 50%']),
    creatorId: oneOf(PEOPLE),
    assigneeId: oneOf(PEOPLE),
    holdReason: oneOf([null, 'Waiting for parts']),
    isPaid: fc.boolean(),
    dueAt: instant,
    receivedAt: instant,
    syncState: seldom(oneOf(['local', 'error', 'conflict']), 'synced'),
  })
  .map((fields) => ({
    ...fields,
    assigneeId: fields.status === 'pending' ? null : fields.assigneeId,
    holdReason: fields.status === 'in_progress' ? fields.holdReason : null,
    paymentStatus: fields.isPaid && fields.status === 'completed' ? 'unpaid' : 'none',
  }));

export const orders = fc.uniqueArray(order, {
  selector: ({ id }) => id,
  maxLength: 40,
  size: 'max',
});

export const propertyId = oneOf([null, ...PROPERTIES]);

const personCalled = (id) =>
  fc.record({
    id: fc.constant(id),
    name: fc.constant(id),
    roles: fc.subarray(ROLES, { minLength: 1 }),
    trades: fc.subarray(ORDER_TYPES),
    propertyIds: fc.subarray(PROPERTIES, { minLength: 1 }),
  });

export const user = personCalled(PEOPLE[0]);

export const staff = fc.tuple(...PEOPLE.map(personCalled));

export const view = fc.record({
  status: oneOf(['open', 'pending', ...HELD_STATUSES, 'completed']),
  types: seldom(fc.subarray(ORDER_TYPES), []),
  priorities: seldom(fc.subarray(PRIORITIES), []),
  assigneeId: seldom(oneOf(PEOPLE), null),
  overdue: seldom(fc.constant(true), false),
  onHold: seldom(fc.constant(true), false),
  raisedByMe: seldom(fc.constant(true), false),
  search: seldom(oneOf(['漏水', 'gate', 'yq-1', '%']), ''),
  propertyId,
  userId: oneOf(PEOPLE),
});

export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 150 });
