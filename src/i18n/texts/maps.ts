import { defineTexts } from '../define-texts';

export const maps = defineTexts({ en: {}, de: {}, is: {} });
