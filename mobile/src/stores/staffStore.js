import { siteNow } from '../utils/siteClock';
import { loadsOf, rankCandidates, workloadOf } from '../utils/workload';
import { useWork } from './workStore';

/** An active colleague; undefined for anybody else. */
export const useStaffMember = (id) =>
  useWork(({ staff }) => (id ? staff.find((person) => person.id === id) : undefined));

/** Who could be given these orders at this moment, best first. */
export function candidatesFor(orders) {
  const work = useWork.getState();
  return rankCandidates({ staff: work.staff, orders, loads: loadsOf(work.orders, siteNow()) });
}

export const workloadAt = (propertyId) =>
  workloadOf({ ...useWork.getState(), propertyId, now: siteNow() });
