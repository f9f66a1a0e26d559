/** Inserts a row for each row of `from`. `valueOf(field)` is a column's SQL, or nothing for the model's. */
export async function insertCopies(driver, table, { from, valueOf, parameters }) {
  const { fields } = await driver.query(`select * from ${table} limit 0`);
  const values = fields.map((field) => valueOf(field) ?? `model.${field.name}`);
  await driver.query(`insert into ${table} select ${values} from ${from}`, parameters);
  await driver.query(`analyze ${table}`);
}
