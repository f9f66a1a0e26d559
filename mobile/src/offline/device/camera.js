import { LIMITS } from '@lanetend/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { failingAs, LocalFailure } from '../../utils/LocalFailure';
import { discardShot } from './discardShot';

const JPEG_QUALITY = 0.6;

// A shot is `{ uri, width, height }`, with its size as it stands upright.
const shotsIn = (result) => result?.assets ?? [];

/** Opens the system's camera. Resolves with no shots if the user backs out. */
export async function shootWithCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new LocalFailure('camera_denied');
  try {
    return shotsIn(await ImagePicker.launchCameraAsync());
  } catch (cause) {
    // Before Android 10 the camera also asks for storage, and that can be refused too.
    const denied = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw new LocalFailure(denied ? 'camera_denied' : 'camera_failed', { cause });
  }
}

export async function chooseFromGallery(selectionLimit) {
  const choose = () =>
    ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit });
  return shotsIn(await failingAs('not_a_photo', choose));
}

/** The shots that Android kept when it closed the app behind the camera or the gallery. */
export const shotsLeftBehind = async () => shotsIn(await ImagePicker.getPendingResultAsync());

/**
 * Makes the copy of a shot that is kept and sent, and returns its temporary address. Drawing it
 * afresh turns it upright and leaves its position and other metadata behind.
 */
export const shrink = ({ uri, width, height }) =>
  failingAs('not_a_photo', async () => {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LIMITS.photoLongSide) {
      context.resize({ [width >= height ? 'width' : 'height']: LIMITS.photoLongSide });
    }
    const image = await context.renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      image.release();
      context.release();
      await Promise.allSettled([discardShot(uri)]);
    }
  });
