import { ROLES } from '@lanetend/rules';

const NAMES = {
  dispatcher: '周敏',
  field: '王建国',
  steward: '林晓雯',
  quality: '陈立',
  manager: '赵志远',
};

let propertyCount = 0;

/** An office like `openOffice`'s on a server that is in use: its admin and property are new. */
export async function freshOffice(installation, locale) {
  const admin = await installation.addPerson(ROLES, { name: '孙宁', propertyIds: [], locale });

  async function addProperty(fields) {
    propertyCount += 1;
    const added = await admin.post('/admin/properties', {
      name: `云栖澜庭${propertyCount}期`,
      code: `YQ${propertyCount}`,
      ...fields,
    });
    admin.propertyIds.push(added.id);
    return added;
  }

  const property = await addProperty();
  const addPerson = (role, fields) =>
    installation.addPerson(role, { propertyIds: [property.id], locale, ...fields });

  return { url: installation.url, admin, property, addProperty, addPerson };
}

/** One person for each role but the admin's, by role. */
export async function staffOf(office) {
  const hire = async ([role, name]) => [role, await office.addPerson(role, { name })];
  return Object.fromEntries(await Promise.all(Object.entries(NAMES).map(hire)));
}
