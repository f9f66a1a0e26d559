import { uploadFiles } from './documents.js';

/** `documents` is a list of `{ title, file }`, which are uploaded first. */
export const addEquipment = async (admin, propertyId, { documents = [], ...fields } = {}) =>
  admin.post('/admin/equipment', {
    propertyId,
    name: 'Fire pump',
    model: 'XBD 6/30',
    location: 'Pump room, level B2',
    fileIds: await uploadFiles(admin, propertyId, documents),
    ...fields,
  });
