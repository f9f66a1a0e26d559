import { hasDuty } from '@lanetend/rules';

import FirstLoad from '../../components/drafts/FirstLoad';
import TaskRow from '../../components/inspections/TaskRow';
import TabHeader from '../../components/TabHeader';
import { Button, CardList, EmptyState, Screen, SectionHeading } from '../../components/ui';
import { useI18n } from '../../i18n';
import { chooseProperty } from '../../stores/propertyStore';
import { refreshWork } from '../../stores/refreshStore';
import { useUser } from '../../stores/sessionStore';
import { useChosenTasks, useTodoTasks } from '../../stores/taskStore';

const kindOf = (row) => (row.heading ? 'heading' : 'task');

const renderRow = ({ item }) =>
  item.heading ? <SectionHeading {...item.heading} /> : <TaskRow task={item} />;

export default function InspectionTasksScreen({ navigation }) {
  const { t } = useI18n();
  const user = useUser();
  const rows = Object.entries(useChosenTasks())
    .filter(([, tasks]) => tasks.length > 0)
    .flatMap(([id, tasks]) => [
      { id, heading: { title: t(`inspections.group.${id}`), count: tasks.length } },
      ...tasks,
    ]);

  const statisticsButton = hasDuty(user, 'viewStatistics') && {
    variant: 'quiet',
    icon: 'chart-bar',
    label: t('inspections.statistics.short'),
    onPress: () => navigation.navigate('InspectionStatistics'),
  };

  return (
    <Screen scroll={false}>
      <CardList
        data={rows}
        getItemType={kindOf}
        renderItem={renderRow}
        // A new day's tasks arrive at the top, and must not be held out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        header={<TabHeader title={t('vocabulary.tab.inspection')} button={statisticsButton} />}
        onRefresh={refreshWork}
        empty={
          <FirstLoad>
            <NoTasks />
          </FirstLoad>
        }
      />
    </Screen>
  );
}

function NoTasks() {
  const { t } = useI18n();
  const count = useTodoTasks().length;
  return (
    <EmptyState
      icon="map-marker-check-outline"
      title={t('inspections.none.title')}
      message={count > 0 ? t('inspections.none.elsewhere', { count }) : t('inspections.none.line')}
      action={
        count > 0 && (
          <Button
            variant="outlined"
            label={t('vocabulary.allProperties')}
            onPress={() => chooseProperty(null)}
          />
        )
      }
    />
  );
}
