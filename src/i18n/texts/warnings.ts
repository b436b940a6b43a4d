import { defineTexts } from '../define-texts';

export const warnings = defineTexts({ en: {}, de: {}, is: {} });
