import { ORDER_WORDS, STAFF_WORDS } from '@lanetend/rules';

import { actionWords } from './orderActions';

export default {
  zh: {
    ...ORDER_WORDS.zh,
    ...STAFF_WORDS.zh,
    property: '项目',
    allProperties: '全部项目',
    overdue: '已超时',
    onHold: '已挂起',
    needsReview: '收款待核实',
    tab: { todo: '待办', orders: '工单', inspection: '巡检', more: '更多' },
    action: actionWords('zh', 'name'),
    syncState: { local: '未提交', synced: '已提交', error: '提交失败' },
    outcome: { normal: '正常', abnormal: '异常' },
    abnormalType: {
      damaged: '损坏',
      leak: '渗漏',
      dirty: '脏污',
      safety: '安全隐患',
      other: '其他',
    },
  },
  en: {
    ...ORDER_WORDS.en,
    ...STAFF_WORDS.en,
    property: 'Property',
    allProperties: 'All properties',
    overdue: 'Overdue',
    onHold: 'On hold',
    needsReview: 'Needs review',
    tab: { todo: 'To-do', orders: 'Orders', inspection: 'Inspection', more: 'More' },
    action: actionWords('en', 'name'),
    syncState: { local: 'Local', synced: 'Synced', error: 'Error' },
    outcome: { normal: 'Normal', abnormal: 'Abnormal' },
    abnormalType: {
      damaged: 'Damaged',
      leak: 'Leak',
      dirty: 'Dirty',
      safety: 'Safety',
      other: 'Other',
    },
  },
};
