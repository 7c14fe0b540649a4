import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { DetailScreen } from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { joinDetails } from '../../../utils/text';
import { useOutletNames, useOutletScope } from '../../outlets';
import { ItemList } from '../components/ItemList';
import { useScopeItems } from '../hooks/useItems';
import { listLowItems } from '../utils/items';

export function LowStockScreen() {
  const { t } = useTranslation();
  const { outlet, name } = useOutletScope();
  const getOutletName = useOutletNames();
  const result = useScopeItems();
  useRefetchOnFocus(result.queryKey);

  const emptyState = (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title={t('stock.low.emptyTitle')}
      hint={t('stock.low.emptyHint')}
    />
  );
  return (
    <DetailScreen title={t('stock.low.title')} subtitle={name}>
      <ItemList
        items={listLowItems(result.data ?? [])}
        getSubtitle={(item) =>
          joinDetails(
            !outlet && getOutletName(item.outletId),
            t('stock.low.threshold', { threshold: item.lowThreshold }),
          )
        }
        empty={result.data ? emptyState : <QueryFallback query={result} />}
        onRefresh={result.refetch}
      />
    </DetailScreen>
  );
}
