import { ABNORMAL_TYPES, completionPercent } from '@lanetend/rules';

import { BarChart, Card, CountCards, SectionHeading } from '../../../components/ui';
import { useI18n } from '../../../i18n';

export default function StatisticsFigures({ tasksDue, tasksDone, tasksDoneLate, abnormalByType }) {
  const { t } = useI18n();
  const say = (key, values) => t(`inspections.statistics.${key}`, values);
  const percent = completionPercent({ tasksDue, tasksDone });
  const bars = ABNORMAL_TYPES.map((type) => ({
    label: t(`vocabulary.abnormalType.${type}`),
    value: abnormalByType[type],
  }));
  const findingCount = bars.reduce((sum, { value }) => sum + value, 0);

  return (
    <>
      <CountCards
        items={[
          {
            testID: 'completion-rate',
            label: say('rate', { done: tasksDone, total: tasksDue }),
            value: percent === null ? null : `${percent}%`,
          },
          { testID: 'finished-late', label: say('late'), value: tasksDoneLate },
        ]}
      />
      {findingCount > 0 && (
        <>
          <Card caption={say('byType')}>
            <BarChart testID="abnormal-chart" label={say('byType')} bars={bars} />
          </Card>
          <SectionHeading title={say('findings')} count={findingCount} />
        </>
      )}
    </>
  );
}
