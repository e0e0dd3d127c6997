import type { TextStyle } from 'react-native';

export const gutter = 16;
export const wideGutter = 24;
export const touchTarget = 44;
export const corner = { badge: 6, field: 12, card: 16, sheet: 20, pill: 999 } as const;

/** Text follows the device's setting up to this multiple. */
export const largestTextScale = 2;
/** Titles and figures start large, and stop at this size. */
export const largestFontSize = 36;
/** What can't wrap grows less: icons, drawings and the tabs' names. */
export const modestTextScale = 1.4;

// Window widths at the usual text size. With text twice as large, a window counts as half as wide.
/** Under this window width, rows wrap. Only large text leads there. */
export const crampedBelow = 290;
/** From this one on, lists are tables and cards sit side by side. */
export const tabletFrom = 744;
/** From this one on, the app has a sidebar and dialogs. */
export const wideFrom = 1000;
/** And from this one on, room for a table's lesser columns or a second column of cards. */
export const roomyFrom = 1280;
export const sidebarWidth = 240;
export const topBarHeight = 60;

export const typeface = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  figure: {
    fontFamily: typeface.bold,
    fontSize: 24,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: typeface.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: typeface.semibold, fontSize: 14, lineHeight: 20 },
  medium: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: typeface.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
