export const motion = { panel: 'fade', useNativeDriver: true };
