import { documentTextOutline, searchOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import {
  MANDATE_STATUSES,
  type MandateStatus,
  type Purpose,
  PURPOSES,
} from '../../../domain/vocabulary';
import { optionsOf } from '../../components/controls/fields';
import { Filter } from '../../components/controls/filter';
import { SearchBox } from '../../components/controls/search-box';
import { Empty } from '../../components/feedback/placeholders';
import { Screen } from '../../components/layout/screen';
import { useTranslation } from '../../components/wording/use-translation';
import { refreshShown } from '../../store/cache/query-client';
import { useMandates } from '../../store/records/mandates';
import { useSelection } from '../../store/selection';
import { NewMandateBar } from '../new-mandate/new-mandate-bar';
import { SelectButton, SelectionBar } from '../selection/selection-bar';
import { MandateRows } from './mandate-list';
import { useTables } from '../wide/wide-tables';

export function MandatesPage(): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<MandateStatus | ''>('');
  const [purpose, setPurpose] = useState<Purpose | ''>('');
  const narrowedBy = `${q}${status}${purpose}`;
  const list = useMandates({ q, status, purpose });
  const selection = useSelection(list, ({ id }) => id, {
    q: q || null,
    status: status || null,
    purpose: purpose || null,
  });
  const isWide = useTables() !== null;
  const filters = (
    <div className="pair filters">
      <Filter
        label={t('mandates.status')}
        all={t('mandates.anyStatus')}
        options={optionsOf(MANDATE_STATUSES, (each) => t(`mandateStatus.${each}`))}
        value={status}
        onChange={setStatus}
      />
      <Filter
        label={t('field.purpose')}
        all={t('mandates.anyPurpose')}
        options={optionsOf(PURPOSES, (each) => t(`purpose.${each}`))}
        value={purpose}
        onChange={setPurpose}
      />
    </div>
  );
  return (
    <Screen
      title={t('tab.mandates')}
      tools={
        <>
          <SearchBox label={t('mandates.search')} onSearch={setQ} />
          {isWide && filters}
        </>
      }
      headerEnd={(list.data?.[0] || selection.isOn) && <SelectButton selection={selection} />}
      scrollKey={narrowedBy}
      onRefresh={refreshShown}
      footer={selection.isOn ? <SelectionBar selection={selection} /> : <NewMandateBar />}
    >
      {!isWide && filters}
      <MandateRows
        list={list}
        selection={selection}
        empty={
          narrowedBy ? (
            <Empty icon={searchOutline} title={t('common.noMatch')} text={t('mandates.noMatch')} />
          ) : (
            <Empty
              icon={documentTextOutline}
              title={t('mandates.none')}
              text={t('mandates.noneText')}
            />
          )
        }
      />
    </Screen>
  );
}
