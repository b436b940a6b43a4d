import { defineTexts } from '../define-texts';

export const about = defineTexts({ en: {}, de: {}, is: {} });
