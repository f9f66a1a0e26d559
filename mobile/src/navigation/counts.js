/** The badge on the To-do tab. */
export const useTodoCount = () => 0;

/** The number before the title of the browser's tab. */
export const useTitleCount = () => 0;
