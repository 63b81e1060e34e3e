// What the app, the payer's page and the statement all call things. The app imports one language's
// file by itself, so that English readers do not download Hindi.
import type { FailureReason, Language, Purpose, RailName, SkipReason } from '../vocabulary';
import en from './en.json' with { type: 'json' };
import hi from './hi.json' with { type: 'json' };

interface Words {
  purpose: Record<Purpose, string>;
  rail: Record<RailName, string>;
  reason: Record<FailureReason | SkipReason, string>;
}

export const WORDS: Record<Language, Words> = { en, hi };
