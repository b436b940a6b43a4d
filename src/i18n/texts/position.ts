import { defineTexts } from '../define-texts';

export const position = defineTexts({ en: {}, de: {}, is: {} });
