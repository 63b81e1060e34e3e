import { close, searchOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from '../wording/use-translation';
import { IconButton } from './button';
import { Icon } from './icon';
import { useSearchTerm } from './use-search-term';

interface SearchBoxProps {
  label: string;
  onSearch: (term: string) => void;
}

/** Holds what is typed itself, so that a keystroke redraws no list. */
export function SearchBox({ label, onSearch }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const term = useSearchTerm(typed);
  useEffect(() => onSearch(term), [onSearch, term]);
  return (
    <div className="field-box search-box">
      <Icon icon={searchOutline} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
      />
      {typed && <IconButton label={t('common.clear')} icon={close} onClick={() => setTyped('')} />}
    </div>
  );
}
