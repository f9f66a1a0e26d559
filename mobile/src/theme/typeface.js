import { PixelRatio } from 'react-native';

/**
 * Each weight is a family of its own and no `fontWeight` is set: given one, Android falls back to
 * the system font, which some phones measure too narrow, dropping the last characters.
 */
export const typeface = (fontFamily) => ({ fontFamily });

/** The phone applies its own text size. */
export const textLength = (points) => points;

export const textScale = () => PixelRatio.getFontScale();

/** A `textLength` for a box, which the phone does not scale as it does text. */
export const scaledLength = (length) => length * textScale();
