export { motion } from './motion';
export { PALETTES } from './palettes';
export { columnWidth, height, radius, space } from './scales';
export { default as ThemeProvider, useTheme } from './ThemeProvider';
export { scaledLength, textScale } from './typeface';
export { sizeUpTo, typography } from './typography';
export { default as useAppFonts } from './useAppFonts';
export { default as useStyles } from './useStyles';
