import { useNavigation } from '@react-navigation/native';

import { useI18n } from '../../i18n';
import { useDraft } from '../../stores/draftActions';
import { wordItemFailure } from '../../stores/draftWording';
import { submitDraft, useSubmission } from '../../stores/submitStore';
import { Button, Notice } from '../ui';
import ConflictNotice from './ConflictNotice';

/** For the page of an order or a task: what of it the office does not have, and what to do. */
export default function DraftNotice({ id }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const draft = useDraft(id);
  const going = useSubmission(({ goingAtOnce }) => goingAtOnce.includes(id));
  if (!draft || going) return null;

  const failure = draft.items.find((item) => item.failure)?.failure;
  const button = (key, onPress) => <Button variant="outlined" label={t(key)} onPress={onPress} />;
  return (
    <>
      <ConflictNotice draft={draft} />
      {failure && (
        <Notice
          tone="danger"
          title={t('vocabulary.syncState.error')}
          message={wordItemFailure(failure)}
          action={button('drafts.review', () => navigation.navigate('Drafts'))}
        />
      )}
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
