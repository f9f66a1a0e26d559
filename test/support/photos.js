import { randomInt, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { formOf } from './caller.js';

/** An image of one colour, random unless given. `orientation` is EXIF's. */
export function makePhoto({ width = 64, height = 48, format = 'jpeg', colour, orientation } = {}) {
  const background = colour ?? { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  const image = sharp({ create: { width, height, channels: 3, background } });
  return (orientation ? image.withMetadata({ orientation }) : image).toFormat(format).toBuffer();
}

/** The body of `POST /photos`. `fields` may give `id`, `takenAt` and the bytes as `file`. */
export const photoUploadOf = async (propertyId, fields) =>
  formOf({
    id: randomUUID(),
    propertyId,
    takenAt: new Date().toISOString(),
    file: await makePhoto(),
    ...fields,
  });

export const uploadPhoto = async (person, propertyId, fields) =>
  person.post('/photos', await photoUploadOf(propertyId, fields));
