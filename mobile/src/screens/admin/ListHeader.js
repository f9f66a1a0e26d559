import { useNavigation } from '@react-navigation/native';

import { IconButton, ScreenHeader } from '../../components/ui';
import { useI18n } from '../../i18n';

/** The header of a list whose strings, `title` and `add`, are under `words`. */
export default function ListHeader({ words, onAdd, ...header }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t(`${words}.title`)}
      onBack={navigation.goBack}
      action={<IconButton icon="plus" label={t(`${words}.add`)} onPress={onAdd} />}
      {...header}
    />
  );
}
