/** The filters that are on or off, with the keys of their names. */
export const FLAG_LABELS = {
  overdue: 'vocabulary.overdue',
  onHold: 'vocabulary.onHold',
  raisedByMe: 'pool.filter.raisedByMe',
};

export const FLAGS = Object.keys(FLAG_LABELS);

export const flagsOn = (view) => FLAGS.filter((flag) => view[flag]);
