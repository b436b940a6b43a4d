import { defineTexts } from '../define-texts';

export const tracking = defineTexts({ en: {}, de: {}, is: {} });
