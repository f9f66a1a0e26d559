/** Native scrollbars overlay the content, so a list's scroll view needs no extra props. */
export const LIST_SCROLL_VIEW_PROPS = {};
