import { takesInput } from '@lanetend/rules';

import { canRaiseAnew, raiseAnew } from '../offline/raiseAnew';
import { currentWorkspace } from './sessionStore';
import { sendAtOnce } from './submitStore';
import { useWork } from './workStore';

export { holdsUpChain, isUnsent, photoIdsOf } from '../offline/outboxItem';

/** The draft of an order or a task, if it has one. */
export const useDraft = (id) => useWork(({ drafts }) => drafts.find((draft) => draft.id === id));

/** A draft whose only items are conflicts has nothing left to send. */
export const awaitsSubmission = (draft) => draft.syncState !== 'conflict';

/** The outbox item with this id: `{ kind, orderId, input, failure, … }`. */
export const draftItem = (itemId) => currentWorkspace().outbox.get(itemId);

/** The order as it stands before a queued action, which is what correcting that action starts from. */
export const orderBefore = (item) => currentWorkspace().repairs.orderBefore(item);

const isCorrectableAction = (item) =>
  item.kind === 'action' && takesInput(item.input.action) && Boolean(orderBefore(item));

export const canCorrect = (item) =>
  !item.sent && (item.kind === 'order' || isCorrectableAction(item));

export const mayApplyAgain = (draft) => currentWorkspace()?.repairs.canApplyAgain(draft.id);

export const mayRaiseAnew = (draft) => canRaiseAnew(currentWorkspace(), draft);

async function repairAndSend(repair) {
  sendAtOnce(await repair(currentWorkspace()));
}

/** Saves new `orderInput` values for an order that was raised on this phone. */
export const correctOrder = (orderId, values) =>
  repairAndSend(({ repairs }) => repairs.correctOrder(orderId, values));

/** Saves a new `note`, `photoIds`, `assigneeId` or `changes` for a queued action. */
export const correctAction = (itemId, values) =>
  repairAndSend(({ repairs }) => repairs.correctAction(itemId, values));

export const applyAgain = (draft) => repairAndSend(({ repairs }) => repairs.applyAgain(draft.id));

export const raiseDraftAnew = (draft) => repairAndSend((workspace) => raiseAnew(workspace, draft));

export const discardItems = (items) =>
  currentWorkspace().repairs.discard(items.map(({ id }) => id));
