/** What roles and trades are called, on screen and in an imported sheet alike. */
export const STAFF_WORDS = {
  zh: {
    role: {
      dispatcher: '调度员',
      field: '一线员工',
      steward: '管家',
      quality: '品质专员',
      manager: '项目经理',
      admin: '管理员',
    },
    trade: {
      customer: '客户',
      security: '安保',
      landscaping: '绿化',
      cleaning: '保洁',
      equipment: '设备维修',
      quality: '品质',
    },
  },
  en: {
    role: {
      dispatcher: 'Dispatcher',
      field: 'Field staff',
      steward: 'Steward',
      quality: 'Quality inspector',
      manager: 'Manager',
      admin: 'Administrator',
    },
    trade: {
      customer: 'Customer',
      security: 'Security',
      landscaping: 'Landscaping',
      cleaning: 'Cleaning',
      equipment: 'Equipment',
      quality: 'Quality',
    },
  },
};
