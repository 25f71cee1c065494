const light = {
  ground: '#E9EDEF',
  panel: '#FFFFFF',
  steel: '#232F36',
  steelLine: '#46565F',
  onSteel: '#FFFFFF',
  onSteelMuted: '#CBD5DA',
  ink: '#1A1A17',
  muted: '#3E4A51',
  seam: '#C3CCD1',
  edge: '#66747C',
  pressed: '#DCE3E6',
  green: '#14532D',
  greenWash: '#E3F4E8',
  onGreen: '#FFFFFF',
  amber: '#713F12',
  amberWash: '#FEF3C7',
  red: '#991B1B',
  redWash: '#FEF0F0',
  grain: '#E3A716',
  scrim: 'rgba(8, 11, 13, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#101518',
  panel: '#1B2327',
  steel: '#080B0D',
  steelLine: '#364249',
  onSteel: '#F1F4F5',
  onSteelMuted: '#B9C4CA',
  ink: '#F1F4F5',
  muted: '#B9C4CA',
  seam: '#364249',
  edge: '#8795A0',
  pressed: '#283338',
  green: '#8FDCA8',
  greenWash: '#12301D',
  onGreen: '#06200F',
  amber: '#FCD980',
  amberWash: '#3A2C0C',
  red: '#FFB4AB',
  redWash: '#3F1614',
  grain: '#EDB62E',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export const palettes = { light, dark };

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const size = {
  radius: 4,
  /** The least that a thumb can hit. */
  small: 44,
  control: 56,
  main: 76,
  /** From this width, tabs become a sidebar. */
  wide: 900,
  /** From this one, seven columns of figures fit beside it, and lists become tables. */
  tables: 1240,
  form: 720,
  page: 1240,
};

export const fonts = {
  regular: 'Archivo_400Regular',
  strong: 'Archivo_600SemiBold',
  heavy: 'Archivo_800ExtraBold',
};

export type Tone = 'neutral' | 'good' | 'warning' | 'danger';

export const tones: Record<Tone, { ink: ColorName; wash: ColorName }> = {
  neutral: { ink: 'muted', wash: 'ground' },
  good: { ink: 'green', wash: 'greenWash' },
  warning: { ink: 'amber', wash: 'amberWash' },
  danger: { ink: 'red', wash: 'redWash' },
};
