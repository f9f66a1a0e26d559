import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { useOnline } from '../../stores/connectionStore';
import { usePhotoSource } from '../../stores/photoActions';
import { space } from '../../theme';
import { Icon, Text } from '../ui';

/** Fills its parent with a photo: cropped if it is a `thumbnail`, otherwise whole. */
export default function Photo({ id, thumbnail = false, label = '' }) {
  const { t } = useI18n();
  const source = usePhotoSource(id, { thumbnail });
  // A photo that failed to load is tried again when the connection changes.
  const attempt = `${id} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState(null);

  if (failedAttempt === attempt) {
    return (
      <View style={styles.missing}>
        <Icon name="image-off-outline" size={24} color="caption" />
        {!thumbnail && (
          <Text color="textQuiet" centered>
            {t('photos.unavailable')}
          </Text>
        )}
      </View>
    );
  }
  return (
    source && (
      <Image
        source={source}
        recyclingKey={id}
        accessibilityLabel={label}
        contentFit={thumbnail ? 'cover' : 'contain'}
        // The library's disk cache is shared by every user of the phone.
        cachePolicy="memory"
        onError={() => setFailedAttempt(attempt)}
        onLoad={() => setFailedAttempt(null)}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
