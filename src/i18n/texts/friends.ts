import { defineTexts } from '../define-texts';

export const friends = defineTexts({ en: {}, de: {}, is: {} });
