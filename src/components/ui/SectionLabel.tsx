import { Text, type TextProps } from './Text';

export function SectionLabel(props: TextProps) {
  return <Text role="heading" variant="overline" color="textTertiary" {...props} />;
}
