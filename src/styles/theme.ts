export const colors = {
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  primarySoft: '#A5B4FC',
  onPrimary: '#FFFFFF',

  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  surfaceInverse: '#111827',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  transparent: 'transparent',

  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#6B7280',
  textDisabled: '#D1D5DB',

  success: '#10B981',
  successText: '#047857',
  successTint: '#D1FAE5',
  successSurface: '#ECFDF5',

  warning: '#F59E0B',
  warningStrong: '#D97706',
  warningText: '#92400E',
  warningTint: '#FEF3C7',

  danger: '#EF4444',
  dangerText: '#B91C1C',
  dangerTint: '#FEF2F2',

  saturdayText: '#1D4ED8',

  signageBackground: '#1E1B4B',
} as const;

/** Colours on `colors.signageBackground`. */
export const signageColors = {
  panel: '#302D59',
  skeleton: '#45426F',
  text: '#FFFFFF',
  heading: '#C7D2FE',
  caption: '#A5B4FC',
  notice: '#FCD34D',
} as const;

/** `high`, `low` and `rain` are also text colours, with a contrast of at least 4.5:1. */
export const weatherColors = {
  onLight: {
    sun: '#F59E0B',
    cloud: '#9CA3AF',
    rain: '#2563EB',
    snow: '#0EA5E9',
    high: '#B91C1C',
    low: '#1D4ED8',
  },
  onDark: {
    sun: '#FCD34D',
    cloud: '#D1D5DB',
    rain: '#93C5FD',
    snow: '#E0F2FE',
    high: '#FDA4AF',
    low: '#93C5FD',
  },
} as const;

/** `text` on `tint`, and white on `text`, have a contrast of at least 4.5:1. `accent` is never used for text. */
export const tones = {
  primary: { accent: colors.primary, text: colors.primary, tint: colors.primaryTint },
  success: { accent: colors.success, text: colors.successText, tint: colors.successTint },
  warning: { accent: colors.warning, text: colors.warningText, tint: colors.warningTint },
  danger: { accent: colors.danger, text: colors.dangerText, tint: colors.dangerTint },
  neutral: { accent: colors.textMuted, text: colors.textSecondary, tint: colors.surfaceMuted },
} as const;

export type Tone = keyof typeof tones;

/** Schedule categories. Contrast is as for `tones`; `onDark` is the accent on the Signage background. */
export const categoryColors = {
  indigo: { accent: colors.primary, text: '#3730A3', tint: '#E0E7FF', onDark: '#818CF8' },
  amber: { ...tones.warning, onDark: '#FBBF24' },
  green: { ...tones.success, onDark: '#34D399' },
  red: { ...tones.danger, tint: '#FEE2E2', onDark: '#FCA5A5' },
  grey: { ...tones.neutral, onDark: '#D1D5DB' },
  pink: { accent: '#EC4899', text: '#9D174D', tint: '#FCE7F3', onDark: '#F9A8D4' },
  sky: { accent: '#0EA5E9', text: '#075985', tint: '#E0F2FE', onDark: '#7DD3FC' },
  purple: { accent: '#A855F7', text: '#6B21A8', tint: '#F3E8FF', onDark: '#D8B4FE' },
  teal: { accent: '#14B8A6', text: '#115E59', tint: '#CCFBF1', onDark: '#5EEAD4' },
  orange: { accent: '#F97316', text: '#9A3412', tint: '#FFEDD5', onDark: '#FDBA74' },
  lime: { accent: '#84CC16', text: '#3F6212', tint: '#ECFCCB', onDark: '#BEF264' },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, sheet: 16, tile: 16, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  tabletMinWidth: 768,
  tabletMinHeight: 500,
  formMaxWidth: 640,
  listPaneWidth: 380,
} as const;

/** Each weight is a separate font family, so styles never set `fontWeight`. */
export const fonts = { regular: 'NotoSansJP_400Regular', bold: 'NotoSansJP_700Bold' } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 6px 16px rgba(17, 24, 39, 0.24)' },
  primary: { boxShadow: '0 4px 12px rgba(79, 70, 229, 0.36)' },
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
