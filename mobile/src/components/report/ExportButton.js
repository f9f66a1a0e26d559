import { hasDuty, siteDay } from '@lanetend/rules';

import { useI18n } from '../../i18n';
import { fetchOrderWorkbook } from '../../lib/reportsClient';
import { ask } from '../../stores/requests';
import { useUser } from '../../stores/sessionStore';
import { saveFile } from '../../utils/saveFile';
import { siteNow, siteOffsetMinutes } from '../../utils/siteClock';
import { Button } from '../ui';

/** Saves the orders that match `filters`, a query of `GET /orders`. Other props go to the button. */
export default function ExportButton({ filters, ...button }) {
  const { t } = useI18n();
  const user = useUser();
  if (!saveFile || !user || !hasDuty(user, 'viewReport')) return null;

  async function save() {
    const { from, to } = filters;
    const days = from && to ? `${from}_${to}` : siteDay(siteNow(), siteOffsetMinutes());
    const content = await ask(fetchOrderWorkbook, filters);
    saveFile({ name: t('report.fileName', { days }), content });
  }

  return (
    <Button
      variant="quiet"
      icon="tray-arrow-down"
      label={t('report.export')}
      onPress={save}
      {...button}
    />
  );
}
