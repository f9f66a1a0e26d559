import { Linking } from 'react-native';

import { useI18n } from '../../i18n';
import { Button } from '../ui';

/** The way to give the app its camera back. */
export default function AllowCamera() {
  const { t } = useI18n();
  return (
    <Button
      variant="outlined"
      label={t('photos.denied.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}
