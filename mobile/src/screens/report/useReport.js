import { fieldMessages, orderReportQuery, shiftDay } from '@lanetend/rules';
import { useState } from 'react';

import { useI18n, useToday } from '../../i18n';
import { fetchOrderReport } from '../../lib/reportsClient';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { useRequest } from '../../stores/requests';

const monthUpTo = (day) => ({ from: `${day.slice(0, 7)}-01`, to: day });

const PERIODS = {
  today: (today) => ({ from: today, to: today }),
  week: (today) => ({ from: shiftDay(today, -6), to: today }),
  thisMonth: monthUpTo,
  lastMonth: (today) => monthUpTo(shiftDay(monthUpTo(today).from, -1)),
};

export const PERIOD_NAMES = Object.keys(PERIODS);

/** A period is one of those names, or `{ from, to }`. There is no `query` while a day is wrong. */
export default function useReport() {
  const { locale } = useI18n();
  const [propertyId, chooseProperty] = useState(useChosenPropertyId());
  const [period, choosePeriod] = useState('thisMonth');
  const today = useToday();

  const filters = { propertyId, ...(typeof period === 'string' ? PERIODS[period](today) : period) };
  const { success, error } = orderReportQuery.safeParse(filters);
  const query = useRequest(fetchOrderReport, filters, { enabled: success });

  return {
    filters,
    period,
    problems: fieldMessages(error?.issues ?? [], locale),
    query: success ? query : null,
    chooseProperty,
    choosePeriod,
  };
}
