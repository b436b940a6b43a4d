import { defineTexts } from '../define-texts';
import { de } from './trips/de';
import { en } from './trips/en';
import { is } from './trips/is';

export const trips = defineTexts({ en, de, is });
