export default {
  zh: {
    title: '消息',
    new: '新消息',
    many: '你有 %{count} 条新消息',
    none: '暂无消息',
    noneLine: '派单、催单、超时等与你有关的消息会显示在这里，保留 30 天。',
  },
  en: {
    title: 'Messages',
    new: 'New',
    many: '%{count} new messages',
    none: 'No messages',
    noneLine: 'Assignments, reminders and missed deadlines that concern you stay here for 30 days.',
  },
};
