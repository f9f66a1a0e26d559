/** The table whose ids a path's `{id}` takes, by the word before it, where the two differ. */
const TABLE_OF = { routes: 'inspection_routes', tasks: 'inspection_tasks' };

/**
 * Values that exist, by the name of the field that takes them, so that requests get past validation
 * and into the services. They are read afresh, and so include what earlier requests made.
 */
export async function realValues({ server, office, dice }, route) {
  const rowsOf = async (from) => (await server.database.driver.query(`select * from ${from}`)).rows;
  const oneOf = async (from) => dice.pick(await rowsOf(from)) ?? {};

  const { admin, property } = office;
  const here = `where property_id = '${property.id}'`;
  const order = await oneOf('orders');
  const task = await oneOf('inspection_tasks');
  const colleague = await oneOf(`users where id <> '${admin.id}'`);
  const someone = dice.oneIn(3) ? colleague.id : admin.id;

  const word = /(\w+)\/\{id\}/.exec(route)?.[1];
  const chosen = { orders: order, tasks: task, users: colleague };
  const subject = word && (chosen[word] ?? (await oneOf(TABLE_OF[word] ?? word)));

  return {
    pathId: subject?.id,
    propertyId: dice.oneIn(8) ? (await oneOf('properties')).id : property.id,
    assigneeId: someone,
    approverId: someone,
    creatorId: someone,
    orderId: order.id,
    sourceOrderId: order.id,
    baseUpdatedAt: new Date(order.updated_at).toISOString(),
    afterEventId: (await oneOf(`order_events where order_id = '${order.id}'`)).id,
    taskId: task.id,
    itemId: dice.pick(task.items ?? [])?.id,
    inspectionResultId: (await oneOf('inspection_results')).id,
    photoId: (await oneOf(`photos ${here}`)).id,
    fileId: (await oneOf(`files ${here}`)).id,
    equipmentId: (await oneOf(`equipment ${here}`)).id,
    upToId: (await oneOf('messages')).id,
    'Last-Event-ID': (await oneOf('messages')).id,
  };
}
