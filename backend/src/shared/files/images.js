import { LIMITS, Refusal } from '@lanetend/rules';
import sharp from 'sharp';

const THUMBNAIL_SIDE = 400;

// Uploads reach only the three decoders that we accept.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});
// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

/** The media type of a JPEG, PNG or WebP image, judged by content; null for anything else. */
export async function imageMime(bytes) {
  if (bytes.length === 0) return null;
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!header) return null;
  if (header.width * header.height > LIMITS.photoPixels) {
    throw new Refusal('too_large', { values: { limit: `${LIMITS.photoPixels / 1e6} MP` } });
  }
  return `image/${header.format}`;
}

/** A small upright JPEG with no metadata; null if the image is damaged. */
export const thumbnailOf = (bytes) =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(() => null);
