import { defineTexts } from '../define-texts';

export const packs = defineTexts({ en: {}, de: {}, is: {} });
