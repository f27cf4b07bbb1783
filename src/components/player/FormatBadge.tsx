import { useState } from 'react';
import { Badge } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { usePlayback } from '@/hooks/usePlayback';
import { useTranslation } from '@/hooks/useTranslation';
import { formatFileBadge, formatResolutionBadge, formatSignalBadge } from '@/lib/format-badge';
import { SignalPathSheet } from './SignalPathSheet';

/** Shows what the engine plays, or the file's own format until the engine has opened it. */
export function FormatBadge({ track }: { track: Track }) {
  const { translate } = useTranslation();
  const format = usePlayback((state) => state.format);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const badge = format ? formatSignalBadge(format) : formatFileBadge(track);

  return (
    <>
      {badge !== null && (
        <Badge
          label={badge}
          tone={formatResolutionBadge(track) === null ? 'neutral' : 'cyan'}
          accessibilityLabel={translate('sound.path.open', { badge })}
          onPress={() => setSheetVisible(true)}
        />
      )}
      <SignalPathSheet
        track={track}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
