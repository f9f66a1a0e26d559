import { useI18n } from '../../i18n';
import { Text } from '../ui';

/** A page cannot open the browser's settings, so it says where they are. */
export default function AllowCamera() {
  const { t } = useI18n();
  return <Text>{t('photos.denied.inBrowser')}</Text>;
}
