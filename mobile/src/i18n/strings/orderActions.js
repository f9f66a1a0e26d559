/**
 * Each order action's `name` on a button, what the timeline says somebody `did`, and its `form` if
 * it has one: the `submit` button, the label of the `note`, and optionally its `effect`, one-tap
 * `phrases` and `phrasesByType` of order.
 */
const WORDS = {
  zh: {
    create: { name: '新建工单', did: '新建工单' },
    dispatch: { name: '派单', did: '派单给%{name}', form: { submit: '确认派单' } },
    reassign: { name: '改派', did: '改派给%{name}' },
    accept: { name: '接单', did: '接单' },
    start: { name: '到场处理', did: '到场处理' },
    hold: {
      name: '挂起',
      did: '挂起',
      form: {
        submit: '确认挂起',
        note: '挂起原因',
        effect: '挂起期间，处理时限照常计算。',
        phrases: ['等待配件', '家中无人', '住户另约时间', '等待外包单位', '天气原因'],
      },
    },
    resume: { name: '继续处理', did: '继续处理' },
    hand_back: {
      name: '退回调度',
      did: '退回调度',
      form: {
        submit: '确认退回',
        note: '退回原因',
        effect: '工单将回到工单池，等待重新派单。',
        phrases: ['不属于我的工种', '手头有紧急工单', '已下班或休假', '需要外包单位处理'],
      },
    },
    complete: {
      name: '完工',
      did: '完工',
      form: {
        submit: '确认完工',
        note: '处理结果',
        photos: '处理后照片',
        phrases: ['现场查看无异常'],
        phrasesByType: {
          customer: ['已上门处理', '已维修，恢复正常', '已更换配件', '住户已确认'],
          security: ['已到场处置', '已劝离', '车辆已挪走', '隐患已排除'],
          landscaping: ['已修剪', '已浇水养护', '已补种', '枯枝已清运'],
          cleaning: ['已清扫干净', '垃圾已清运', '污渍已清除', '已消杀'],
          equipment: ['已修复，运行正常', '已更换配件', '已复位调试', '已疏通'],
          quality: ['已按要求整改', '已复查合格', '已补齐标识', '已现场培训'],
        },
      },
    },
    charge: { name: '收款' },
    record_payment: {
      name: '登记线下收款',
      did: '登记线下收款',
      form: {
        submit: '确认已收款',
        note: '收款方式',
        effect: '请在收到全款后登记，登记后不能撤销。',
        phrases: ['现金', '银行转账', '计入物业费账单'],
      },
    },
    close: { name: '关单', did: '关单' },
    cancel: {
      name: '取消工单',
      did: '取消工单',
      form: {
        submit: '取消工单',
        note: '取消原因',
        effect: '工单取消后不能恢复。',
        phrases: ['重复报单', '报事人已撤回', '问题已自行解决', '信息填错'],
      },
    },
    edit: { name: '修改工单', did: '修改工单', form: { submit: '保存修改' } },
    reprice: {
      name: '改价',
      did: '改价',
      form: {
        submit: '确认改价',
        note: '改价原因',
        current: '当前金额 %{amount}',
        currentlyFree: '当前不收费',
        phrases: ['增加材料费', '增加工时', '与住户协商一致', '金额填错'],
      },
    },
    remind: { name: '催单', did: '催单' },
    comment: {
      name: '备注',
      did: '备注',
      form: {
        submit: '添加备注',
        note: '备注内容',
        phrases: ['已电话联系', '电话无人接听', '正在赶往现场'],
      },
    },
    rework: { name: '返工' },
    release: { name: '退回工单池', did: '退回工单池' },
    payment: { name: '扫码收款', did: '扫码收款 %{amount}' },
    reversal: { did: '银行已退回或撤销 %{amount}' },
  },
  en: {
    create: { name: 'New order', did: 'Raised' },
    dispatch: { name: 'Dispatch', did: 'Dispatched to %{name}', form: { submit: 'Dispatch' } },
    reassign: { name: 'Reassign', did: 'Reassigned to %{name}' },
    accept: { name: 'Accept', did: 'Accepted' },
    start: { name: 'Start', did: 'Started on site' },
    hold: {
      name: 'Hold',
      did: 'Put on hold',
      form: {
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
    },
    resume: { name: 'Resume', did: 'Resumed' },
    hand_back: {
      name: 'Hand back',
      did: 'Handed back',
      form: {
        submit: 'Hand back',
        note: 'Reason for handing back',
        effect: 'The order returns to the pool, to be dispatched again.',
        phrases: ['Not my trade', 'On an urgent job', 'Off duty', 'Needs a contractor'],
      },
    },
    complete: {
      name: 'Complete',
      did: 'Completed',
      form: {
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
    },
    charge: { name: 'Charge' },
    record_payment: {
      name: 'Record outside payment',
      did: 'Outside payment recorded',
      form: {
        submit: 'Record as paid',
        note: 'How it was paid',
        effect: 'Record it once the full amount is in. This cannot be undone.',
        phrases: ['Cash', 'Bank transfer', 'Added to the property bill'],
      },
    },
    close: { name: 'Close order', did: 'Closed' },
    cancel: {
      name: 'Cancel order',
      did: 'Cancelled',
      form: {
        submit: 'Cancel order',
        note: 'Reason for cancelling',
        effect: 'A cancelled order cannot be reopened.',
        phrases: ['Duplicate', 'Customer withdrew it', 'Already resolved', 'Raised by mistake'],
      },
    },
    edit: { name: 'Edit', did: 'Edited', form: { submit: 'Save changes' } },
    reprice: {
      name: 'Change amount',
      did: 'Amount changed',
      form: {
        submit: 'Save amount',
        note: 'Reason for the change',
        current: 'Now %{amount}',
        currentlyFree: 'Now free of charge',
        phrases: ['Extra materials', 'Extra labour', 'Agreed with the resident', 'Typed wrongly'],
      },
    },
    remind: { name: 'Remind', did: 'Reminder' },
    comment: {
      name: 'Comment',
      did: 'Comment',
      form: {
        submit: 'Add comment',
        note: 'Comment',
        phrases: ['Spoke by phone', 'No answer', 'On my way'],
      },
    },
    rework: { name: 'Rework' },
    release: { name: 'Return to the pool', did: 'Returned to the pool' },
    payment: { name: 'QR payment', did: '%{amount} paid by QR code' },
    reversal: { did: 'The bank refunded or reversed %{amount}' },
  },
};

/** One `part` of the words, by action. */
export const actionWords = (locale, part) =>
  Object.fromEntries(
    Object.entries(WORDS[locale])
      .filter(([, words]) => words[part])
      .map(([action, words]) => [action, words[part]]),
  );
