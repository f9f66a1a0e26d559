import { isAside, lastChangeOf, mayTake, ORDER_ACTIONS } from '@lanetend/rules';

import { Button, Notice, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { wordUnseenEvent } from '../../../stores/draftWording';
import { useUser } from '../../../stores/sessionStore';

/** Says what others have done to an order since its form was opened on `seen`. */
export default function ChangedMeanwhile({ action, seen, latest, onCatchUp }) {
  const { t } = useI18n();
  const user = useUser();

  const { id: seenId } = lastChangeOf(seen);
  const place = latest.events.findIndex(({ id }) => id === seenId);
  const unseen = latest.events
    .slice(place + 1)
    .filter((event) => !isAside(event.action) && event.actorId !== user.id);
  if (isAside(action) || place < 0 || unseen.length === 0) return null;

  const stillAllowed = mayTake(action, latest, user);
  return (
    <Notice
      tone="warning"
      title={t('drafts.conflict.title')}
      testID="changed-meanwhile"
      action={
        stillAllowed && (
          <Button variant="outlined" label={t('order.meanwhile.catchUp')} onPress={onCatchUp} />
        )
      }
    >
      {unseen.map((event) => (
        <Text key={event.id}>{wordUnseenEvent(event)}</Text>
      ))}
      {!stillAllowed && !ORDER_ACTIONS[action].onlineOnly && (
        <Text>{t('order.meanwhile.keptAsComment')}</Text>
      )}
    </Notice>
  );
}
