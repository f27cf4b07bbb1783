import type { Translator } from '@/i18n';

/** Uses decimal units, as both phones' storage settings do. */
export function formatByteSize(sizeBytes: number, { translate, formatNumber }: Translator): string {
  if (sizeBytes >= 1e9) {
    return translate('common.size.gigabytes', { value: formatNumber(sizeBytes / 1e9, 1) });
  }
  if (sizeBytes >= 1e6) {
    return translate('common.size.megabytes', { value: formatNumber(sizeBytes / 1e6) });
  }
  return translate('common.size.kilobytes', { value: formatNumber(Math.ceil(sizeBytes / 1e3)) });
}
