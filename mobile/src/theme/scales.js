export const space = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32, huge: 48 };

export const radius = { inner: 8, control: 12, card: 16, panel: 24, round: 999 };

/** Minimum heights. Nothing that holds text has a fixed one. */
export const height = { touch: 44, field: 48, large: 52 };

/** How wide a centred column may grow. */
export const columnWidth = { narrow: 460, dialog: 480, page: 720, full: '100%' };
