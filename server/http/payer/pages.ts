// Which page a link shows.
import { holdsDues } from '../../../domain/book/dues';
import { approvalPage } from './approval-page';
import type { Page } from './frame';
import { markup, type Part } from './html';
import { collectedBy, wayOn } from './parts';
import { passbookPage } from './passbook-page';
import type { Notice } from './texts/en';
import { TEXTS, type Texts } from './texts/texts';
import type { Visit } from './visit';

export function noticePage(notice: Notice, texts: Texts, more?: Part): Page {
  const [title, advice] = texts.notice[notice];
  const content = markup`<section class="card centred"><p class="mark wait" aria-hidden="true">!</p>
<h1>${title}</h1><p>${advice}</p></section>${more}`;
  return { title, content };
}

/** With no business to take it from, the reader's language is not known. */
export function noticeInBothLanguages(notice: Notice): Page {
  const [title, advice] = TEXTS.hi.notice[notice];
  const hindi = markup`<section class="card centred" lang="hi"><h2>${title}</h2><p>${advice}</p></section>`;
  return noticePage(notice, TEXTS.en, hindi);
}

export function pageFor(visit: Visit): Page {
  const { book, link, texts } = visit;
  const { state } = link;
  if (state === 'waiting' || state === 'with_bank') return approvalPage(visit);
  if (holdsDues(book.mandate)) return passbookPage(visit);
  // The merchant withdrew it before approval, perhaps because it went to the wrong person.
  if (state !== 'lapsed' && state !== 'declined') return noticePage('withdrawn', texts);
  if (book.payments.length > 0) return passbookPage(visit);
  return noticePage(state, texts, [wayOn(visit), collectedBy(visit)]);
}
