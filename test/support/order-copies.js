/**
 * Copies an order `count` times straight into a stand-in's database, each `every` milliseconds
 * earlier than the last, with texts of its own and no events.
 */
export async function copyOrder({ database }, order, { count, every }) {
  const moments = [
    'due',
    'created',
    'received',
    'first_dispatched',
    'dispatched',
    'accepted',
    'completed',
  ];
  const values = {
    id: 'gen_random_uuid()',
    revision: '-n',
    number: "number || '-' || n",
    description: 'description || n',
    result: 'result || n',
    ...Object.fromEntries(moments.map((name) => [`${name}_at`, `${name}_at - n * $3::interval`])),
  };
  const { driver } = database;
  const { fields } = await driver.query('select * from orders limit 0');
  await driver.query(
    `insert into orders select ${fields.map(({ name }) => values[name] ?? name)}
      from orders, generate_series($2::int, 1, -1) as n where id = $1`,
    [order.id, count, `${every} ms`],
  );
  await driver.query('analyze orders');
}
