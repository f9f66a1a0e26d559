import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useI18n } from '../../i18n';
import { space, useStyles } from '../../theme';
import { IconButton, Overlay, Row, Text, useSafePadding } from '../ui';
import Photo from './Photo';
import Zoomable from './Zoomable';

/** Photos over the whole screen. A swipe or the arrows move on; a pinch or a double tap enlarges. */
export default function PhotoViewer({ photoIds, firstIndex, onClose }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const safePadding = useSafePadding();
  const [index, setIndex] = useState(firstIndex);

  const total = photoIds.length;
  const title = t('photos.numbered', { number: index + 1, total });
  const move = (step) => setIndex((index + step + total) % total);

  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={[styles.page, safePadding]}>
        <Row spread style={styles.bar}>
          <Text variant="lead" aria-live="polite">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <View testID="photo-viewer" style={styles.stage}>
          <Zoomable key={index} onSwipe={move}>
            <Photo id={photoIds[index]} label={title} />
          </Zoomable>
        </View>
        {total > 1 && (
          <Row spread style={styles.bar}>
            <IconButton icon="chevron-left" label={t('photos.previous')} onPress={() => move(-1)} />
            <IconButton icon="chevron-right" label={t('photos.next')} onPress={() => move(1)} />
          </Row>
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    bar: { paddingHorizontal: space.page, paddingVertical: space.md },
    stage: { flex: 1, overflow: 'hidden' },
  });
