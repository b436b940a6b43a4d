import { defineTexts } from '../define-texts';

export const account = defineTexts({ en: {}, de: {}, is: {} });
