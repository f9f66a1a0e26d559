import { useNavigation } from '@react-navigation/native';

import { useI18n } from '../../i18n';
import { Button } from '../ui';

/** Opens the order that was raised from a finding. */
export default function LinkedOrderButton({ id }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Button
      variant="quiet"
      icon="clipboard-text-outline"
      label={t('inspections.openOrder')}
      onPress={() => navigation.navigate('OrderDetail', { id })}
    />
  );
}
