import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '@/theme';

export const MAX_FONT_SCALE = 2;
/** For headlines, which are already large, and for text in a control of fixed width. */
export const REDUCED_MAX_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'auto' | 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const isHeadline = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
