import Ionicons from '@expo/vector-icons/Ionicons';
import type { CSSProperties, ReactNode } from 'react';
import { colors, gradients } from '@/theme';
import { getFileUrl } from '../../protocol';

export type GlyphName = keyof typeof Ionicons.glyphMap;

const PRIMARY_GRADIENT = `linear-gradient(135deg, ${gradients.primary.join(', ')})`;

export const displayStyle: CSSProperties = {
  overflow: 'hidden',
  border: '1px solid var(--border)',
  borderRadius: 16,
  background: colors.background,
};

export const plainButtonStyle: CSSProperties = { padding: 0, borderRadius: 0, background: 'none' };

const lineStyle: CSSProperties = {
  display: 'block',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
};

export function Glyph({ name, size = 18 }: { name: GlyphName; size?: number }) {
  return (
    <span aria-hidden style={{ display: 'block', font: `${size}px/1 Icons` }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}

interface ThumbnailProps {
  artworkPath: string | null;
  glyph: GlyphName;
  size?: number;
}

export function Thumbnail({ artworkPath, glyph, size = 36 }: ThumbnailProps) {
  const style: CSSProperties = { flex: 'none', width: size, height: size, borderRadius: size / 5 };
  if (artworkPath) return <img alt="" src={getFileUrl(artworkPath)} style={style} />;
  const placeholderStyle = { color: colors.violetText, background: colors.violetFill };
  return (
    <span style={{ ...style, ...placeholderStyle, display: 'grid', placeItems: 'center' }}>
      <Glyph name={glyph} size={size / 2} />
    </span>
  );
}

export function TitleLines({ title, subtitle }: { title: string; subtitle: string | null }) {
  return (
    <span style={{ flex: 1, minWidth: 0, textAlign: 'left' }}>
      <span style={{ ...lineStyle, font: '14px/18px Heading' }}>{title}</span>
      <span style={{ ...lineStyle, fontSize: 12, color: colors.textSecondary }}>{subtitle}</span>
    </span>
  );
}

interface ItemRowProps extends ThumbnailProps {
  title: string;
  subtitle: string | null;
  accessory?: ReactNode;
  onPress(): void;
}

export function ItemRow({ title, subtitle, accessory, onPress, ...thumbnail }: ItemRowProps) {
  const layout = { display: 'flex', alignItems: 'center', gap: 10, width: '100%' };
  return (
    <button
      type="button"
      style={{ ...plainButtonStyle, ...layout, padding: '6px 10px' }}
      onClick={onPress}
    >
      <Thumbnail {...thumbnail} />
      <TitleLines title={title} subtitle={subtitle} />
      {accessory}
    </button>
  );
}

export function EmptyMessage({ title, message }: { title: string; message: string }) {
  return (
    <div style={{ padding: '20px 16px', textAlign: 'center' }}>
      <div style={{ font: '15px/22px Heading' }}>{title}</div>
      <div style={{ color: colors.textSecondary }}>{message}</div>
    </div>
  );
}

interface RoundButtonProps {
  glyph: GlyphName;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function RoundButton({ glyph, label, isPrimary = false, onPress }: RoundButtonProps) {
  const layout = { display: 'grid', flex: 'none', placeItems: 'center', width: 34, height: 34 };
  const background = isPrimary ? PRIMARY_GRADIENT : 'none';
  return (
    <button
      type="button"
      aria-label={label}
      style={{ ...layout, padding: 0, borderRadius: 17, background }}
      onClick={onPress}
    >
      <Glyph name={glyph} size={16} />
    </button>
  );
}
