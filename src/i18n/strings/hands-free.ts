import { defineStrings } from '../define-strings';

export const handsFree = defineStrings({ en: {}, fr: {} });
