import { defineTexts } from '../define-texts';

export const places = defineTexts({ en: {}, de: {}, is: {} });
