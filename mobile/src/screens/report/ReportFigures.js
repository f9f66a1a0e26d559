import { formatYuan } from '@lanetend/rules';

import { BarChart, Card, CountCards, Row, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import useFigureFormats from './useFigureFormats';

export default function ReportFigures({ report }) {
  const { t } = useI18n();
  const { formatMedian, formatOnTime } = useFigureFormats();
  const { raised, completed, overdue, chargedCents, collectedCents } = report;
  const unpaidCents = chargedCents - collectedCents;

  return (
    <>
      <CountCards
        items={[
          { label: t('report.raised'), value: raised, testID: 'report-raised' },
          { label: t('report.completed'), value: completed },
          { label: t('report.onTimeRate'), value: formatOnTime(report) },
          { label: t('report.overdue'), value: overdue, color: overdue > 0 ? 'danger' : 'text' },
        ]}
      />
      <Card caption={t('report.times')}>
        <Figure label={t('report.toDispatch')} value={formatMedian(report.medianToDispatch)} />
        <Figure label={t('report.toAccept')} value={formatMedian(report.medianToAccept)} />
        <Figure label={t('report.toComplete')} value={formatMedian(report.medianToComplete)} />
      </Card>
      <Card caption={t('report.money')}>
        <Figure label={t('report.charged')} value={formatYuan(chargedCents)} />
        <Figure label={t('report.collected')} value={formatYuan(collectedCents)} />
        <Figure
          label={t('vocabulary.paymentStatus.unpaid')}
          value={formatYuan(unpaidCents)}
          color={unpaidCents > 0 ? 'warning' : 'text'}
        />
      </Card>
      <Card caption={t('report.byType')}>
        <BarChart
          label={t('report.byType')}
          bars={report.byType.map((each) => ({
            label: t(`vocabulary.trade.${each.type}`),
            value: each.raised,
          }))}
        />
      </Card>
    </>
  );
}

function Figure({ label, value, color }) {
  return (
    <Row spread wrap accessible>
      <Text color="textQuiet">{label}</Text>
      <Text variant="lead" color={color}>
        {value}
      </Text>
    </Row>
  );
}
