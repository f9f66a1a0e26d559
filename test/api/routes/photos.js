import { photoUploadOf, uploadPhoto } from '../../support/index.js';

export async function probes({ foreign, insider, own }) {
  const { id } = await uploadPhoto(insider, foreign.id);

  return {
    'POST /photos': [
      { body: await photoUploadOf(foreign.id) },
      { body: await photoUploadOf(own.id, { id }), status: 409 },
    ],
    'GET /photos/{id}': [{ id }],
    'GET /photos/{id}/thumbnail': [{ id }],
  };
}
