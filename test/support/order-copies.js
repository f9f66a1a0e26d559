import { insertCopies } from './row-copies.js';

const TIMESTAMP = 1184;

/** Copy number `n` is of one of the orders $1, and goes to one of the properties $2. */
const COPIES = `(select n, n * $4::interval as age, ($2::uuid[])[1 + n % cardinality($2::uuid[])] as home,
    ($1::uuid[])[1 + n / cardinality($2::uuid[]) % cardinality($1::uuid[])] as model_id
  from generate_series($3::int, 1, -1) as n) as copy`;

const idOfCopy = (column) => `uuid_in(overlay(overlay(md5(${column}::text || n) placing '4' from 13)
  placing '8' from 17)::cstring)`;

// With `offset 0` the rows are written copy by copy, oldest first, as real work would be.
const copyRows = (driver, table, modelColumn, changes, parameters) =>
  insertCopies(driver, table, {
    from: `${COPIES}, lateral (select * from ${table} where ${modelColumn} = model_id offset 0) as model`,
    valueOf: ({ name, dataTypeID }) => (dataTypeID === TIMESTAMP ? `${name} - age` : changes[name]),
    parameters,
  });

/**
 * Writes `count` copies of an order, or of several in turn, straight into a server's database. Each
 * is `every` milliseconds earlier than the last and has texts of its own. `propertyIds` get the
 * copies in turn. They have timelines only `withEvents`.
 */
export async function copyOrder({ database: { driver } }, models, options) {
  const orders = [models].flat();
  const { count, every, propertyIds = [orders[0].propertyId], withEvents } = options;
  const parameters = [orders.map(({ id }) => id), propertyIds, count, `${every} ms`];

  const ownValues = {
    id: idOfCopy('id'),
    property_id: 'home',
    revision: '(select max(revision) from properties) + $3 + 1 - n',
    number: "number || '-' || n",
    description: 'description || n',
    result: 'result || n',
  };
  await copyRows(driver, 'orders', 'id', ownValues, parameters);
  if (withEvents) {
    const ownIds = { id: idOfCopy('id'), order_id: idOfCopy('order_id') };
    await copyRows(driver, 'order_events', 'order_id', ownIds, parameters);
  }
  await driver.query(`update properties set
    revision = coalesce((select max(revision) from orders where property_id = properties.id), 0),
    open_count = (select count(*) from orders
      where property_id = properties.id and status not in ('closed', 'cancelled'))`);
}
