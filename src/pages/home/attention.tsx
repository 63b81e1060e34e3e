import { checkmarkCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/feedback/placeholders';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { LongList } from '../../components/lists/long-list';
import { refreshShown } from '../../store/cache/query-client';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useAttention } from '../../store/records/home';
import { AttentionItem, attentionKey } from './attention-item';

export function AttentionPage(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation();
  return (
    <Screen
      title={t('attention.title')}
      onBack={back}
      onRefresh={refreshShown}
      footer={<ActionBar />}
    >
      <LongList
        label={t('attention.title')}
        list={useAttention()}
        keyOf={attentionKey}
        empty={<Empty icon={checkmarkCircleOutline} title={t('attention.none')} />}
      >
        {(row) => <AttentionItem row={row} />}
      </LongList>
    </Screen>
  );
}
