import { router } from 'expo-router';

export const getAlbumPath = (albumId: string) => `/album/${encodeURIComponent(albumId)}`;
export const getArtistPath = (artistId: string) => `/artist/${encodeURIComponent(artistId)}`;
export const getPlaylistPath = (playlistId: string) =>
  `/playlist/${encodeURIComponent(playlistId)}`;

/** Goes back, or to the library when a deep link opened the screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
