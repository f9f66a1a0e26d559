const PLAIN = { icon: 'circle-medium', tone: 'neutral' };

const LOOKS = {
  create: { icon: 'plus' },
  dispatch: { icon: 'account-arrow-right-outline', tone: 'info' },
  reassign: { icon: 'swap-horizontal', tone: 'info' },
  accept: { icon: 'check', tone: 'active' },
  start: { icon: 'map-marker-check-outline', tone: 'active' },
  hold: { icon: 'pause', tone: 'warning' },
  resume: { icon: 'play-outline', tone: 'active' },
  hand_back: { icon: 'undo-variant', tone: 'warning' },
  release: { icon: 'account-remove-outline', tone: 'warning' },
  complete: { icon: 'check-all', tone: 'success' },
  charge: { icon: 'qrcode' },
  payment: { icon: 'qrcode', tone: 'success' },
  reversal: { icon: 'cash-refund' },
  record_payment: { icon: 'cash-check', tone: 'success' },
  close: { icon: 'archive-check-outline' },
  cancel: { icon: 'close-circle-outline', tone: 'danger' },
  edit: { icon: 'pencil-outline' },
  reprice: { icon: 'currency-cny' },
  remind: { icon: 'bell-ring-outline' },
  comment: { icon: 'comment-text-outline' },
  rework: { icon: 'backup-restore' },
};

/** An action's `icon` and `tone`, on its button and in the timeline. */
export const lookOf = (name) => ({ ...PLAIN, ...LOOKS[name] });

export const isDestructive = (name) => lookOf(name).tone === 'danger';
