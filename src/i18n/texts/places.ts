import { defineTexts } from '../define-texts';
import { de } from './places/de';
import { en } from './places/en';
import { is } from './places/is';

export const places = defineTexts({ en, de, is });
