import { defineTexts } from '../define-texts';

export const navigate = defineTexts({ en: {}, de: {}, is: {} });
