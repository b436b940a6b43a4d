import { defineTexts } from '../define-texts';

export const camera = defineTexts({ en: {}, de: {}, is: {} });
