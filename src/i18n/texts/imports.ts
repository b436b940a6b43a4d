import { defineTexts } from '../define-texts';
import { de } from './imports/de';
import { en } from './imports/en';
import { is } from './imports/is';

export const imports = defineTexts({ en, de, is });
