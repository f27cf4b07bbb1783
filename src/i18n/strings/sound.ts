import { defineStrings } from '../define-strings';

export const sound = defineStrings({ en: {}, fr: {} });
