import { IMPORT_KINDS } from '@lanetend/rules';
import { useState } from 'react';

import {
  Button,
  EmptyState,
  RowGroup,
  Screen,
  ScreenHeader,
  Segments,
  SwitchRow,
} from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { forgetImport, pickAndImport, useImport } from '../../../stores/importStore';
import { useSession } from '../../../stores/sessionStore';
import { saveFile } from '../../../utils/saveFile';
import ImportFailure from './ImportFailure';
import ImportProgress from './ImportProgress';
import ImportResult from './ImportResult';
import SheetGuide from './SheetGuide';

export default function ImportScreen({ navigation, route }) {
  const { t, optionsOf } = useI18n();
  const { fileName, running, failure, result } = useImport();
  const address = useSession(({ serverUrl }) => serverUrl);
  const [renewPasswords, setRenewPasswords] = useState(false);
  const kind = IMPORT_KINDS.find((each) => each === route.params?.kind) ?? IMPORT_KINDS[0];
  const header = <ScreenHeader title={t('admin.import.title')} onBack={navigation.goBack} />;

  function chooseKind(chosen) {
    forgetImport();
    navigation.setParams({ kind: chosen });
  }

  if (result) return <ImportResult header={header} />;
  if (running || !saveFile) {
    return (
      <Screen key="waiting" header={header}>
        {running ? (
          <ImportProgress fileName={fileName} />
        ) : (
          <EmptyState
            icon="monitor"
            title={t('admin.import.atDesk')}
            message={t('admin.import.atDeskLine', { address })}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          size="large"
          label={t('admin.import.pick')}
          onPress={() => pickAndImport({ kind, renewPasswords })}
        />
      }
    >
      <Segments
        label={t('admin.import.kind')}
        options={optionsOf('admin.import.kinds', IMPORT_KINDS)}
        value={kind}
        onChange={chooseKind}
      />
      {failure && <ImportFailure fileName={fileName} failure={failure} />}
      <SheetGuide kind={kind} />
      {kind === 'staff' && (
        <RowGroup>
          <SwitchRow
            label={t('admin.import.renew')}
            hint={t('admin.import.renewHint')}
            value={renewPasswords}
            onChange={setRenewPasswords}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
