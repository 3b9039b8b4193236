import { Platform, type TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  tag: 8,
  control: 12,
  listCard: 14,
  card: 20,
  sheet: 24,
  tabBar: 25,
  round: 999,
} as const;

export const SIZE = {
  touchTarget: 48,
  roundButton: 40,
  tagIcon: 14,
  smallIcon: 18,
  icon: 22,
  largeIcon: 30,
  iconCircle: 68,
  emblem: 104,
  qrCode: 168,
  thumbnail: 56,
  progressBar: 6,
  statusLine: 28,
  headerOverlap: 24,
  tabBar: 65,
  listPane: 384,
  formWidth: 440,
  sheetWidth: 560,
  contentWidth: 760,
  narrowBreakpoint: 360,
  splitBreakpoint: 768,
  /** Below this height, measured in unscaled text, fixed parts of a screen give way to content. */
  compactHeight: 600,
} as const;

/** Bars of fixed height cap their text, as the platforms' own bars do. */
export const MAX_TEXT_SCALE = { content: 2.5, control: 1.6, bar: 1.2 } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  brand: 'PlayfairDisplay_700Bold',
  monospace: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
} as const;

export const TYPOGRAPHY = {
  brand: { fontFamily: FONT_FAMILY.brand, fontSize: 36, lineHeight: 46 },
  screenTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 21 },
  input: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  monospace: { fontFamily: FONT_FAMILY.monospace, fontSize: 13, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export type ToneName = 'neutral' | 'green' | 'teal' | 'blue' | 'violet' | 'amber' | 'red';

export interface Tone {
  background: string;
  border: string;
  foreground: string;
}

const LIGHT_COLORS = {
  background: '#F4F7F5',
  card: '#FFFFFF',
  field: '#F1F4F2',
  border: '#E5E7EB',
  controlBorder: '#87928B',
  text: '#17211B',
  secondaryText: '#56615A',
  accent: '#24663A',
  band: '#DCF1E1',
  onHeader: '#FFFFFF',
  headerButton: 'rgba(0, 0, 0, 0.2)',
  liveIndicator: '#A7F3B9',
  switchThumb: '#FFFFFF',
  frost: 'rgba(255, 255, 255, 0.86)',
  backdrop: 'rgba(12, 18, 15, 0.5)',
  skeleton: '#E3E8E5',
  viewerBackground: '#000000',
  onViewer: '#FFFFFF',
  barcodeInk: '#000000',
  barcodePaper: '#FFFFFF',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof LIGHT_COLORS;
  headerGradient: readonly [string, string];
  staleHeaderGradient: readonly [string, string];
  /** Tinted, for tags and notices. */
  tones: Record<ToneName, Tone>;
  /** Filled, for main buttons and for what must not be missed. */
  solidTones: Record<'green' | 'amber' | 'red', Tone>;
  shadows: { card: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  headerGradient: ['#2A6E3F', '#2C7F33'],
  staleHeaderGradient: ['#3E4742', '#59635D'],
  tones: {
    neutral: { background: '#F1F4F2', border: '#E0E5E2', foreground: '#454F49' },
    green: { background: '#EAF8EE', border: '#C9EBD3', foreground: '#1D6335' },
    teal: { background: '#E4F7F5', border: '#BDE8E3', foreground: '#0C625C' },
    blue: { background: '#EAF2FF', border: '#CDDFFC', foreground: '#1C4FB4' },
    violet: { background: '#F3EEFF', border: '#DFD3FB', foreground: '#5F35B5' },
    amber: { background: '#FFF5DB', border: '#F4DA96', foreground: '#7A4A00' },
    red: { background: '#FEECEC', border: '#F8C6C6', foreground: '#B01818' },
  },
  solidTones: {
    green: { background: '#2A6E3F', border: '#2A6E3F', foreground: '#FFFFFF' },
    amber: { background: '#FBC437', border: '#FBC437', foreground: '#332100' },
    red: { background: '#C21E1E', border: '#C21E1E', foreground: '#FFFFFF' },
  },
  shadows: {
    card: '0 2px 10px rgba(23, 33, 27, 0.07)',
    floating: '0 8px 28px rgba(23, 33, 27, 0.18)',
  },
};

export const NIGHT_THEME: Theme = {
  scheme: 'dark',
  colors: {
    ...LIGHT_COLORS,
    background: '#0C120F',
    card: '#171F1B',
    field: '#222C27',
    border: '#2B3630',
    controlBorder: '#6D7B73',
    text: '#EBF1ED',
    secondaryText: '#A3B0A8',
    accent: '#74D494',
    band: '#12301D',
    headerButton: 'rgba(255, 255, 255, 0.12)',
    frost: 'rgba(28, 37, 32, 0.88)',
    backdrop: 'rgba(0, 0, 0, 0.66)',
    skeleton: '#26312B',
  },
  headerGradient: ['#14381F', '#1C5224'],
  staleHeaderGradient: ['#232926', '#353D39'],
  tones: {
    neutral: { background: '#232D28', border: '#333F39', foreground: '#C3CDC7' },
    green: { background: '#15321F', border: '#245234', foreground: '#8FE0A9' },
    teal: { background: '#0F302E', border: '#1B504C', foreground: '#7CDDD3' },
    blue: { background: '#162845', border: '#27436F', foreground: '#A3C4FF' },
    violet: { background: '#2A2046', border: '#443570', foreground: '#CBB8FF' },
    amber: { background: '#372A0A', border: '#5F4813', foreground: '#FBCF68' },
    red: { background: '#3F1717', border: '#6E2727', foreground: '#FFA9A9' },
  },
  solidTones: {
    green: { background: '#2B7C46', border: '#2B7C46', foreground: '#FFFFFF' },
    amber: { background: '#E5B02E', border: '#E5B02E', foreground: '#291A00' },
    red: { background: '#BE2626', border: '#BE2626', foreground: '#FFFFFF' },
  },
  shadows: { card: '0 2px 10px rgba(0, 0, 0, 0.35)', floating: '0 8px 28px rgba(0, 0, 0, 0.6)' },
};
