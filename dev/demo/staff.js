import { ROLES } from '@lanetend/rules';

import { openOffice } from '../../test/support/index.js';

export const PASSWORD = 'lanetend-demo';

const LONG_NAME = '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）';

const PROPERTIES = {
  YQ: '云栖澜庭一期',
  YQA: `${LONG_NAME}A地块`,
  YQB: `${LONG_NAME}B地块`,
  ZH: '重庆长乐朝晖大厦',
  RG: 'Riverside Gardens Serviced Apartments',
};

const EVERYWHERE = Object.keys(PROPERTIES);

/** By account name. All of them are made up. */
export const STAFF = {
  admin: { name: '孙宁', roles: ROLES },
  dispatcher: { name: '周敏', roles: ['dispatcher'] },
  technician: { name: '王建国', roles: ['field'], trades: ['equipment', 'customer'] },
  electrician: { name: '何志强', roles: ['field'], trades: ['equipment', 'customer'] },
  cleaner: { name: '李秀兰', roles: ['field'], trades: ['cleaning'], at: ['YQ'] },
  guard: { name: '张卫东', roles: ['field'], trades: ['security'] },
  gardener: { name: '吴长青', roles: ['field'], trades: ['landscaping'] },
  steward: { name: '林晓雯', roles: ['steward'] },
  quality: { name: '陈立', roles: ['quality'] },
  manager: { name: '赵志远', roles: ['manager'] },
};

/** Returns `people` by account, and `propertyIds` by code. */
export async function hireStaff(server) {
  const { admin, ...others } = STAFF;
  const [[code, name], ...moreProperties] = Object.entries(PROPERTIES);
  const office = await openOffice(server, {
    admin: { account: 'admin', name: admin.name, password: PASSWORD },
    property: { code, name },
  });
  await office.admin.patch('/me', { locale: 'zh' });

  const propertyIds = { [code]: office.property.id };
  for (const [code, name] of moreProperties) {
    propertyIds[code] = (await office.addProperty({ code, name })).id;
  }

  const people = { admin: office.admin };
  for (const [account, { roles, at = EVERYWHERE, ...details }] of Object.entries(others)) {
    people[account] = await office.addPerson(roles, {
      ...details,
      account,
      password: PASSWORD,
      phone: `1380013800${Object.keys(people).length}`,
      propertyIds: at.map((code) => propertyIds[code]),
      locale: 'zh',
    });
  }
  return { people, propertyIds };
}
