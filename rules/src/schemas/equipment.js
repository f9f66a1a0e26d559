import * as z from 'zod';

import { LIMITS } from '../limits.js';
import * as field from './fields.js';

export const equipmentInput = z.object({
  id: field.omittable(field.id),
  propertyId: field.id,
  name: field.text(LIMITS.name),
  model: field.optionalText(LIMITS.name),
  location: field.optionalText(LIMITS.location),
  fileIds: field.fileIds,
});
export const equipmentPatch = equipmentInput.omit({ id: true }).partial();
