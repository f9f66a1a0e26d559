import { ORDER_WORDS } from '@lanetend/rules';

import { getI18n } from '../i18n';

/** An action in a few words: an event's, or a queued one's. */
function wordDeed({ action, assigneeName }) {
  const { t } = getI18n();
  return action === 'dispatch'
    ? t('drafts.item.dispatch', { name: assigneeName })
    : t(`vocabulary.action.${action}`);
}

/** What an outbox item does. */
export function wordItem({ kind, input, subject }) {
  const { t } = getI18n();
  if (kind === 'finish') return t('drafts.item.finish');
  if (kind !== 'result') return wordDeed({ ...subject, action: input.action ?? 'create' });
  const outcome = t(`vocabulary.outcome.${input.outcome}`);
  return t('drafts.item.result', { name: subject.itemName, outcome });
}

/** Who changed what, for an event that caused a conflict. */
export function wordUnseenEvent(event) {
  const { t, formatInstant, formatList } = getI18n();
  const fields = Object.keys(event.changes ?? {}).map((name) => t(`vocabulary.orderField.${name}`));
  return t('drafts.conflict.change', {
    time: formatInstant(event.at),
    actor: event.actorName ?? t('drafts.conflict.system'),
    deed: [wordDeed(event), formatList(fields)].filter(Boolean).join(' · '),
  });
}

/** Prefixes `message` with the label of the order field that `path` names, if it names one. */
function formatFieldError([path, message]) {
  const { t, locale } = getI18n();
  const labels = ORDER_WORDS[locale].orderField;
  const name = path.split('.').find((segment) => Object.hasOwn(labels, segment));
  return name ? t('drafts.fieldError', { field: labels[name], message }) : message;
}

/** Why an item is in error. */
export function wordItemFailure(failure) {
  const { t, describeFailure } = getI18n();
  if (failure.kind === 'foreign') {
    return t(`failures.${failure.status === 413 ? 'too_large' : 'stopped'}_on_the_way`, failure);
  }
  const { message, fields } = describeFailure(failure);
  return [message, ...new Set(Object.entries(fields).map(formatFieldError))].join('\n');
}
