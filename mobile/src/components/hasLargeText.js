import { textScale } from '../theme';

const LARGE_FROM = 1.5;

/** Words then need a phone's whole width, and what stands beside them must make way. */
export const hasLargeText = () => textScale() >= LARGE_FROM;
