import { useNavigation } from '@react-navigation/native';

import PhotoGrid from '../../components/photos/PhotoGrid';
import { Button, Column, Divider, Notice, Row, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { canCorrect, photoIdsOf } from '../../stores/draftActions';
import { wordItem, wordItemFailure } from '../../stores/draftWording';

const formOf = ({ id, kind, orderId, input }) =>
  kind === 'order'
    ? ['NewOrder', { correct: id }]
    : ['OrderAction', { id: orderId, action: input.action, correct: id }];

/** One unsent item of a draft, with its text, photos and any refusal. */
export default function DraftStep({ item, isHeldUp, onDiscard }) {
  const { t, formatInstant } = useI18n();
  const navigation = useNavigation();
  const when = [formatInstant(item.savedAt), isHeldUp && t('drafts.waitsBehind')];

  return (
    <Column gap="sm">
      <Divider />
      <Row>
        <Column fill gap="xs">
          <Text strong>{wordItem(item)}</Text>
          <Text variant="note" color="caption">
            {when.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {canCorrect(item) && (
          <Button
            variant="link"
            label={t('drafts.correct')}
            onPress={() => navigation.navigate(...formOf(item))}
          />
        )}
      </Row>
      {item.failure && (
        <Notice
          tone="danger"
          message={wordItemFailure(item.failure)}
          action={
            onDiscard && (
              <Button variant="outlined" label={t('drafts.discardItem')} onPress={onDiscard} />
            )
          }
        />
      )}
      {item.input.note ? <Text color="textQuiet">{item.input.note}</Text> : null}
      <PhotoGrid photoIds={photoIdsOf(item)} />
    </Column>
  );
}
