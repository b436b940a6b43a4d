import { defineTexts } from '../define-texts';
import { de } from './friends/de';
import { en } from './friends/en';
import { is } from './friends/is';

export const friends = defineTexts({ en, de, is });
