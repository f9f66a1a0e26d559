import DraftNotice from '../../../components/drafts/DraftNotice';
import FirstLoad from '../../../components/drafts/FirstLoad';
import useFormScreen from '../../../components/drafts/useFormScreen';
import { EmptyState, Screen, ScreenHeader } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { refreshWork } from '../../../stores/refreshStore';
import { useTask } from '../../../stores/taskStore';
import RunPage from './RunPage';

export default function InspectionRunScreen({ navigation, route }) {
  const { t } = useI18n();
  const { id } = route.params;
  const task = useTask(id);
  useFormScreen();

  if (task) return <RunPage task={task} onLeave={navigation.goBack} />;
  return (
    <Screen
      header={<ScreenHeader title={t('inspections.run.title')} onBack={navigation.goBack} />}
      onRefresh={refreshWork}
    >
      <DraftNotice id={id} />
      <FirstLoad>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('inspections.run.gone.title')}
          message={t('inspections.run.gone.line')}
        />
      </FirstLoad>
    </Screen>
  );
}
