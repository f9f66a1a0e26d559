import { randomPassword } from '../../support/index.js';

export const probes = ({ foreign }) => ({
  'POST /auth/logout': [{ status: 204 }],
  'GET /me': [{ status: 200 }],
  'PATCH /me': [{ body: { theme: 'dark', propertyIds: [foreign.id] }, status: 200 }],
  'POST /me/password': [
    { body: { currentPassword: randomPassword(), newPassword: randomPassword() }, status: 400 },
  ],
  'GET /properties': [{ status: 200 }],
  'GET /staff': [{ status: 200 }, { query: { propertyId: foreign.id } }],
});
