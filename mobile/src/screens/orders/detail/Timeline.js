import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, useIsInitialRender } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { space } from '../../../theme';
import { nameEvents } from './eventWording';
import TimelineEntry from './TimelineEntry';

const AT_FIRST = 12;

/** Who did what, the latest first. It ends the page, so the rest is shown without waiting for it. */
export default function Timeline({ events }) {
  const { t } = useI18n();
  const [whole, setWhole] = useState(false);
  const isInitialRender = useIsInitialRender();
  if (isInitialRender) return null;

  const latestFirst = nameEvents(events).reverse();
  const shown = whole ? latestFirst : latestFirst.slice(0, AT_FIRST);
  const count = events.length - shown.length;

  return (
    <Card caption={t('order.timeline.title')} testID="order-timeline">
      <View role="list" style={styles.entries}>
        {shown.map((event, index) => (
          <TimelineEntry key={event.id} event={event} isLast={index === shown.length - 1} />
        ))}
      </View>
      {count > 0 && (
        <Button
          variant="link"
          label={t('order.timeline.earlier', { count })}
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ entries: { marginTop: space.xs } });
