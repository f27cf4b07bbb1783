import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '@/theme';

export const MAX_FONT_SCALE = 2;
const MAX_HEADLINE_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'auto' | 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const isHeadline = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
