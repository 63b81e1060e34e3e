import type { Language } from '../../../../domain/vocabulary';
import { en } from './en';
import { hi } from './hi';

export type Texts = typeof en;

export const TEXTS: Record<Language, Texts> = { en, hi };
