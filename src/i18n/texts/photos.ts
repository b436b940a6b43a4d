import { defineTexts } from '../define-texts';

export const photos = defineTexts({ en: {}, de: {}, is: {} });
