import { LIMITS } from '@lanetend/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { chooseFromGallery, keepShot, withPhoto } from '../../stores/photoActions';
import { FormField } from '../forms';
import { useEnclosingForm } from '../forms/Form';
import { Button, Column, FieldFrame, Notice, Row, showFailure, showToast, Text } from '../ui';
import AllowCamera from './AllowCamera';
import PhotoGrid from './PhotoGrid';
import useCamera from './useCamera';

/**
 * The photos of a `useSavedForm`. Where its value is a list of ids it takes up to nine; otherwise it
 * holds one id, which a new shot replaces. `cameraOnly` leaves the gallery out.
 */
export default function FormPhotos({ name, cameraOnly = false, ...frame }) {
  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <FieldFrame error={error} corner={<Counter photoIds={value} />} {...frame}>
          <PhotoPicker name={name} value={value} onChange={onChange} cameraOnly={cameraOnly} />
        </FieldFrame>
      )}
    </FormField>
  );
}

function Counter({ photoIds }) {
  if (!Array.isArray(photoIds) || photoIds.length === 0) return null;
  return <Text variant="note" color="caption">{`${photoIds.length}/${LIMITS.photos}`}</Text>;
}

function PhotoPicker({ name, value, onChange, cameraOnly }) {
  const { t } = useI18n();
  const { getValues, whileAddingPhotos } = useEnclosingForm();
  const { shoot, viewfinder } = useCamera();
  const [denied, setDenied] = useState(false);

  const several = Array.isArray(value);
  const photoIds = several ? value : [value].filter(Boolean);
  const room = several ? LIMITS.photos - value.length : 1;

  /** One that cannot be read does not hold back the others. */
  async function add(shots) {
    for (const shot of shots.slice(0, room)) {
      await keepShot(shot).then((id) => onChange(withPhoto(getValues(name), id)), showFailure);
    }
    if (shots.length > room) {
      showToast({ tone: 'warning', title: t('photos.tooMany', { limit: LIMITS.photos }) });
    }
  }

  async function addFrom(source) {
    setDenied(false);
    try {
      await whileAddingPhotos(name, async () => add(await source(room)));
    } catch (failure) {
      if (failure.code !== 'camera_denied') throw failure;
      setDenied(true);
    }
  }

  const adder = (icon, key, source) => (
    <Button
      variant="quiet"
      icon={icon}
      label={t(key)}
      onPress={() => addFrom(source)}
      style={styles.adder}
    />
  );

  return (
    <Column gap="sm">
      <PhotoGrid
        layout="roomy"
        photoIds={photoIds}
        onRemove={several && ((id) => onChange(value.filter((other) => other !== id)))}
      />
      {room > 0 && (
        <Row wrap>
          {adder('camera-outline', !several && value ? 'photos.retake' : 'photos.take', shoot)}
          {!cameraOnly && adder('image-outline', 'photos.choose', chooseFromGallery)}
        </Row>
      )}
      {denied && (
        <Notice tone="warning" title={t('photos.denied.title')} message={t('photos.denied.why')}>
          <AllowCamera />
        </Notice>
      )}
      {viewfinder}
    </Column>
  );
}

const styles = StyleSheet.create({ adder: { flexGrow: 1 } });
