import { defineTexts } from '../define-texts';

export const trips = defineTexts({ en: {}, de: {}, is: {} });
