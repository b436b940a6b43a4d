import { defineTexts } from '../define-texts';

export const settings = defineTexts({ en: {}, de: {}, is: {} });
