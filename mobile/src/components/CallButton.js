import { Linking } from 'react-native';

import { useI18n } from '../i18n';
import { dialAddress } from '../utils/dialAddress';
import { IconButton, showToast } from './ui';

/** Dials in one tap. It draws nothing when there is no number. */
export default function CallButton({ phone, name, ...button }) {
  const { t } = useI18n();
  const address = dialAddress(phone);
  if (!address) return null;

  const sayNumber = () => showToast({ tone: 'warning', title: t('pool.cannotCall', { phone }) });
  return (
    <IconButton
      icon="phone-outline"
      color="accentText"
      label={t('pool.call', { name: name ?? phone })}
      onPress={() => Linking.openURL(address).catch(sayNumber)}
      {...button}
    />
  );
}
