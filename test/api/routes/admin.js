import { addRoute, csvOf, formOf, randomPassword } from '../../support/index.js';

export async function probes({ foreign, insider }) {
  const route = await addRoute(insider, insider);
  const params = { kind: 'equipment' };
  const file = csvOf([
    ['Property', 'Name'],
    [foreign.code, 'Pump'],
  ]);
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
    'GET /admin/routes/{id}': [{ id: route.id }],
    'POST /admin/import/{kind}': [{ params, body: formOf({ file }), status: 422 }],
    'GET /admin/import/{kind}/template': [{ params, status: 200 }],
    'GET /admin/import/progress': [{ status: 200 }],
    'GET /admin/users': allowed(),
    'GET /admin/users/{id}': allowed({ id: insider.id }),
    'POST /admin/users': allowed({ body: newcomer, status: 201 }),
    'PATCH /admin/users/{id}': allowed({ id: insider.id, body: {} }),
  };
}
