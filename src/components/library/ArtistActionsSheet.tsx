import { Artwork } from '@/components/ui';
import type { Artist } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { radii } from '@/theme';
import { ActionSheetHeader, HEADER_ARTWORK_SIZE } from './ActionSheetHeader';
import { CollectionActionsSheet } from './CollectionActionsSheet';
import { formatArtistTotals } from './format-library-text';

export function ArtistActionsSheet({
  artist,
  onClose,
}: {
  artist: Artist | null;
  onClose: () => void;
}) {
  const { translate } = useTranslation();
  return (
    <CollectionActionsSheet
      onClose={onClose}
      target={
        artist && {
          collection: { type: 'artist', id: artist.id },
          trackCount: artist.trackCount,
          header: (
            <ActionSheetHeader
              artwork={
                <Artwork
                  artworkPath={artist.artworkPath}
                  name={artist.name}
                  size={HEADER_ARTWORK_SIZE}
                  radius={radii.capsule}
                />
              }
              title={localizeName(artist.name, translate)}
              subtitle={formatArtistTotals(artist, translate)}
            />
          ),
        }
      }
    />
  );
}
