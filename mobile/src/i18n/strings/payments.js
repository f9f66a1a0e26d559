export default {
  zh: {
    title: '扫码收款',
    opening: '正在向银行申请收款码',
    codeFor: '%{amount} 的收款码',
    scan: '请住户扫码付款',
    timeLeft: '有效期剩余 %{time}',
    outOfTouch: '暂时查不到付款结果，正在重试。收款码仍可使用。',
    regenerate: '重新生成',
    backToOrder: '返回工单',
    outcome: {
      paid: '已收款 %{amount}',
      review: '收款待核实',
      failed: '付款失败',
      expired: '收款码已过期',
      noCode: '收款码没有生成',
      noBank: '暂不能扫码收款',
      nothingOwed: '现在无需收款',
    },
    advice: {
      paid: '款项已记入工单。',
      review: '银行的记录与工单的应收不符，已通知项目经理。核实前请不要让住户再次付款。',
      failed: '银行告知这笔付款没有成功。请重新生成收款码，让住户再试一次。',
      expired: '如果住户已经付款，工单会自动更新；否则请重新生成。',
      nothingOwed: '这张工单没有待收的款项。',
    },
  },
  en: {
    title: 'QR payment',
    opening: 'Asking the bank for a code',
    codeFor: 'QR code for %{amount}',
    scan: 'Ask the resident to scan and pay',
    timeLeft: 'Expires in %{time}',
    outOfTouch: 'The result cannot be checked just now. Trying again. The code still works.',
    regenerate: 'Regenerate',
    backToOrder: 'Back to the order',
    outcome: {
      paid: 'Paid %{amount}',
      review: 'This payment needs review',
      failed: 'The payment failed',
      expired: 'This code has expired',
      noCode: 'No code could be made',
      noBank: 'No bank is set up',
      nothingOwed: 'Nothing to charge',
    },
    advice: {
      paid: 'The payment is recorded on the order.',
      review:
        'The bank’s record does not match the order’s charge, and the managers have been told. Do not ask the resident to pay again yet.',
      failed:
        'The bank says it did not go through. Regenerate the code and ask the resident to try again.',
      expired:
        'If the resident has paid, the order will update by itself. If not, regenerate the code.',
      nothingOwed: 'No money is owed on this order now.',
    },
  },
};
