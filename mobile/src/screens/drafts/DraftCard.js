import { useNavigation } from '@react-navigation/native';

import ConflictNotice from '../../components/drafts/ConflictNotice';
import { Button, ButtonRow, Card } from '../../components/ui';
import { useI18n } from '../../i18n';
import { holdsUpChain, isUnsent, mayRaiseAnew, raiseDraftAnew } from '../../stores/draftActions';
import { submitDraft, useSubmission } from '../../stores/submitStore';
import DraftHeading from './DraftHeading';
import DraftStep from './DraftStep';

const SCREENS = { order: 'OrderDetail', task: 'InspectionRun' };

/** `onDiscard` gets the items that the user wants rid of. */
export default function DraftCard({ draft, onDiscard }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const running = useSubmission(({ percent }) => percent !== null);
  const unsent = draft.items.filter(isUnsent);
  const firstFailed = unsent.find((item) => item.failure && holdsUpChain(item));

  return (
    <Card testID="draft-card">
      <DraftHeading draft={draft} />
      <ConflictNotice draft={draft} />
      {unsent.map((item) => (
        <DraftStep
          key={item.id}
          item={item}
          isHeldUp={item.position > firstFailed?.position}
          // Without its order, nothing behind a new order could ever be sent.
          onDiscard={
            item.failure && item.kind !== 'order' && unsent.length > 1 && (() => onDiscard([item]))
          }
        />
      ))}
      {mayRaiseAnew(draft) && (
        <Button label={t('drafts.raiseAnew')} onPress={() => raiseDraftAnew(draft)} />
      )}
      <ButtonRow>
        <Button
          variant="quiet"
          label={t('drafts.open')}
          onPress={() => navigation.navigate(SCREENS[draft.kind], { id: draft.id })}
        />
        {unsent.length > 0 && (
          <Button
            variant="quiet"
            label={t('drafts.submit')}
            disabled={running}
            onPress={() => submitDraft(draft)}
          />
        )}
        {unsent.length > 0 && (
          <Button
            variant="quiet"
            color="danger"
            label={t('drafts.discard')}
            disabled={running}
            onPress={() => onDiscard(unsent)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
