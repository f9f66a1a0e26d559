import { field } from '@lanetend/rules';
import * as z from 'zod';

import { uploadForm } from '../../../shared/http/uploads.js';
import { photoOwnerType } from '../schemas/photos.schema.js';

export const photoUpload = uploadForm({
  id: field.id,
  propertyId: field.id,
  takenAt: field.instant,
});

export const photoReply = z
  .object({
    id: field.id,
    ownerType: z.enum(photoOwnerType.enumValues).nullable(),
    ownerId: field.id.nullable(),
    remoteUrl: z.string(),
    takenAt: field.instant,
  })
  .meta({ id: 'Photo' });

export const toPhotoReply = ({ id, ownerType, ownerId, takenAt }) => ({
  id,
  ownerType,
  ownerId,
  remoteUrl: `/photos/${id}`,
  takenAt,
});
