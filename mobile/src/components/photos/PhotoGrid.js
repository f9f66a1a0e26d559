import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { height, radius, space, useStyles } from '../../theme';
import { Icon, Tappable } from '../ui';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

const HALF_GAP = 3;

/**
 * Thumbnails, each of which opens the viewer. With `onRemove(id)` each can be taken out. `layout`
 * is `compact`, `roomy`, or `covered`, in which the first takes the whole width.
 */
export default function PhotoGrid({ photoIds, layout = 'compact', onRemove }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const [openIndex, setOpenIndex] = useState(null);
  if (photoIds.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photoIds.map((id, index) => (
        <View
          key={id}
          style={[styles.cell, layout === 'covered' && index === 0 ? styles.cover : styles[layout]]}
        >
          <Tappable
            testID="photo"
            label={t('photos.numbered', { number: index + 1, total: photoIds.length })}
            onPress={() => setOpenIndex(index)}
            style={styles.tile}
          >
            <Photo id={id} thumbnail />
          </Tappable>
          {onRemove && (
            <Tappable
              testID="remove-photo"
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
    </View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', margin: -HALF_GAP },
    cell: { aspectRatio: 1, padding: HALF_GAP },
    compact: { width: 68 },
    roomy: { width: '33.33%', maxWidth: 130 },
    covered: { width: '50%', maxWidth: 80 },
    cover: { width: '100%', aspectRatio: 4 / 3 },
    tile: {
      flex: 1,
      borderRadius: radius.inner,
      backgroundColor: colors.lifted,
      overflow: 'hidden',
    },
    remover: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: height.touch,
      height: height.touch,
      alignItems: 'flex-end',
      justifyContent: 'flex-start',
      padding: space.sm,
    },
    cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.card },
  });
