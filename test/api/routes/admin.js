import { randomPassword } from '../../support/index.js';

export function probes({ foreign, insider }) {
  const allowed = (request) => [{ status: 200, wholeInstallation: true, ...request }];
  const newcomer = {
    account: 'newcomer',
    name: 'Newcomer',
    password: randomPassword(),
    roles: ['field'],
    propertyIds: [foreign.id],
  };

  return {
    'GET /admin/properties': allowed(),
    'POST /admin/properties': allowed({ body: { name: 'Elm Yard', code: 'ELM' }, status: 201 }),
    'PATCH /admin/properties/{id}': allowed({ id: foreign.id, body: {} }),
    'GET /admin/users': allowed(),
    'GET /admin/users/{id}': allowed({ id: insider.id }),
    'POST /admin/users': allowed({ body: newcomer, status: 201 }),
    'PATCH /admin/users/{id}': allowed({ id: insider.id, body: {} }),
  };
}
