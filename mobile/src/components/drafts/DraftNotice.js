import { useNavigation } from '@react-navigation/native';

import { useI18n } from '../../i18n';
import { useDraft } from '../../stores/draftActions';
import { submitDraft, useSubmission } from '../../stores/submitStore';
import { setbacksOf } from '../../utils/setbacks';
import { Button, Notice } from '../ui';
import ConflictNotice from './ConflictNotice';
import RefusalNotice from './RefusalNotice';

/** For the page of an order or a task: what of it the office does not have, and what to do. */
export default function DraftNotice({ id }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const draft = useDraft(id);
  const going = useSubmission(({ goingAtOnce }) => goingAtOnce.includes(id));
  if (!draft || going) return null;

  const button = (key, onPress) => <Button variant="outlined" label={t(key)} onPress={onPress} />;
  return (
    <>
      <ConflictNotice draft={draft} />
      <RefusalNotice
        failure={setbacksOf(draft.items).failure}
        action={button('drafts.review', () => navigation.navigate('Drafts'))}
      />
      {draft.syncState === 'local' && (
        <Notice
          tone="warning"
          icon="cellphone"
          message={t('drafts.onThisPhone')}
          action={button('drafts.submit', () => submitDraft(draft))}
        />
      )}
    </>
  );
}
