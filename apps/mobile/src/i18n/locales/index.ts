import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { sv } from './sv';
import { tr } from './tr';

export const resources = { en, tr, sv, de, fr, es };
