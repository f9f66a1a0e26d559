import { STAFF_WORDS } from '../staffWords.js';

const words = (en, zh) => ({ en, zh });

const anyOf = (scope) =>
  words(
    `One or more of: ${Object.values(STAFF_WORDS.en[scope]).join(', ')}`,
    `可填多个：${Object.values(STAFF_WORDS.zh[scope]).join('、')}`,
  );

const PROPERTY_HEADINGS = [
  '项目编码',
  '项目编号',
  'Property code',
  'Property codes',
  '所属项目',
  '项目名称',
  'Property name',
];

/**
 * The columns of each kind of sheet. `aliases` are other headings that offices use. Where a sheet
 * has several of a column's headings, the earliest here counts.
 */
export const IMPORT_COLUMNS = {
  properties: {
    code: {
      heading: words('Code', '项目编码'),
      aliases: ['Property code', '项目编号', '项目代码', '编码'],
      guide: words('1 to 12 letters and digits, such as YQ', '1 至 12 位字母或数字，如 YQ'),
    },
    name: {
      heading: words('Name', '项目名称'),
      aliases: ['Property name', '小区名称', '名称'],
      guide: words('The property’s full name', '项目的全称'),
    },
  },
  staff: {
    account: {
      heading: words('Account', '账号'),
      aliases: ['帐号', '登录账号', '用户名', 'Account name', 'Username', 'Login'],
      guide: words(
        'What they sign in with: a name, staff number or phone number',
        '用于登录，可以用拼音、工号或手机号',
      ),
    },
    name: {
      heading: words('Name', '姓名'),
      aliases: ['员工姓名', 'Full name'],
      guide: words('As colleagues will see it', '同事看到的名字'),
    },
    phone: {
      heading: words('Phone', '手机号'),
      aliases: ['手机号码', '手机', '联系电话', '电话号码', '电话', 'Phone number', 'Mobile'],
      guide: words('They can sign in with this too', '也可以用来登录'),
      optional: true,
    },
    roles: { heading: words('Roles', '角色'), aliases: ['Role'], guide: anyOf('role') },
    trades: {
      heading: words('Trades', '工种'),
      aliases: ['Trade'],
      guide: anyOf('trade'),
      optional: true,
    },
    properties: {
      heading: words('Properties', '项目'),
      aliases: ['Property', ...PROPERTY_HEADINGS],
      guide: words('The codes or full names of one or more', '项目编码或全称，可填多个'),
    },
  },
  equipment: {
    property: {
      heading: words('Property', '项目'),
      aliases: PROPERTY_HEADINGS,
      guide: words('Its code or full name', '项目编码或全称'),
    },
    name: {
      heading: words('Name', '设备名称'),
      aliases: ['Equipment name', 'Equipment', '名称'],
      guide: words('Such as Fire pump 1', '如 1号消防泵'),
    },
    model: {
      heading: words('Model', '型号'),
      aliases: ['规格型号', '设备型号'],
      guide: words('As on its nameplate', '铭牌上的型号'),
      optional: true,
    },
    location: {
      heading: words('Location', '位置'),
      aliases: ['安装位置', '设备位置', '所在位置'],
      guide: words('Where it stands', '设备所在的地点'),
      optional: true,
    },
  },
};

export const IMPORT_KINDS = Object.keys(IMPORT_COLUMNS);

/** Other words for roles and trades that a staff sheet may use. */
export const STAFF_ALIASES = {
  role: { 调度: 'dispatcher', 一线: 'field', 品质: 'quality', 经理: 'manager' },
  trade: {
    客服: 'customer',
    保安: 'security',
    秩序: 'security',
    清洁: 'cleaning',
    设备: 'equipment',
    维修: 'equipment',
    工程: 'equipment',
    Maintenance: 'equipment',
    'Equipment maintenance': 'equipment',
  },
};
