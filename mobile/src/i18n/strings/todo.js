export default {
  zh: {
    group: {
      mine: '待我处理',
      toDispatch: '待派单',
      unpaid: '待收款',
      toClose: '待关单',
      contracts: '合同审批',
      inspections: '巡检任务',
    },
    card: {
      mine: '待我处理',
      toDispatch: '待派单',
      unpaid: '待收款',
      toClose: '待关单',
      contracts: '合同审批',
      inspections: '巡检任务',
    },
    elsewhere: '其他项目还有 %{count} 项待办',
    nothing: '暂无待办',
    nothingLine: '需要你处理的事会显示在这里。',
  },
  en: {
    group: {
      mine: 'Assigned to me',
      toDispatch: 'Waiting for dispatch',
      unpaid: 'Unpaid',
      toClose: 'Ready to close',
      contracts: 'Contracts',
      inspections: 'Inspections',
    },
    card: {
      mine: 'My orders',
      toDispatch: 'To dispatch',
      unpaid: 'Unpaid',
      toClose: 'To close',
      contracts: 'Contracts',
      inspections: 'Inspections',
    },
    elsewhere: '%{count} more in other properties',
    nothing: 'Nothing to do',
    nothingLine: 'Work that needs you will appear here.',
  },
};
