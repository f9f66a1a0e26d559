import { fieldMessages, shiftDay, statisticsFilters } from '@lanetend/rules';
import { useState } from 'react';

import { useI18n, useToday } from '../../../i18n';
import { fetchStatistics } from '../../../lib/inspectionsClient';
import { useChosenPropertyId, useProperties } from '../../../stores/propertyStore';
import { usePagedRequest } from '../../../stores/requests';

const DAYS_AT_FIRST = 30;

/** The filters, what is wrong with them by name, and the `query`, which is null until nothing is. */
export default function useStatistics() {
  const { locale } = useI18n();
  const today = useToday();
  const [firstProperty] = useProperties();
  const [chosen, setChosen] = useState({});
  const filters = {
    propertyId: useChosenPropertyId() ?? firstProperty?.id,
    from: shiftDay(today, 1 - DAYS_AT_FIRST),
    to: today,
    ...chosen,
  };

  const { success, error } = statisticsFilters.safeParse(filters);
  const query = usePagedRequest(fetchStatistics, filters, { enabled: success });
  return {
    filters,
    change: (changes) => setChosen({ ...chosen, ...changes }),
    problems: fieldMessages(error?.issues ?? [], locale),
    query: success ? query : null,
  };
}
