import { DAY } from '@lanetend/rules';

import { startStandIn } from '../../test/standin/index.js';
import { Calendar } from './Calendar.js';
import { planInspections } from './inspections.js';
import { planOrders } from './orders.js';
import { addContracts, addEquipmentRegister } from './records.js';
import { hireStaff } from './staff.js';

const DAYS_OF_HISTORY = 14;

/** Starts a server with the settings in `env`, and fills it through its own API. */
export async function startDemo(env) {
  const server = await startStandIn({ env });
  const calendar = new Calendar(server.clock);
  server.clock.advance(-DAYS_OF_HISTORY * DAY);

  const office = { server, calendar, days: DAYS_OF_HISTORY, ...(await hireStaff(server)) };
  office.equipment = await addEquipmentRegister(office);
  await planInspections(office);
  planOrders(office);
  await calendar.play();
  await addContracts(office);
  await server.runJobs();

  return { ...office, stop: server.stop };
}
