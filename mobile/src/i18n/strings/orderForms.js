/**
 * The form of each order action: its `submit` button and the label of its `note`, and optionally
 * its `effect`, one-tap `phrases` and `phrasesByType` of order.
 */
export default {
  zh: {
    complete: {
      submit: '确认完工',
      note: '处理结果',
      photos: '处理后照片',
      phrases: ['现场查看无异常'],
      phrasesByType: {
        customer: ['已上门处理', '已维修，恢复正常', '已更换配件', '业主已确认'],
        security: ['已到场处置', '已劝离', '车辆已挪走', '隐患已排除'],
        landscaping: ['已修剪', '已浇水养护', '已补种', '枯枝已清运'],
        cleaning: ['已清扫干净', '垃圾已清运', '污渍已清除', '已消杀'],
        equipment: ['已修复，运行正常', '已更换配件', '已复位调试', '已疏通'],
        quality: ['已按要求整改', '已复查合格', '已补齐标识', '已现场培训'],
      },
    },
    hold: {
      submit: '确认挂起',
      note: '挂起原因',
      effect: '挂起期间，处理时限照常计算。',
      phrases: ['等待配件', '家中无人', '业主另约时间', '等待外包单位', '天气原因'],
    },
    hand_back: {
      submit: '确认退回',
      note: '退回原因',
      effect: '工单将回到工单池，等待重新派单。',
      phrases: ['不属于我的工种', '手头有紧急工单', '已下班或休假', '需要外包单位处理'],
    },
    cancel: {
      submit: '取消工单',
      note: '取消原因',
      effect: '工单取消后不能恢复。',
      phrases: ['重复报单', '报事人已撤回', '问题已自行解决', '信息填错'],
    },
    comment: {
      submit: '添加备注',
      note: '备注内容',
      phrases: ['已电话联系', '电话无人接听', '正在赶往现场'],
    },
    record_payment: {
      submit: '确认已收款',
      note: '收款方式',
      effect: '请在收到全款后登记，登记后不能撤销。',
      phrases: ['现金', '银行转账', '计入物业费账单'],
    },
    reprice: {
      submit: '确认改价',
      note: '改价原因',
      current: '当前金额 %{amount}',
      currentlyFree: '当前不收费',
      managerLowers: '完工后，只有项目经理能降价或免单。',
      phrases: ['增加材料费', '增加工时', '与业主协商一致', '金额填错'],
    },
    edit: { submit: '保存修改' },
    dispatch: { submit: '确认派单' },
  },
  en: {
    complete: {
      submit: 'Complete order',
      note: 'Result',
      photos: 'Photos of the finished work',
      phrases: ['No fault found'],
      phrasesByType: {
        customer: ['Visited and resolved', 'Repaired', 'Part replaced', 'Resident confirmed'],
        security: ['Dealt with on site', 'Asked to leave', 'Vehicle moved', 'Hazard removed'],
        landscaping: ['Pruned', 'Watered', 'Replanted', 'Branches cleared'],
        cleaning: ['Cleaned up', 'Rubbish removed', 'Stain removed', 'Disinfected'],
        equipment: ['Repaired and running', 'Part replaced', 'Reset and tested', 'Unblocked'],
        quality: ['Put right', 'Rechecked and passed', 'Signs replaced', 'Staff briefed'],
      },
    },
    hold: {
      submit: 'Put on hold',
      note: 'Reason for the hold',
      effect: 'The deadline keeps running during a hold.',
      phrases: [
        'Waiting for parts',
        'Nobody home',
        'Visit rebooked',
        'Waiting for a contractor',
        'Bad weather',
      ],
    },
    hand_back: {
      submit: 'Hand back',
      note: 'Reason for handing back',
      effect: 'The order returns to the pool, to be dispatched again.',
      phrases: ['Not my trade', 'On an urgent job', 'Off duty', 'Needs a contractor'],
    },
    cancel: {
      submit: 'Cancel order',
      note: 'Reason for cancelling',
      effect: 'A cancelled order cannot be reopened.',
      phrases: ['Duplicate', 'Customer withdrew it', 'Already resolved', 'Raised by mistake'],
    },
    comment: {
      submit: 'Add comment',
      note: 'Comment',
      phrases: ['Spoke by phone', 'No answer', 'On my way'],
    },
    record_payment: {
      submit: 'Record as paid',
      note: 'How it was paid',
      effect: 'Record it once the full amount is in. This cannot be undone.',
      phrases: ['Cash', 'Bank transfer', 'Added to the property bill'],
    },
    reprice: {
      submit: 'Save amount',
      note: 'Reason for the change',
      current: 'Now %{amount}',
      currentlyFree: 'Now free of charge',
      managerLowers: 'Once the work is done, only a manager can lower or remove the charge.',
      phrases: ['Extra materials', 'Extra labour', 'Agreed with the resident', 'Typed wrongly'],
    },
    edit: { submit: 'Save changes' },
    dispatch: { submit: 'Dispatch' },
  },
};
