import { hasDuty } from '@lanetend/rules';
import { StyleSheet } from 'react-native';

import DraftsBanner from '../../components/drafts/DraftsBanner';
import FirstLoad from '../../components/drafts/FirstLoad';
import RefreshedLine from '../../components/drafts/RefreshedLine';
import TaskRow from '../../components/inspections/TaskRow';
import PropertySwitch from '../../components/properties/PropertySwitch';
import {
  Button,
  CardList,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import { chooseProperty } from '../../stores/propertyStore';
import { refreshWork } from '../../stores/refreshStore';
import { useUser } from '../../stores/sessionStore';
import { useChosenTasks, useTodoTasks } from '../../stores/taskStore';
import { space } from '../../theme';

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

  const statistics = hasDuty(user, 'viewStatistics') && (
    <Button
      variant="quiet"
      icon="chart-bar"
      label={t('inspections.statistics.short')}
      onPress={() => navigation.navigate('InspectionStatistics')}
    />
  );

  const header = (
    <>
      <ScreenHeader
        caption={<PropertySwitch />}
        title={t('vocabulary.tab.inspection')}
        action={statistics}
      />
      <DraftsBanner style={styles.banner} />
    </>
  );

  return (
    <Screen scroll={false}>
      <CardList
        data={rows}
        getItemType={kindOf}
        renderItem={renderRow}
        // A new day's tasks arrive at the top, and must not be held out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        header={header}
        onRefresh={refreshWork}
        empty={
          <FirstLoad>
            <NoTasks />
          </FirstLoad>
        }
        footer={<RefreshedLine centered />}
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

const styles = StyleSheet.create({ banner: { marginHorizontal: space.page, marginTop: space.md } });
