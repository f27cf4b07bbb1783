import { defineStrings } from '../define-strings';

export const cloud = defineStrings({ en: {}, fr: {} });
