import { useNavigation, useRoute } from '@react-navigation/native';

import { useI18n } from '../../i18n';
import { requestKey, useRequest } from '../../stores/requests';
import { QueryState, Screen, ScreenHeader } from '../ui';

/**
 * Reads the record that the route's `id` names, never from a remembered copy, and then shows
 * `<Editor saved header />`. With no `id` the editor adds one. `words` has `add` and `edit` titles.
 */
export default function EditPage({ words, fetchRecord, editor: Editor }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const id = useRoute().params?.id;
  // Saving another screen's copy would undo what someone has changed since it was read.
  const queryKey = [...requestKey(fetchRecord, { id }), 'to edit'];
  const query = useRequest(fetchRecord, { id }, { queryKey, enabled: Boolean(id), gcTime: 0 });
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
