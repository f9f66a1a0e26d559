import { addTask, orderBody, recordResult, resultBody, routeBody } from '../../support/index.js';

export async function probes({ secret, foreign, insider, own, outsider }) {
  const task = await addTask(insider, insider, { name: secret, items: [secret] });
  const { results } = await recordResult(insider, task, 0, { abnormalType: 'leak', note: secret });
  const [{ id: resultId, itemId, photoId }] = results;
  const ownTask = await addTask(outsider, outsider);
  const ownResult = (fields) => resultBody(outsider, ownTask, 0, fields);
  const days = { from: task.dueDate, to: task.dueDate };

  return {
    'GET /inspection/tasks': [{ status: 200 }, { query: { propertyId: foreign.id } }],
    'POST /inspection/results': [
      { body: await ownResult({ taskId: task.id, itemId }) },
      { body: await ownResult({ itemId }), status: 400 },
      { body: await ownResult({ id: resultId }), status: 409 },
      { body: await ownResult({ photoId }), status: 422 },
    ],
    'POST /inspection/tasks/{id}/finish': [{ id: task.id, body: {} }],
    'GET /inspection/stats': [
      { query: { ...days, propertyId: foreign.id } },
      { query: { ...days, propertyId: own.id }, status: 200 },
    ],
    'GET /admin/routes': [{ status: 200 }, { query: { propertyId: foreign.id } }],
    'POST /admin/routes': [
      { body: routeBody(insider) },
      { body: routeBody(insider, { propertyId: own.id }), status: 422 },
    ],
    'PATCH /admin/routes/{id}': [
      { id: task.routeId, body: {} },
      { id: ownTask.routeId, body: { propertyId: foreign.id } },
      { id: ownTask.routeId, body: { assigneeId: insider.id }, status: 422 },
    ],
    'POST /orders': [{ body: orderBody(own.id, { inspectionResultId: resultId }) }],
  };
}
