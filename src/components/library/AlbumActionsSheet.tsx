import { Artwork } from '@/components/ui';
import type { Album } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { formatFileBadge, formatResolutionBadge } from '@/lib/format-badge';
import { localizeName } from '@/services/library/placeholder-names';
import { ActionSheetHeader, HEADER_ARTWORK_SIZE } from './ActionSheetHeader';
import { CollectionActionsSheet } from './CollectionActionsSheet';

export function AlbumActionsSheet({
  album,
  onClose,
}: {
  album: Album | null;
  onClose: () => void;
}) {
  const { translate } = useTranslation();
  return (
    <CollectionActionsSheet
      onClose={onClose}
      target={
        album && {
          collection: { type: 'album', id: album.id },
          trackCount: album.trackCount,
          header: (
            <ActionSheetHeader
              artwork={
                <Artwork
                  artworkPath={album.artworkPath}
                  name={album.title}
                  size={HEADER_ARTWORK_SIZE}
                />
              }
              title={localizeName(album.title, translate)}
              subtitle={localizeName(album.artist, translate)}
              badge={formatFileBadge(album)}
              isHighResolution={formatResolutionBadge(album) !== null}
            />
          ),
        }
      }
    />
  );
}
