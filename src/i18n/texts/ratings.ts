import { defineTexts } from '../define-texts';

export const ratings = defineTexts({ en: {}, de: {}, is: {} });
