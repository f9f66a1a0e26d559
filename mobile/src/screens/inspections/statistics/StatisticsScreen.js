import FirstLoad from '../../../components/drafts/FirstLoad';
import { Column, EmptyState, QueryList, Screen, ScreenHeader } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import FindingCard from './FindingCard';
import StatisticsFigures from './StatisticsFigures';
import StatisticsFilters from './StatisticsFilters';
import useStatistics from './useStatistics';

/** Stands in while a filter is wrong, so that the list and the field being typed in stay in place. */
const NOT_ASKED = { data: null };

const renderFinding = ({ item }) => <FindingCard finding={item} />;

export default function StatisticsScreen({ navigation }) {
  const { t } = useI18n();
  const { query, ...filtering } = useStatistics();

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('inspections.statistics.title')} onBack={navigation.goBack} />}
    >
      <FirstLoad>
        <QueryList
          query={query ?? NOT_ASKED}
          renderItem={renderFinding}
          header={
            <Column padded>
              <StatisticsFilters {...filtering} />
              {query?.data && <StatisticsFigures {...query.data} />}
            </Column>
          }
          empty={
            query && (
              <EmptyState
                icon="check"
                title={t('inspections.statistics.none.title')}
                message={t('inspections.statistics.none.line')}
              />
            )
          }
        />
      </FirstLoad>
    </Screen>
  );
}
