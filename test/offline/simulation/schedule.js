import { openOffice } from '../../support/index.js';
import { MemoryPhone } from '../MemoryPhone.js';
import { useNetwork } from '../network.js';
import { BadLine } from './BadLine.js';
import { checkOutcome } from './checks.js';
import { Dice } from './Dice.js';
import { Ledger } from './Ledger.js';
import { MOVES, REFUSED_LOCATION } from './moves.js';

const TURNS = 30;

const TURN_WEIGHTS = {
  raise: 2,
  act: 14,
  correct: 1,
  applyAgain: 2,
  refresh: 4,
  submitAll: 2,
  release: 3,
  changeSignal: 1,
  killSoon: 2,
};

const ROLES = [['dispatcher', 'field'], ['field'], ['dispatcher', 'field', 'manager']];

/** Three people on a stand-in, who play each schedule in a property of its own. */
export async function hireCast(server) {
  const office = await openOffice(server);
  server.refuseOrder({ location: REFUSED_LOCATION });
  const people = [];
  for (const roles of ROLES) people.push(await office.addPerson(roles));
  return { office, people };
}

async function moveToNewProperty({ office, people }) {
  const propertyIds = [(await office.addProperty()).id];
  for (const { id } of people) await office.admin.patch(`/admin/users/${id}`, { propertyIds });
  return people.map((person) => ({ ...person, propertyIds }));
}

/** Plays the schedule that a seed stands for and checks it. Returns what became of each write. */
export async function playSchedule(cast, seed) {
  const dice = new Dice(seed);
  const ledger = new Ledger();
  const line = new BadLine(dice, ledger.hear);
  useNetwork(line.carry);

  const people = await moveToNewProperty(cast);
  const [propertyId] = people[0].propertyIds;
  const phones = people.map((person) => Object.assign(new MemoryPhone(), { person }));
  const start = async (phone) => ledger.watch(await phone.start(phone.person));
  const everyPhone = async (step) => {
    for (const phone of phones) await step(phone);
  };

  // Ids are random, so a seed's choices must not depend on their order.
  const place = ({ id }) => [...ledger.writes.keys()].indexOf(id);
  const turnOf = ({ app, person }) => ({
    app,
    dice,
    ledger,
    propertyId,
    staffIds: people.map(({ id }) => id),
    isOnline: !line.offline.has(person.token),
    inOrderRaised: (a, b) => place(a) - place(b),
  });

  const mishaps = {
    release: () => line.release(),
    changeSignal: ({ person }) =>
      line.offline.delete(person.token) || line.offline.add(person.token),
    killSoon: (phone) => (phone.writesLeft = 1 + dice.below(10)),
  };
  const crashes = [];

  await everyPhone(start);
  await everyPhone(async (phone) => {
    await phone.app.refresher.refresh();
    if (phone === phones[0]) await MOVES.raise(turnOf(phone));
  });

  line.isPerfect = false;
  for (let turn = 0; turn < TURNS; turn += 1) {
    const [phone, name] = [dice.pick(phones), dice.weighted(TURN_WEIGHTS)];
    // A move is not awaited: it may be waiting on a late reply, or its app may have been killed.
    if (name in MOVES) MOVES[name](turnOf(phone)).catch((error) => crashes.push(error));
    else mishaps[name](phone);
    await line.quiet();
    await everyPhone((each) => each.isDead && start(each));
  }

  line.isPerfect = true;
  while (line.release()) await line.quiet();
  if (crashes.length > 0) throw crashes[0];

  await everyPhone(start);
  await everyPhone(({ app }) => app.submit());
  await everyPhone(({ app }) => app.refresher.refresh());
  await everyPhone(start);
  return checkOutcome({ phones, reader: people[0], propertyId, ledger });
}
