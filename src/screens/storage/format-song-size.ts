import type { Translator } from '@/i18n';
import { formatByteSize } from '@/lib/format-byte-size';
import { joinDetails } from '@/lib/join-details';

/** Returns "12 songs · 340 MB". */
export function formatSongSize(count: number, sizeBytes: number, translator: Translator): string {
  return joinDetails(
    translator.translate('common.songCount', { count }),
    count > 0 && formatByteSize(sizeBytes, translator),
  );
}
