import { randomUUID } from 'node:crypto';

import { contractFor, enterContract } from '../../support/index.js';

export async function probes({ secret, foreign, insider, outsider }) {
  const { id, attachments } = await enterContract(insider, insider, {
    id: randomUUID(),
    title: secret,
    attachments: [{ title: secret }],
  });

  return {
    'GET /contracts': [
      { query: { propertyId: foreign.id } },
      { status: 200 },
      { query: { approverId: insider.id }, status: 200 },
    ],
    'GET /contracts/{id}': [{ id }],
    'POST /contracts': [
      { body: contractFor(insider) },
      { body: contractFor(outsider, { fileIds: [attachments[0].id] }) },
      { body: contractFor(outsider, { approverId: insider.id }), status: 422 },
      { body: contractFor(outsider, { id }), status: 409 },
    ],
    'POST /contracts/{id}/decision': [{ id, body: { decision: 'approve' } }],
    'GET /files/{id}': [{ id: attachments[0].id }],
  };
}
