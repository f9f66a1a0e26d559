import PropertyField from '../../components/properties/PropertyField';
import ExportButton from '../../components/report/ExportButton';
import {
  ChipGroup,
  DayRangeField,
  EmptyState,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import AssigneeTable from './AssigneeTable';
import ReportFigures from './ReportFigures';
import useReport, { PERIOD_NAMES } from './useReport';

export default function ReportScreen({ navigation }) {
  const { t, optionsOf } = useI18n();
  const { filters, problems, period, query, chooseProperty, choosePeriod } = useReport();

  return (
    <Screen
      header={<ScreenHeader title={t('report.title')} onBack={navigation.goBack} />}
      onRefresh={() => query?.refetch()}
    >
      <PropertyField allowAll value={filters.propertyId} onChange={chooseProperty} />
      <ChipGroup
        label={t('report.days')}
        options={optionsOf('report.period', PERIOD_NAMES)}
        value={period}
        onChange={choosePeriod}
      />
      <DayRangeField
        value={filters}
        labels={{ from: t('report.from'), to: t('report.to') }}
        errors={problems}
        onChange={({ from, to }) => choosePeriod({ from, to })}
      />
      {query && (
        <QueryState query={query}>
          {(report) => <Report report={report} filters={filters} />}
        </QueryState>
      )}
    </Screen>
  );
}

function Report({ report, filters }) {
  const { t } = useI18n();
  if (report.raised + report.completed === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('report.none')}
        message={t('report.noneLine')}
      />
    );
  }

  return (
    <>
      <ReportFigures report={report} />
      {report.byAssignee.length > 0 && <AssigneeTable people={report.byAssignee} />}
      <Text variant="note" color="caption">
        {t('report.basis')}
      </Text>
      {report.raised > 0 && <ExportButton filters={filters} label={t('report.exportRaised')} />}
    </>
  );
}
