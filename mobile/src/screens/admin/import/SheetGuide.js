import { IMPORT_COLUMNS, LIMITS } from '@lanetend/rules';

import { Button, Card, Column, Divider, FactLine, ValueRow } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { saveTemplate } from '../../../stores/importStore';
import { formatFileSize } from '../../../utils/fileSize';

const limits = {
  rows: LIMITS.importRows.toLocaleString('en'),
  size: formatFileSize(LIMITS.importBytes),
};

export default function SheetGuide({ kind }) {
  const { t, locale } = useI18n();
  return (
    <Card testID="sheet-guide" caption={t('admin.import.columns')}>
      {Object.entries(IMPORT_COLUMNS[kind]).map(([name, { heading, guide, optional }]) => (
        <ValueRow
          key={name}
          label={heading[locale]}
          value={optional ? t('admin.import.optional', { guide: guide[locale] }) : guide[locale]}
        />
      ))}
      <Divider />
      <Column gap="xs">
        <FactLine icon="file-table-outline">{t('admin.import.limits', limits)}</FactLine>
        <FactLine icon="sync">{t(`admin.import.again.${kind}`)}</FactLine>
      </Column>
      <Button
        variant="outlined"
        icon="tray-arrow-down"
        label={t('admin.import.template')}
        onPress={() => saveTemplate(kind)}
      />
    </Card>
  );
}
