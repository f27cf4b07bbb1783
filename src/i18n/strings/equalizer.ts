import { defineStrings } from '../define-strings';

export const equalizer = defineStrings({ en: {}, fr: {} });
