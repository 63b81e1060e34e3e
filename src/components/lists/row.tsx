import { chevronForward } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Icon } from '../controls/icon';

/** A letter with its vowel signs, and in Hindi the letters joined to it. */
const FIRST_LETTER = /[\p{L}\p{N}](?:\u094D\p{L}|\p{M})*/u;

const AVATAR_TINTS = 5;

function tintOf(name: string): number {
  return [...name].reduce((sum, letter) => sum + letter.codePointAt(0)!, 0) % AVATAR_TINTS;
}

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <span className="avatar" data-tint={tintOf(name)} aria-hidden="true">
      {FIRST_LETTER.exec(name)?.[0].toUpperCase()}
    </span>
  );
}

interface RowProps {
  start?: ReactNode;
  title: string;
  note?: ReactNode;
  end?: ReactNode;
  onOpen: () => void;
}

/** A row that leads somewhere. */
export function Row({ start, title, note, end, onOpen }: RowProps): ReactNode {
  return (
    <button type="button" className="row" onClick={onOpen}>
      {start}
      <span className="grow lines">
        <span className="row-title two-lines">{title}</span>
        {note && <span className="quiet">{note}</span>}
      </span>
      {end ?? <Icon icon={chevronForward} className="chevron" />}
    </button>
  );
}

interface MoneyRowProps {
  title: string;
  amount: string;
  onOpen: () => void;
  /** The lines under the title. */
  children: ReactNode;
}

/** A row whose amount is the largest thing in it. */
export function MoneyRow({ title, amount, onOpen, children }: MoneyRowProps): ReactNode {
  return (
    <button type="button" className="row money-row" onClick={onOpen}>
      <span className="row-line">
        <span className="row-title grow one-line">{title}</span>
        <span className="amount">{amount}</span>
      </span>
      {children}
    </button>
  );
}
