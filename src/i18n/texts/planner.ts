import { defineTexts } from '../define-texts';

export const planner = defineTexts({ en: {}, de: {}, is: {} });
