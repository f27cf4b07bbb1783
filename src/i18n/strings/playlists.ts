import { defineStrings } from '../define-strings';

export const playlists = defineStrings({ en: {}, fr: {} });
