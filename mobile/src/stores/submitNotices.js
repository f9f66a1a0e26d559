import { getI18n } from '../i18n';
import { setbacksOf } from '../utils/setbacks';
import { wordItemFailure, wordUnseenEvent } from './draftWording';

const TONES = { failed: 'danger', conflict: 'warning', waiting: 'warning', synced: 'success' };
const DRAFTS = { screen: 'Drafts' };

export function savedNotice() {
  const { t } = getI18n();
  return {
    tone: 'warning',
    title: t('drafts.notice.saved'),
    body: t('drafts.notice.savedBody'),
  };
}

/** How many drafts of a run had each outcome, and what stopped it if anything did. */
export function runNotice({ outcomes, stoppedBy }) {
  const { t, describeFailure } = getI18n();
  const all = [...outcomes.values()];
  const met = Object.keys(TONES).filter((outcome) => all.includes(outcome));
  const counts = met.map((outcome) =>
    t(`drafts.notice.${outcome}`, { count: all.filter((other) => other === outcome).length }),
  );
  return {
    tone: TONES[met[0]],
    title: counts.reverse().join(t('drafts.notice.separator')),
    body: stoppedBy ? describeFailure(stoppedBy).message : undefined,
    link: met[0] === 'synced' ? undefined : DRAFTS,
  };
}

/** The same for what was just saved. A single draft is told about in its own terms. */
export function sentAtOnceNotice(result, outbox) {
  if (result.outcomes.size !== 1) return result.outcomes.size > 0 ? runNotice(result) : null;

  const { t } = getI18n();
  const [[draftId, outcome]] = result.outcomes;
  const tone = TONES[outcome];
  if (outcome === 'synced') return { tone, title: t('vocabulary.syncState.synced') };
  if (outcome === 'waiting') return savedNotice();

  const { failure, unseenEvent } = setbacksOf(outbox.itemsOf(draftId));
  return {
    tone,
    title: t(failure ? 'vocabulary.syncState.error' : 'drafts.conflict.title'),
    body: failure ? wordItemFailure(failure) : unseenEvent && wordUnseenEvent(unseenEvent),
    link: DRAFTS,
  };
}
