export const countCharacters = (text) => [...text].length;

export const cutText = (text, limit) => [...text].slice(0, limit).join('').trim();

/** The form in which text is compared: one letter case, one character width, no outer spaces. */
export const foldText = (text) => text.normalize('NFKC').toLowerCase().trim();
