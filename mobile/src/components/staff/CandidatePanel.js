import { useState } from 'react';

import { useI18n } from '../../i18n';
import { candidatesFor } from '../../stores/staffStore';
import StaffPanel from './StaffPanel';

/** Who could take `orders`. They are ranked once, so that nobody moves under a finger. */
export default function CandidatePanel({ orders, ...panel }) {
  const { t } = useI18n();
  const [candidates] = useState(() => candidatesFor(orders));

  function remarkOn({ takes, covers, matches }) {
    if (covers < orders.length) return t('pool.staff.takesSome', { count: takes });
    if (takes === 0) return t('pool.staff.current');
    return matches > 0 ? t('pool.staff.matches') : null;
  }

  const people = candidates.map((candidate) => ({
    person: candidate.person,
    load: candidate.load,
    suggested: candidate.takes > 0 && candidate.matches > 0,
    disabled: candidate.takes === 0,
    remark: remarkOn(candidate),
  }));
  return <StaffPanel people={people} {...panel} />;
}
