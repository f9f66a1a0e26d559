import { StyleSheet } from 'react-native';

import PhotoGrid from '../../../components/photos/PhotoGrid';
import { Card, Column, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { space } from '../../../theme';
import { PHOTO_STAGES } from './photoStages';

/** The photos that came with the report and, once it is done, the result and its photos beside them. */
export default function WorkCard({ order }) {
  const { t } = useI18n();
  const stages = order.events.filter(
    ({ action, photoIds }) => PHOTO_STAGES[action] && photoIds.length > 0,
  );
  if (stages.length === 0) return null;

  return (
    <Card
      caption={t(`vocabulary.orderField.${order.result ? 'result' : 'photos'}`)}
      testID="order-work"
    >
      {order.result && (
        <Text variant="entry" selectable>
          {order.result}
        </Text>
      )}
      <Row gap="lg" style={styles.stages}>
        {stages.map(({ action, photoIds }) => (
          <Column key={action} fill gap="sm" testID={`photos-${PHOTO_STAGES[action]}`}>
            {order.result && (
              <Text variant="note" color="textQuiet" strong>
                {t(`order.photos.${PHOTO_STAGES[action]}`)}
              </Text>
            )}
            <PhotoGrid photoIds={photoIds} layout={stages.length > 1 ? 'covered' : 'roomy'} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ stages: { alignItems: 'flex-start', marginTop: space.xs } });
