import { addEquipment, fileUploadOf } from '../../support/index.js';

export async function probes({ secret, foreign, insider, own, outsider }) {
  const { id, documents } = await addEquipment(insider, foreign.id, {
    name: secret,
    documents: [{ title: secret }],
  });
  const fileIds = [documents[0].id];
  const ours = await addEquipment(outsider, own.id);

  return {
    'GET /equipment': [
      { query: { propertyId: foreign.id } },
      { status: 200 },
      { query: { q: secret }, status: 200 },
    ],
    'GET /equipment/{id}': [{ id }],
    'POST /admin/equipment': [
      { body: { propertyId: foreign.id, name: 'Lift' } },
      { body: { propertyId: own.id, name: 'Lift', fileIds } },
    ],
    'PATCH /admin/equipment/{id}': [
      { id, body: { name: 'Lift' } },
      { id, body: { propertyId: own.id } },
      { id: ours.id, body: { propertyId: foreign.id } },
      { id: ours.id, body: { fileIds } },
    ],
    'POST /files': [{ body: await fileUploadOf(foreign.id) }],
    'GET /files/{id}': [{ id: fileIds[0] }],
  };
}
