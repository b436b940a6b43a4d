import { defineTexts } from '../define-texts';

export const onboarding = defineTexts({ en: {}, de: {}, is: {} });
