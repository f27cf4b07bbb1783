import { defineStrings } from '../define-strings';

export const library = defineStrings({ en: {}, fr: {} });
