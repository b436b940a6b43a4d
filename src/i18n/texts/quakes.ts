import { defineTexts } from '../define-texts';

export const quakes = defineTexts({ en: {}, de: {}, is: {} });
