export type { ColorName, Tone } from './colors';
export { buildNavigationTheme, buildPaperTheme } from './libraryThemes';
export { radius } from './radius';
export { spacing, TOUCH_TARGET_SIZE } from './spacing';
export { createThemedStyles, lightTheme, useTheme } from './theme';
export { fontAssets, typography, type TextVariant } from './typography';
