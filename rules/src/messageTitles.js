import { phrase } from './Refusal.js';

const title = (en, zh) => ({ en, zh });

const TITLES = {
  create: title('New order {number}', '新工单 {number} 待派单'),
  dispatch: title('{actor} assigned {number} to you', '{actor}把工单 {number} 派给了你'),
  reassign: title('{number} was reassigned to {assignee}', '工单 {number} 已改派给{assignee}'),
  hold: title('{actor} put {number} on hold', '{actor}挂起了工单 {number}'),
  hand_back: title('{actor} handed back {number}', '{actor}把工单 {number} 退回了调度'),
  release: title(
    '{number} is back in the pool: {assignee} can no longer take it',
    '{assignee}已无法处理，工单 {number} 退回工单池',
  ),
  complete: title('{actor} completed {number}', '工单 {number} 已由{actor}完工'),
  cancel: title('{actor} cancelled {number}', '{actor}取消了工单 {number}'),
  edit: title('{actor} edited {number}', '{actor}修改了工单 {number}'),
  remind: title('{actor} sent a reminder about {number}', '{actor}催单：{number}'),
  comment: title('{actor} commented on {number}', '{actor}给工单 {number} 添加了备注'),
  overdue: title('{number} is overdue', '工单 {number} 已超时'),
  payment: title('A payment for {number} needs review', '工单 {number} 有一笔收款待核实'),
  contract: title('A contract awaits your approval', '有一份合同待你审批'),
};

const URGENT = title('Urgent: ', '【紧急】');

export const MESSAGE_KINDS = Object.keys(TITLES);

export const messageTitle = ({ kind, facts }, locale) =>
  (facts.urgent ? URGENT[locale] : '') + phrase(TITLES[kind], locale, facts);
