export interface Palette {
  background: string;
  surface: string;
  /** Rules, solid buttons and chosen chips. */
  ink: string;
  onInk: string;
  onInkMuted: string;
  text: string;
  muted: string;
  border: string;
  hairline: string;
  tint: string;
  /** Only for errors and live alarms. */
  danger: string;
  onDanger: string;
  dangerTint: string;
  scrim: string;
}

export interface Theme {
  dark: boolean;
  colors: Palette;
}

export const lightTheme: Theme = {
  dark: false,
  colors: {
    background: '#FFFFFF',
    surface: '#F5F5F5',
    ink: '#000000',
    onInk: '#FFFFFF',
    onInkMuted: '#BDBDBD',
    text: '#111111',
    muted: '#666666',
    border: '#D0D0D0',
    hairline: '#E8E8E8',
    tint: '#E8E8E8',
    danger: '#A32D2D',
    onDanger: '#FFFFFF',
    dangerTint: '#F6EAEA',
    scrim: 'rgba(0, 0, 0, 0.55)',
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    background: '#000000',
    surface: '#161616',
    ink: '#F2F2F2',
    onInk: '#000000',
    onInkMuted: '#4D4D4D',
    text: '#EEEEEE',
    muted: '#A3A3A3',
    border: '#5C5C5C',
    hairline: '#262626',
    tint: '#262626',
    danger: '#FF8A80',
    onDanger: '#000000',
    dangerTint: '#2B1413',
    scrim: 'rgba(0, 0, 0, 0.75)',
  },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { input: 8, button: 10, card: 12, dialog: 14, pill: 999 } as const;

export const size = {
  target: 48,
  largeTarget: 56,
  header: 56,
  tabBar: 60,
  cardPadding: 14,
  photo: 80,
  dialog: 420,
  column: 680,
  wideColumn: 1120,
  desk: 1000,
  sideTabs: 200,
} as const;

// Phones fall back to a system face for scripts that Poppins lacks; a browser has to be told to.
const web = process.env.EXPO_OS === 'web';
const fallback = web ? ', System' : '';

export const fonts = {
  regular: `Poppins_400Regular${fallback}`,
  semibold: `Poppins_600SemiBold${fallback}`,
  bold: `Poppins_700Bold${fallback}`,
} as const;

// It also needs that face's weight, without thickening Poppins a second time.
const heavy = web ? ({ fontWeight: '600', fontSynthesis: 'none' } as const) : null;
const semibold = { fontFamily: fonts.semibold, ...heavy };
const bold = { fontFamily: fonts.bold, ...heavy };

export const typeScale = {
  timer: { ...bold, fontSize: 44, lineHeight: 56 },
  display: { ...bold, fontSize: 28, lineHeight: 38 },
  title: { ...bold, fontSize: 20, lineHeight: 28 },
  header: { ...bold, fontSize: 18, lineHeight: 26 },
  heading: { ...semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { ...semibold, fontSize: 15, lineHeight: 22 },
  label: { ...semibold, fontSize: 13, lineHeight: 19 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { ...semibold, fontSize: 12, lineHeight: 18 },
  overline: {
    ...semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tab: { ...semibold, fontSize: 11, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typeScale;
