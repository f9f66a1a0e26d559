import { create } from 'zustand';

const useNotice = create(() => ({ notice: null }));

/** Has the app show a toast, `{ tone, title, body?, link? }`. A tap opens `link`, `{ screen, params }`. */
export const announce = (notice) => useNotice.setState({ notice });

export const onNotice = (handler) => useNotice.subscribe(({ notice }) => handler(notice));
