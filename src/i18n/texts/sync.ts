import { defineTexts } from '../define-texts';

export const sync = defineTexts({ en: {}, de: {}, is: {} });
