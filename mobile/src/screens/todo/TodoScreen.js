import { Screen, ScreenHeader } from '../../components/ui';
import { useI18n } from '../../i18n';

export default function TodoScreen() {
  const { t } = useI18n();
  return <Screen header={<ScreenHeader title={t('vocabulary.tab.todo')} />} />;
}
