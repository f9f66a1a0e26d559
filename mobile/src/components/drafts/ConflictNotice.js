import { hasContent } from '@lanetend/rules';

import { useI18n } from '../../i18n';
import { applyAgain, discardItems, isUnsent, mayApplyAgain } from '../../stores/draftActions';
import { wordItem, wordUnseenEvent } from '../../stores/draftWording';
import { useWork } from '../../stores/workStore';
import { Button, ButtonRow, Notice, Text } from '../ui';

/** Says who changed what under a draft's actions, and what became of them. Nothing if nobody did. */
export default function ConflictNotice({ draft }) {
  const { t, formatList } = useI18n();
  const allowedAgain = useWork(() => mayApplyAgain(draft));
  const items = draft.items.filter((item) => !isUnsent(item));
  if (items.length === 0) return null;

  const lines = [
    ...new Set(items.flatMap((item) => item.unseenEvents).map(wordUnseenEvent)),
    t('drafts.conflict.notApplied', { actions: formatList(items.map(wordItem)) }),
    ...(items.some(({ input }) => hasContent(input)) ? [t('drafts.conflict.kept')] : []),
  ];

  const buttons = (
    <ButtonRow>
      {allowedAgain && (
        <Button label={t('drafts.conflict.applyAgain')} onPress={() => applyAgain(draft)} />
      )}
      <Button
        variant="outlined"
        label={t('drafts.conflict.dismiss')}
        onPress={() => discardItems(items)}
      />
    </ButtonRow>
  );

  return (
    <Notice
      tone="warning"
      title={t('drafts.conflict.title')}
      action={buttons}
      testID="conflict-notice"
    >
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Notice>
  );
}
