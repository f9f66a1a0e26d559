import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { height, radius, space, useStyles } from '../../theme';
import { Icon, Row, Tappable } from '../ui';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

/** Thumbnails, each of which opens the viewer. With `onRemove(id)` each can be taken out. */
export default function PhotoGrid({ photoIds, onRemove }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const [openIndex, setOpenIndex] = useState(null);
  if (photoIds.length === 0) return null;

  return (
    <Row wrap>
      {photoIds.map((id, index) => (
        <View key={id}>
          <Tappable
            testID="photo"
            label={t('photos.numbered', { number: index + 1, total: photoIds.length })}
            onPress={() => setOpenIndex(index)}
            style={[styles.tile, onRemove && styles.roomyTile]}
          >
            <Photo id={id} thumbnail />
          </Tappable>
          {onRemove && (
            <Tappable
              label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(id)}
              style={styles.remover}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} color="text" />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          firstIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      width: 72,
      height: 72,
      borderRadius: radius.inner,
      backgroundColor: colors.lifted,
      overflow: 'hidden',
    },
    roomyTile: { width: 88, height: 88 },
    remover: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: height.touch,
      height: height.touch,
      alignItems: 'flex-end',
      justifyContent: 'flex-start',
      padding: space.xs,
    },
    cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.card },
  });
