import { randomUUID } from 'node:crypto';

import { raiseOrder, registerDevice } from '../../support/index.js';

export async function probes({ office, secret, foreign, insider }) {
  await raiseOrder(office.admin, { propertyId: foreign.id, description: secret });
  const { id, lastMessageId } = await registerDevice(insider);

  return {
    'POST /devices': [{ body: { pushClientId: randomUUID(), userId: insider.id }, status: 201 }],
    'DELETE /devices/{id}': [{ id }],
    'GET /devices/{id}/stream': [{ id }],
    'GET /messages': [{ status: 200 }],
    'POST /messages/read': [{ body: { upToId: lastMessageId } }],
  };
}
