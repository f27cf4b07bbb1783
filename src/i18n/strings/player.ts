import { defineStrings } from '../define-strings';

export const player = defineStrings({ en: {}, fr: {} });
