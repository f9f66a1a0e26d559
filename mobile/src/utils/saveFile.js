/** Spreadsheets are desk work, so only the browser saves files. Offer nothing where this is null. */
export const saveFile = null;
