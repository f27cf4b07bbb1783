import { desc, inArray, sql, type SQL } from 'drizzle-orm';
import type { MediaKind } from '@/ports/voice-assistant';
import type { Orm } from '../database';
import { albums } from '../schema/albums';
import { artists } from '../schema/artists';
import { playlists } from '../schema/playlists';
import { isVisible, tracks } from '../schema/tracks';

export interface NameCandidate {
  kind: MediaKind;
  id: string;
  name: string;
  artist: string | null;
  albumArtist: string | null;
  album: string | null;
}

const MAX_CANDIDATE_COUNT = 30;
const ABSENT = sql<null>`null`;

/** Most fragments first, with a bonus for one that starts the name; then the shortest name. */
function createRanking(fragments: string[]): SQL[] {
  const scores = fragments.map(
    (fragment) => sql`(case instr(searchText, ${fragment}) when 0 then 0 when 1 then 3 else 2 end)`,
  );
  return [desc(sql.join(scores, sql` + `)), sql`length(sortKey)`];
}

function selectCandidates(orm: Orm, kind: MediaKind, ranking: SQL[]) {
  if (kind === 'song') {
    // The subquery reads only the covering index.
    const trackIds = orm
      .select({ id: tracks.id })
      .from(tracks)
      .where(isVisible)
      .orderBy(...ranking)
      .limit(MAX_CANDIDATE_COUNT);
    const { id, title, artist, albumArtist, album } = tracks;
    return orm
      .select({ id, name: title, artist, albumArtist, album })
      .from(tracks)
      .where(inArray(id, trackIds))
      .orderBy(desc(tracks.isFavorite), desc(tracks.playCount), id);
  }
  const { table, name, artist } = {
    album: { table: albums, name: albums.title, artist: albums.artist },
    artist: { table: artists, name: artists.name, artist: ABSENT },
    playlist: { table: playlists, name: playlists.name, artist: ABSENT },
  }[kind];
  return orm
    .select({ id: table.id, name, artist, albumArtist: ABSENT, album: ABSENT })
    .from(table)
    .orderBy(...ranking)
    .limit(MAX_CANDIDATE_COUNT);
}

/**
 * Returns the few items whose search text contains the most `fragments`. SQLite scans the library,
 * so a request after a cold start needs no index in memory. Songs are ordered by popularity.
 */
export async function listNameCandidates(
  orm: Orm,
  kind: MediaKind,
  fragments: string[],
): Promise<NameCandidate[]> {
  const rows = await selectCandidates(orm, kind, createRanking(fragments));
  return rows.map((row) => ({ ...row, kind }));
}
