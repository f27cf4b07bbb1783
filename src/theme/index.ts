import type { TextStyle } from 'react-native';
import type { FontFamily } from './fonts';

export const colors = {
  background: '#06060A',
  surface: '#111119',
  raisedSurface: '#1A1A25',
  toastSurface: '#2A2A3A',
  selectedSurface: '#3A3A4D',
  border: 'rgba(255, 255, 255, 0.08)',
  fill: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  lightScrim: 'rgba(0, 0, 0, 0.24)',

  text: '#F5F5F7',
  textSecondary: '#B4B4C0',
  textTertiary: '#8A8A99',
  white: '#FFFFFF',

  violet: '#7C3AFF',
  violetText: '#B394FF',
  violetFill: 'rgba(124, 58, 255, 0.24)',
  blue: '#1F8FE8',
  cyan: '#2EE0F5',
  cyanFill: 'rgba(46, 224, 245, 0.13)',
  pink: '#FF3D8B',
  pinkFill: 'rgba(255, 61, 139, 0.16)',

  success: '#3DDC97',
  successFill: 'rgba(61, 220, 151, 0.14)',
  warning: '#FFB84D',
  warningFill: 'rgba(255, 184, 77, 0.14)',
  error: '#FF6B7D',
  errorFill: 'rgba(255, 107, 125, 0.14)',
  destructive: '#D92D4B',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  primary: [colors.violet, colors.blue],
  logo: ['#8B4DFF', colors.cyan],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 6,
  thumbnail: 10,
  tile: 16,
  card: 20,
  cover: 24,
  sheet: 28,
  capsule: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  row: 64,
  thumbnail: 48,
  stateIcon: 72,
  indexStrip: 24,
  playerBar: 60,
  tabBar: 64,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  accent: '0 8px 24px rgba(124, 58, 255, 0.32)',
  cover: '0 20px 44px rgba(0, 0, 0, 0.5)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.55)',
} as const;

/** Reanimated skips these animations when the system asks for reduced motion. */
export const motion = {
  spring: { damping: 30, stiffness: 380, mass: 1 },
  fadeDurationMs: 200,
} as const;

const withoutLigatures: Pick<TextStyle, 'fontVariant'> = {
  fontVariant: ['no-contextual', 'no-common-ligatures'],
};

export const typography = {
  display: { fontFamily: 'Outfit_700Bold', fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: 'Outfit_700Bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: 'Outfit_600SemiBold', fontSize: 18, lineHeight: 24 },
  label: { fontFamily: 'Manrope_600SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Manrope_500Medium', fontSize: 14, lineHeight: 20 },
  input: { fontFamily: 'Manrope_500Medium', fontSize: 16 },
  caption: { fontFamily: 'Manrope_500Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Manrope_600SemiBold', fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: 'Manrope_700Bold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: 'Manrope_600SemiBold', fontSize: 10, lineHeight: 13 },
  mono: {
    fontFamily: 'JetBrainsMono_500Medium',
    fontSize: 12,
    lineHeight: 16,
    ...withoutLigatures,
  },
  monoSmall: {
    fontFamily: 'JetBrainsMono_500Medium',
    fontSize: 11,
    lineHeight: 14,
    ...withoutLigatures,
  },
} as const satisfies Record<string, TextStyle & { fontFamily: FontFamily }>;

export type TextVariant = keyof typeof typography;
