import { defineTexts } from '../define-texts';
import { de } from './quakes/de';
import { en } from './quakes/en';
import { is } from './quakes/is';

export const quakes = defineTexts({ en, de, is });
