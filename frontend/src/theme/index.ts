import { Platform, type TextStyle } from 'react-native';

/** Every surface is opaque, so that nothing shows through and each contrast ratio is known. See LOOK.md. */
export const colors = {
  page: '#07070F',
  card: '#0B0C1C',
  raised: '#14162A',
  bar: '#060C0E',
  outline: '#0B3A31',
  fieldOutline: '#06784B',
  rule: '#1C1D2B',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#FFFFFF',
  secondary: '#A9A9B0',
  faint: '#919199',
  green: '#00FF88',
  amber: '#FFB84A',
  blue: '#5CC8FF',
  red: '#FF5C5C',
  onSolid: '#07070F',
} as const;

export type ColorName = keyof typeof colors;

/** Green is done or money in, amber waiting, blue under way, red failure or money out. */
export type Tone = 'green' | 'amber' | 'blue' | 'red' | 'neutral';

/** The app's motif: coloured text on a faint wash of the same colour, inside an outline of it. */
export const tones: Record<Tone, { ink: ColorName; wash: string; edge: string }> = {
  green: { ink: 'green', wash: '#092826', edge: '#059156' },
  amber: { ink: 'amber', wash: '#2A2120', edge: '#916A33' },
  blue: { ink: 'blue', wash: '#142336', edge: '#377298' },
  red: { ink: 'red', wash: '#2A121F', edge: '#A23A40' },
  neutral: { ink: 'text', wash: colors.card, edge: colors.outline },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 8, row: 12, card: 16, round: 999 } as const;

export const size = { touch: 44, wideScreen: 900, sidebar: 220, listPane: 380, form: 720, dialog: 420 } as const;

export const glow = '0 2px 12px rgba(0, 255, 136, 0.35)';

/** A browser paints with its own sans-serif until the bundled face has arrived. */
const face = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = { regular: face('Inter400'), medium: face('Inter600'), heavy: face('Inter800') } as const;

export const type = {
  title: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  display: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  innerTitle: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  amount: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24, letterSpacing: -0.3, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  figure: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  rowTitle: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  button: { fontFamily: fonts.heavy, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  section: { fontFamily: fonts.heavy, fontSize: 13, lineHeight: 18, letterSpacing: 0.5, textTransform: 'uppercase' },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  /** 16 points, below which a phone's browser zooms in on a focused field. */
  field: { fontFamily: fonts.medium, fontSize: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;
