import { Agenda } from './books/agenda';
import type { Books } from './books/books';
import type { Webhook } from './books/records';
import { type Behaviour, DEFAULT_BEHAVIOUR } from './script';

const UPPER_CASE_AND_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS_AND_DIGITS = `${UPPER_CASE_AND_DIGITS}abcdefghijklmnopqrstuvwxyz`;

/** What the three providers share: the books, the clock, chance and the script. */
export class World {
  readonly books: Books;
  readonly agenda: Agenda;
  readonly publicUrl: string;
  /** By Razorpay account. Kept out of the books, so that no account number reaches the disk. */
  readonly settlements = new Map<string, object>();
  readonly #realNow: () => number;
  readonly #random: () => number;

  constructor(books: Books, publicUrl: string, realNow: () => number, random: () => number) {
    this.books = books;
    this.agenda = new Agenda(books.jobs);
    this.publicUrl = publicUrl;
    this.#realNow = realNow;
    this.#random = random;
  }

  get offsetMs(): number {
    return this.books.clock.get('offsetMs') ?? 0;
  }

  get behaviour(): Behaviour {
    // Books written by an earlier release lack the newer fields.
    return { ...DEFAULT_BEHAVIOUR, ...this.books.behaviour.get('current') };
  }

  now(): number {
    return this.#realNow() + this.offsetMs;
  }

  advanceTo(at: number): void {
    const aheadMs = at - this.now();
    if (aheadMs > 0) this.books.clock.put('offsetMs', this.offsetMs + aheadMs);
  }

  send(webhooks: Webhook[], delayMs = 0): void {
    if (webhooks.length > 0) this.agenda.add({ kind: 'deliver', webhooks }, this.now() + delayMs);
  }

  /** Shaped like Adyen's references. */
  newReference(): string {
    return this.#draw(UPPER_CASE_AND_DIGITS, 16);
  }

  /** Shaped like Razorpay's ids. */
  newId(prefix: string): string {
    return `${prefix}_${this.#draw(LETTERS_AND_DIGITS, 14)}`;
  }

  #draw(alphabet: string, length: number): string {
    const pick = (): string => alphabet.charAt(Math.floor(this.#random() * alphabet.length));
    return Array.from({ length }, pick).join('');
  }
}
