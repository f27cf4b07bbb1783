import { defineStrings } from '../define-strings';

export const artistInfo = defineStrings({ en: {}, fr: {} });
