import { checkmarkCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Empty } from '../../components/feedback/placeholders';
import { AttentionSummary } from '../../components/home/attention-card';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { LongList } from '../../components/lists/long-list';
import { useTranslation } from '../../components/wording/use-translation';
import { refreshShown } from '../../store/cache/query-client';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useAttention } from '../../store/records/home';
import { useSelection } from '../../store/selection';
import { SelectButton, SelectionBar } from '../selection/selection-bar';
import { AttentionItem, attentionKey } from './attention-item';
import { SelectMandate } from '../selection/select-mandate';
import { useTables } from '../wide/wide-tables';

export function AttentionPage(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation();
  const list = useAttention();
  const selection = useSelection(list, ({ mandateId }) => mandateId, { attention: true });
  const tables = useTables();
  const empty = <Empty icon={checkmarkCircleOutline} title={t('attention.none')} />;
  const rows = { label: t('attention.title'), list, empty };
  return (
    <Screen
      title={t('attention.title')}
      onBack={back}
      onRefresh={refreshShown}
      headerEnd={(list.data?.[0] || selection.isOn) && <SelectButton selection={selection} />}
      footer={selection.isOn ? <SelectionBar selection={selection} /> : <ActionBar />}
    >
      {tables ? (
        <tables.Attention {...rows} selection={selection} />
      ) : (
        <LongList {...rows} keyOf={attentionKey}>
          {(row) =>
            selection.isOn ? (
              <SelectMandate selection={selection} mandate={row.mandate}>
                <AttentionSummary row={row} />
              </SelectMandate>
            ) : (
              <AttentionItem row={row} />
            )
          }
        </LongList>
      )}
    </Screen>
  );
}
