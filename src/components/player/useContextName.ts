import { usePlayback } from '@/hooks/usePlayback';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';

/** Returns the name of the list from which playback started, or `null` for a hand-built queue. */
export function useContextName(): string | null {
  const { translate } = useTranslation();
  const context = usePlayback((state) => state.context);
  if (context === null) return null;
  if (context.name === null) return translate(`player.contextNames.${context.type}`);
  return localizeName(context.name, translate);
}
