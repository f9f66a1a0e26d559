/** A phone takes a covered screen out of the native view tree, which keeps its layout. */
export const HIDDEN_SCREENS = { detach: true, style: null };
