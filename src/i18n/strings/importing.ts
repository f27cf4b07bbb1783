import { defineStrings } from '../define-strings';

export const importing = defineStrings({ en: {}, fr: {} });
