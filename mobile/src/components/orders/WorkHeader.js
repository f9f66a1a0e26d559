import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useI18n } from '../../i18n';
import TabHeader from '../TabHeader';

/** The header of To-do and of the pool. `beside` is rendered before the New order button. */
function WorkHeader({ title, beside, switchTestID }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const button = {
    variant: 'filled',
    icon: 'plus',
    label: t('vocabulary.action.create'),
    onPress: () => navigation.navigate('NewOrder'),
  };
  return <TabHeader title={title} button={button} leading={beside} switchTestID={switchTestID} />;
}

export default memo(WorkHeader);
