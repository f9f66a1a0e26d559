import { countCharacters, cutText, formatYuan, phrase } from '@lanetend/rules';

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

/** A message is a pointer that must fit a toast. Its order has the whole text. */
const EXCERPT = 60;

const excerpt = (text) => (countCharacters(text) > EXCERPT ? `${cutText(text, EXCERPT)}…` : text);

const bodyOf = (...parts) => parts.map(excerpt).join(' · ');

/** What is stored to tell one user of an order's `event`, or of an occasion that has none. */
export function orderMessage(userId, occasion, order, event) {
  const tookItAway = occasion === 'dispatch' && userId !== order.assigneeId;
  return {
    userId,
    propertyId: order.propertyId,
    orderId: order.id,
    kind: tookItAway ? 'reassign' : occasion,
    facts: {
      number: order.number,
      urgent: order.priority === 'urgent',
      actor: event?.actorName,
      assignee: event?.assigneeName,
      body: bodyOf(order.location, event?.note ?? order.description),
    },
  };
}

export const contractMessage = (contract) => ({
  userId: contract.approverId,
  propertyId: contract.propertyId,
  contractId: contract.id,
  kind: 'contract',
  facts: { body: bodyOf(contract.title, contract.counterparty, formatYuan(contract.amountCents)) },
});

/** A stored message as the API gives it. */
export function wordMessage(stored, locale) {
  const { id, kind, facts, propertyId, orderId, contractId, at, read = false } = stored;
  return {
    id,
    kind,
    title: (facts.urgent ? URGENT[locale] : '') + phrase(TITLES[kind], locale, facts),
    body: facts.body,
    propertyId,
    orderId,
    contractId,
    at,
    read,
  };
}
