import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation, useOnlineAction, useToast } from '../../../components/feedback';
import type { MenuAction } from '../../../components/shared';
import { api, createIdempotencyHeaders } from '../../../services/api';
import { markQueriesStale } from '../../../services/offline';
import { useIsAdmin } from '../../../stores/session';
import type { StockItem } from '../utils/items';
import { formatQuantity } from '../utils/units';
import { cacheItem } from './itemQueries';

/** An admin's menu on an item, and the restore action of an archived one. All need the server. */
export function useItemActions(
  item: StockItem,
  isNewItem: boolean,
): { menuActions: MenuAction[]; restoreAction?: MenuAction } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const runOnline = useOnlineAction();
  const isAdmin = useIsAdmin();
  const { id: itemId, name } = item;

  function buildHandler(action: () => unknown): () => void {
    return () =>
      void runOnline(isNewItem ? () => toast.showError(t('stock.detail.notSyncedYet')) : action);
  }

  async function setArchived(archived: boolean): Promise<void> {
    const headers = createIdempotencyHeaders();
    const { data } = await api.updateItem({ path: { itemId }, body: { archived }, headers });
    cacheItem(data);
    markQueriesStale();
    toast.showSuccess(
      t(archived ? 'stock.detail.archiveDone' : 'stock.detail.restoreDone', { name }),
    );
  }

  async function archiveItem(): Promise<void> {
    const quantity = formatQuantity(item.quantity, item.unit);
    const isConfirmed = await askConfirmation({
      title: t('stock.detail.archiveTitle', { name }),
      message:
        item.quantity > 0
          ? t('stock.detail.archiveWithStockMessage', { quantity })
          : t('stock.detail.archiveMessage'),
      confirmLabel: t('stock.detail.archiveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await setArchived(true);
  }

  if (!isAdmin) return { menuActions: [] };
  const editAction: MenuAction = {
    label: t('stock.detail.edit'),
    icon: 'pencil-outline',
    onPress: buildHandler(() => navigation.navigate('EditItem', { item })),
  };
  if (item.archived) {
    const onPress = buildHandler(() => setArchived(false));
    return {
      menuActions: [editAction],
      restoreAction: {
        label: t('stock.detail.restore'),
        icon: 'archive-arrow-up-outline',
        onPress,
      },
    };
  }
  const archiveAction: MenuAction = {
    label: t('stock.detail.archive'),
    icon: 'archive-outline',
    isDestructive: true,
    onPress: buildHandler(archiveItem),
  };
  return { menuActions: [editAction, archiveAction] };
}
