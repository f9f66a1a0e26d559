import { useState } from 'react';

import Viewer from '../../components/documents/Viewer';
import { Screen, ScreenHeader, Text } from '../../components/ui';
import { useI18n } from '../../i18n';

export default function DocumentScreen({ navigation, route }) {
  const { t } = useI18n();
  const [attempt, setAttempt] = useState(0);
  const { id, title } = route.params;

  const header = (
    <ScreenHeader title={t('documents.title')} onBack={navigation.goBack}>
      {/* The list that led here has the whole name, and the file itself needs the room. */}
      {title ? (
        <Text color="textQuiet" numberOfLines={2}>
          {title}
        </Text>
      ) : null}
    </ScreenHeader>
  );

  return (
    <Screen scroll={false} header={header}>
      <Viewer
        key={attempt}
        id={id}
        title={title ?? t('documents.title')}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </Screen>
  );
}
