import { checkmarkCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/feedback/placeholders';
import { AttentionSummary } from '../../components/home/attention-card';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { LongList } from '../../components/lists/long-list';
import { Tick } from '../../components/lists/tick';
import { dotted } from '../../components/wording/phrases';
import { refreshShown } from '../../store/cache/query-client';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useAttention } from '../../store/records/home';
import { useSelection } from '../../store/selection';
import { SelectButton, SelectionBar } from '../selection/selection-bar';
import { AttentionItem, attentionKey } from './attention-item';

export function AttentionPage(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation();
  const list = useAttention();
  const selection = useSelection(list, ({ mandateId }) => mandateId, { attention: true });
  return (
    <Screen
      title={t('attention.title')}
      onBack={back}
      onRefresh={refreshShown}
      headerEnd={(list.data?.[0] || selection.isOn) && <SelectButton selection={selection} />}
      footer={selection.isOn ? <SelectionBar selection={selection} /> : <ActionBar />}
    >
      <LongList
        label={t('attention.title')}
        list={list}
        keyOf={attentionKey}
        empty={<Empty icon={checkmarkCircleOutline} title={t('attention.none')} />}
      >
        {(row) =>
          selection.isOn ? (
            <Tick
              label={dotted(row.customerName, row.label)}
              checked={selection.has(row.mandateId)}
              onChange={() => selection.toggle(row.mandateId)}
            >
              <AttentionSummary row={row} />
            </Tick>
          ) : (
            <AttentionItem row={row} />
          )
        }
      </LongList>
    </Screen>
  );
}
