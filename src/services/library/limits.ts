// Past a limit, that part is skipped and the scan continues. docs/library.md lists them all.

/** In UTF-16 code units. */
export const MAX_TAG_LENGTH = 8000;
export const MAX_ARTISTS_PER_TRACK = 100;
/** Directory levels below a storage root. */
export const MAX_DIRECTORY_DEPTH = 32;
