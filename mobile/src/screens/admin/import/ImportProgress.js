import { SECOND } from '@lanetend/rules';

import { Card, Row, Spinner, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { fetchImportProgress } from '../../../lib/adminClient';
import { useRequest } from '../../../stores/requests';

export default function ImportProgress({ fileName }) {
  const { t } = useI18n();
  const { data } = useRequest(fetchImportProgress, {}, { refetchInterval: SECOND / 2, gcTime: 0 });

  return (
    <Card testID="import-progress">
      <Text variant="lead">{fileName}</Text>
      <Row role="status" aria-live="polite">
        <Spinner aria-hidden />
        <Text color="textQuiet">{t(`admin.import.stage.${data?.stage ?? 'reading'}`, data)}</Text>
      </Row>
    </Card>
  );
}
