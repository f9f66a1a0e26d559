/**
 * Detaching means `display: none` here. A list would then measure its rows as having no height,
 * draw all of them and lose its place.
 */
export const HIDDEN_SCREENS = { detach: false, style: { visibility: 'hidden' } };
