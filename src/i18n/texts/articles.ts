import { defineTexts } from '../define-texts';

export const articles = defineTexts({ en: {}, de: {}, is: {} });
