import { type ReactNode, useState } from 'react';
import type { Mandate } from '../../../domain/schemas/records';
import { SearchBox } from '../../components/controls/search-box';
import { NotLoaded } from '../../components/feedback/placeholders';
import { Row } from '../../components/lists/row';
import { amountOf, dotted, formatMobile } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useMandate, useMandates } from '../../store/records/mandates';

const PARTIES_SHOWN = 5;

interface Choosing {
  onChoose: (mandateId: string) => void;
}

function Party({ mandate, onChoose }: Choosing & { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const { id, customerName, customerMobile, label } = mandate;
  return (
    <Row
      title={customerName}
      note={dotted(label, formatMobile(customerMobile), amountOf(t, mandate))}
      onOpen={() => onChoose(id)}
    />
  );
}

function LikelyParty({ id, onChoose }: Choosing & { id: string }): ReactNode {
  const { data } = useMandate(id);
  return data && <Party mandate={data} onChoose={onChoose} />;
}

function FoundParties({ q, onChoose }: Choosing & { q: string }): ReactNode {
  const { t } = useTranslation();
  const list = useMandates({ q, status: 'active' });
  if (!list.data) return <NotLoaded {...list} />;
  if (list.data.length === 0) return <p className="row quiet">{t('common.noMatch')}</p>;
  return list.data
    .slice(0, PARTIES_SHOWN)
    .map((mandate) => <Party key={mandate.id} mandate={mandate} onChoose={onChoose} />);
}

/** Whose bill it is, where the sheet does not say clearly. */
export function ChooseParty({
  likelyIds,
  onChoose,
}: Choosing & { likelyIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  return (
    <>
      <SearchBox label={t('mandates.search')} onSearch={setQ} />
      <div className="card rows">
        {q ? (
          <FoundParties q={q} onChoose={onChoose} />
        ) : (
          likelyIds.map((id) => <LikelyParty key={id} id={id} onChoose={onChoose} />)
        )}
      </div>
    </>
  );
}
