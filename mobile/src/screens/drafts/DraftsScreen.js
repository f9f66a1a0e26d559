import { useCallback, useState } from 'react';

import {
  Button,
  CardList,
  Column,
  ConfirmDialog,
  EmptyState,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import { awaitsSubmission, discardItems } from '../../stores/draftActions';
import { submitAll, useSubmission, useSubmitSettings } from '../../stores/submitStore';
import { useWork } from '../../stores/workStore';
import DraftCard from './DraftCard';
import DraftHeading from './DraftHeading';

export default function DraftsScreen({ navigation }) {
  const { t } = useI18n();
  const drafts = useWork((work) => work.drafts);
  const unreadableCount = useWork((work) => work.unreadableCount);
  const [discardTarget, setDiscardTarget] = useState(null);

  const renderDraft = useCallback(
    ({ item: draft }) => (
      <DraftCard draft={draft} onDiscard={(items) => setDiscardTarget({ draft, items })} />
    ),
    [],
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('drafts.title')} onBack={navigation.goBack} />}
      footer={drafts.some(awaitsSubmission) && <SubmitAllButton />}
    >
      <CardList
        data={drafts}
        renderItem={renderDraft}
        header={<UnreadableNotice count={unreadableCount} />}
        footer={<AutoSubmitSwitch />}
        empty={
          unreadableCount === 0 && (
            <EmptyState
              icon="cloud-check-outline"
              tone="success"
              title={t('drafts.empty.title')}
              message={t('drafts.empty.message')}
            />
          )
        }
      />
      {discardTarget && (
        <DiscardQuestion {...discardTarget} onClose={() => setDiscardTarget(null)} />
      )}
    </Screen>
  );
}

function UnreadableNotice({ count }) {
  const { t } = useI18n();
  if (count === 0) return null;
  return (
    <Column padded>
      <Notice
        tone="danger"
        title={t('drafts.unreadable.title', { count })}
        message={t('drafts.unreadable.message')}
      />
    </Column>
  );
}

function AutoSubmitSwitch() {
  const { t } = useI18n();
  const { onReconnection } = useSubmitSettings();
  return (
    <RowGroup>
      <SwitchRow
        label={t('drafts.onReconnection')}
        hint={t('drafts.onReconnectionHint')}
        value={onReconnection}
        onChange={(value) => useSubmitSettings.setState({ onReconnection: value })}
      />
    </RowGroup>
  );
}

function SubmitAllButton() {
  const { t } = useI18n();
  const percent = useSubmission((submission) => submission.percent);
  const running = percent !== null;
  const label = running ? t('drafts.submitting', { percent }) : t('drafts.submitAll');
  return <Button size="large" label={label} busy={running} onPress={submitAll} />;
}

function DiscardQuestion({ draft, items, onClose }) {
  const { t } = useI18n();
  const maybeSent = items.some((item) => item.sent);
  return (
    <ConfirmDialog
      danger
      title={t('drafts.discardQuestion.title')}
      message={t(`drafts.discardQuestion.${maybeSent ? 'maybeSent' : 'unsent'}`)}
      confirmLabel={t('drafts.discard')}
      onConfirm={() => discardItems(items).then(onClose)}
      onClose={onClose}
    >
      <DraftHeading draft={draft} />
    </ConfirmDialog>
  );
}
