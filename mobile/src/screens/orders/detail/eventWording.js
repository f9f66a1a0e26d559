import { arrivedLate, formatYuan, wordRelease } from '@lanetend/rules';

import { getI18n } from '../../../i18n';

const FREEING = ['hand_back', 'release'];

function nameOf({ action, payment }, wasHeld) {
  if (payment?.isReversed) return 'reversal';
  return action === 'dispatch' && wasHeld ? 'reassign' : action;
}

/** Gives each event the `name` by which people know it, which is mostly its action. */
export function nameEvents(events) {
  let held = false;
  return events.map((event) => {
    const name = nameOf(event, held);
    held = event.action === 'dispatch' || (held && !FREEING.includes(event.action));
    return { ...event, name };
  });
}

export const wordHeadline = ({ name, assigneeName, payment }) =>
  getI18n().t(`order.did.${name}`, {
    name: assigneeName,
    amount: payment && formatYuan(payment.amountCents),
  });

/** Who did it and when, and when the office got it if that was much later. */
export function wordByline(event) {
  const { t, formatInstant } = getI18n();
  const arrival =
    !event.syncState &&
    arrivedLate(event) &&
    t('order.timeline.arrived', { time: formatInstant(event.receivedAt) });
  return [event.actorName, formatInstant(event.at), arrival].filter(Boolean).join(' · ');
}

/** Why the event came about, where nobody chose it. */
export function wordCause({ attemptedAction, reason, assigneeName }) {
  const { t, locale } = getI18n();
  if (reason) return wordRelease(reason, assigneeName, locale);
  if (!attemptedAction) return null;
  return t('order.timeline.attempted', { action: t(`vocabulary.action.${attemptedAction}`) });
}

/** One side of a change to a field. */
export function wordValue(field, value) {
  const { t, formatInstant } = getI18n();
  if (value == null) return t('order.timeline.none');
  switch (field) {
    case 'type':
      return t(`vocabulary.orderType.${value}`);
    case 'priority':
      return t(`vocabulary.priority.${value}`);
    case 'dueAt':
      return formatInstant(value);
    case 'isPaid':
      return t(value ? 'order.timeline.yes' : 'order.timeline.no');
    case 'amountCents':
      return formatYuan(value);
    default:
      return value;
  }
}
