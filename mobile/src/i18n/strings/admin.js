export default {
  zh: {
    firstSteps: {
      title: '下一步：添加员工',
      line: '有了一线员工才能派单。可以逐个添加，也可以用表格批量导入。',
      action: '添加员工',
    },
  },
  en: {
    firstSteps: {
      title: 'Next, add your staff',
      line: 'Orders need people to do them. Add them one by one, or import a spreadsheet.',
      action: 'Add staff',
    },
  },
};
