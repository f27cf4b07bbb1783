import { defineStrings } from '../define-strings';

export const ui = defineStrings({ en: {}, fr: {} });
