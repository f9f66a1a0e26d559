import { useNavigation, useRoute } from '@react-navigation/native';

import { QueryState, Screen, ScreenHeader } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useRequest } from '../../stores/requests';

/**
 * Reads the record that the route's `id` names, never from a remembered copy, and then shows
 * `<Editor saved header />`. With no `id` the editor adds one. `words` has `add` and `edit` titles.
 */
export default function EditPage({ words, fetchRecord, editor: Editor }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const id = useRoute().params?.id;
  const query = useRequest(fetchRecord, { id }, { enabled: Boolean(id), gcTime: 0 });
  const header = (
    <ScreenHeader title={t(`${words}.${id ? 'edit' : 'add'}`)} onBack={navigation.goBack} />
  );

  if (!id || query.data) return <Editor saved={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryState query={query} />
    </Screen>
  );
}
