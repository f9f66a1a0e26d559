import { actionWords } from './orderActions';

export default {
  zh: {
    title: '工单详情',
    unnumbered: '新工单',
    moreSteps: '更多操作',
    phrases: '常用语',
    phraseSeparator: '；',
    form: actionWords('zh', 'form'),
    did: actionWords('zh', 'did'),
    notFound: { title: '找不到这张工单', message: '工单不存在，或不在你负责的项目内。' },
    closedForm: {
      sent: '这条记录已不能直接修改',
      notAllowed: '现在不能进行此操作',
      message: '请到工单里查看最新进展。',
      open: '查看工单',
    },
    blocked: {
      offline: '收款需要联网，请到有信号的地方再操作。',
      unsent: '请先提交这张工单的未提交记录，再收款。',
    },
    meanwhile: {
      catchUp: '知道了，继续',
      keptAsComment: '此操作已不能生效。仍可提交，文字和照片会作为备注保留。',
    },
    new: {
      submit: '提交工单',
      saveOnPhone: '保存到本机',
      correct: '修改草稿',
      reworkOf: '将按 %{number} 的内容新建一张工单，不带原来的费用。',
      recentLocations: '最近的位置',
      openHere: '这个位置已有 %{count} 张工单未关单',
    },
    fields: {
      locationExample: '如：3栋电梯厅',
      descriptionExample: '出了什么问题，需要怎么处理',
      deadlineWithin: '不填则为提交后 %{hours} 小时内。',
      deadlineOtherwise: '不填则为 %{time}。',
      deadlinePassed: '这个时间已过，工单会立即超时。',
      paidHint: '完工后向报事人收款',
    },
    charge: { none: '完工后收款', unpaid: '收款后才能关单', paid: '已收款', waived: '无需收款' },
    review: {
      title: '收款待核实',
      message:
        '%{time} 银行到账 %{received}，工单应收 %{charge}。可能是重复付款或按旧金额付款，请项目经理核实。',
      reversed:
        '%{time} 银行告知 %{received} 已退回或撤销，工单应收 %{charge}。请项目经理核实是否需要重新收款。',
    },
    photos: { before: '处理前', after: '处理后' },
    links: { source: '返工的原工单', rework: '已建返工工单', equipment: '相关设备及资料' },
    timeline: {
      title: '处理记录',
      earlier: '查看更早的 %{count} 条',
      arrived: '%{time} 提交',
      attempted: '“%{action}”因工单已被他人修改而没有生效，填写的内容保留如下。',
      changedFrom: '%{field}：%{from}\u00a0→ ',
      none: '无',
      yes: '是',
      no: '否',
    },
  },
  en: {
    title: 'Order',
    unnumbered: 'New order',
    moreSteps: 'More actions',
    phrases: 'Common phrases',
    phraseSeparator: '; ',
    form: actionWords('en', 'form'),
    did: actionWords('en', 'did'),
    notFound: {
      title: 'This order cannot be found',
      message: 'It does not exist, or is outside your properties.',
    },
    closedForm: {
      sent: 'This can no longer be corrected',
      notAllowed: 'This cannot be done now',
      message: 'Open the order to see where it stands.',
      open: 'Open the order',
    },
    blocked: {
      offline: 'Taking payment needs a connection. Try where there is a signal.',
      unsent: 'Submit this order’s saved work before taking payment.',
    },
    meanwhile: {
      catchUp: 'Got it, go on',
      keptAsComment:
        'This can no longer take effect. If you submit, your text and photos are kept as a comment.',
    },
    new: {
      submit: 'Submit order',
      saveOnPhone: 'Save on this phone',
      correct: 'Correct draft',
      reworkOf: 'This raises a new order from %{number}, without its charge.',
      recentLocations: 'Recent locations',
      openHere: {
        one: '%{count} order is already open here',
        other: '%{count} orders are already open here',
      },
    },
    fields: {
      locationExample: 'Building, floor or room',
      descriptionExample: 'What is wrong, and what is needed',
      deadlineWithin: 'If empty, %{hours} hours after it is submitted.',
      deadlineOtherwise: 'If empty, %{time}.',
      deadlinePassed: 'This time has passed, so the order will be overdue at once.',
      paidHint: 'The customer pays on completion',
    },
    charge: {
      none: 'Due on completion',
      unpaid: 'Due before closing',
      paid: 'Paid',
      waived: 'Nothing to pay',
    },
    review: {
      title: 'A payment needs review',
      message:
        'The bank received %{received} on %{time}, and the order’s charge is %{charge}. A manager should check whether it was paid twice or at an old amount.',
      reversed:
        'On %{time} the bank reported %{received} as refunded or reversed, and the order’s charge is %{charge}. A manager should check whether it is still owed.',
    },
    photos: { before: 'Before', after: 'After' },
    links: {
      source: 'Original order',
      rework: 'Rework order',
      equipment: 'Equipment and its documents',
    },
    timeline: {
      title: 'Timeline',
      earlier: 'Show %{count} earlier',
      arrived: 'submitted %{time}',
      attempted:
        '“%{action}” was not applied, as someone else had changed the order. What was entered is kept here.',
      changedFrom: '%{field}: %{from}\u00a0→ ',
      none: 'None',
      yes: 'Yes',
      no: 'No',
    },
  },
};
