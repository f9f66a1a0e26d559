import { useState } from 'react';

import {
  Button,
  Card,
  CardList,
  Column,
  ConfirmDialog,
  Notice,
  Screen,
  SectionHeading,
  Text,
  ValueRow,
} from '../../../components/ui';
import { useI18n } from '../../../i18n';
import {
  forgetImport,
  hasUnsavedPasswords,
  savePasswords,
  useImport,
} from '../../../stores/importStore';

const [MAIN, LESSER] = [{ size: 'large' }, { variant: 'quiet' }];

const renderPassword = ({ item }) => <PasswordCard {...item} />;

export default function ImportResult({ header }) {
  const { t, formatList } = useI18n();
  const { fileName, result } = useImport();
  const { added, updated, unchanged, ignoredColumns, passwords } = result;
  const [asking, setAsking] = useState(false);
  const wouldLose = useImport(hasUnsavedPasswords);

  const summary = (
    <Column padded>
      <Notice
        testID="import-result"
        tone="success"
        title={t('admin.import.imported', { fileName })}
        message={t('admin.import.counts', { added, updated, unchanged })}
      />
      {ignoredColumns.length > 0 && (
        <Notice
          tone="neutral"
          message={t('admin.import.ignored', { columns: formatList(ignoredColumns) })}
        />
      )}
      {passwords.length > 0 && (
        <>
          <SectionHeading title={t('admin.import.passwords')} count={passwords.length} />
          <Text color="textQuiet">{t('admin.import.passwordsLine')}</Text>
        </>
      )}
    </Column>
  );

  return (
    <Screen
      header={header}
      scroll={false}
      footer={
        <>
          {passwords.length > 0 && (
            <Button
              {...(wouldLose ? MAIN : LESSER)}
              icon="tray-arrow-down"
              label={t('admin.import.savePasswords')}
              onPress={savePasswords}
            />
          )}
          <Button
            {...(wouldLose ? LESSER : MAIN)}
            label={t('admin.import.done')}
            onPress={wouldLose ? () => setAsking(true) : forgetImport}
          />
        </>
      }
    >
      <CardList
        data={passwords}
        keyExtractor={({ account }) => account}
        renderItem={renderPassword}
        header={summary}
        tabIndex={0}
      />
      {asking && (
        <ConfirmDialog
          title={t('admin.import.unsaved')}
          message={t('admin.import.unsavedLine')}
          dismissLabel={t('common.back')}
          confirmLabel={t('admin.import.closeAnyway')}
          danger
          onConfirm={forgetImport}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

function PasswordCard({ name, account, password }) {
  const { t } = useI18n();
  return (
    <Card testID="password-row">
      <Text variant="lead">{name}</Text>
      <ValueRow label={t('admin.accounts.account')} value={account} />
      <ValueRow testID="one-time-password" label={t('account.password')} value={password} />
    </Card>
  );
}
