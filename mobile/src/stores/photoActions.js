import { useEffect, useState } from 'react';

import { photoAddress } from '../lib/photosClient';
import { shrink } from '../offline/device/camera';
import { currentWorkspace } from './sessionStore';

export { chooseFromGallery, shootWithCamera } from '../offline/device/camera';

/** Shrinks a shot, `{ uri, width, height }`, stores it on the phone and returns its photo id. */
export const keepShot = async (shot, workspace = currentWorkspace()) =>
  workspace.photos.adopt(await shrink(shot));

/** A form field's value with a new photo: added to a list, or in place of a single one. */
export const withPhoto = (held, id) => (Array.isArray(held) ? [...held, id] : id);

/** An image `source` for a photo: the phone's own copy, else the server's. At first it is null. */
export function usePhotoSource(id, { thumbnail = false } = {}) {
  const [found, setFound] = useState(null);

  useEffect(() => {
    const workspace = currentWorkspace();
    let wanted = true;
    const opening = Promise.resolve(workspace?.photos.open(id)).catch(() => null);
    opening.then((local) => {
      if (!wanted || !workspace) return;
      const { caller } = workspace;
      const source = local ? { uri: local.uri } : photoAddress({ caller, id, thumbnail });
      setFound({ id, source });
    });
    return () => {
      wanted = false;
      opening.then((local) => local?.release());
    };
  }, [id, thumbnail]);

  return found?.id === id ? found.source : null;
}
