// A browser's modal takes neither focus nor Escape until its animation has ended.
export const motion = { panel: 'none', useNativeDriver: false };
