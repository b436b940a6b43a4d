import { defineTexts } from '../define-texts';

export const signIn = defineTexts({ en: {}, de: {}, is: {} });
