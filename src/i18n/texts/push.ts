import { defineTexts } from '../define-texts';

export const push = defineTexts({ en: {}, de: {}, is: {} });
