import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback, SkeletonRows } from '../../../components/feedback';
import { Banner, Button, CardList, DetailScreen, SectionHeader } from '../../../components/shared';
import { useToday } from '../../../hooks/useToday';
import type { MovementType } from '../../../services/api';
import { useIsAdmin } from '../../../stores/session';
import { spacing } from '../../../theme';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useOutletNames } from '../../outlets';
import { useItemActions } from '../hooks/useItemActions';
import { useItemHistory } from '../hooks/useItemHistory';
import { getCategoryLabel } from '../utils/categories';
import type { StockItem } from '../utils/items';
import { canReverse, MOVEMENT_APPEARANCES, type HistoryEntry } from '../utils/movements';
import { ItemSummary } from './ItemSummary';
import { MovementRow } from './MovementRow';
import { PhotoUploadNotice } from './PhotoUploadNotice';

interface Props {
  item: StockItem;
  refetchItem: () => Promise<unknown>;
}

export function ItemDetail({ item, refetchItem }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const getOutletName = useOutletNames();
  const { entries, query, isNewItem, isLoaded } = useItemHistory(item.id);
  const { menuActions, restoreAction } = useItemActions(item, isNewItem);

  const openForm = (type: MovementType) =>
    navigation.navigate('StockMovement', { itemId: item.id, outletId: item.outletId, type });

  function renderEntry(entry: HistoryEntry): ReactElement {
    const isReversible = !item.archived && canReverse(entry, { isAdmin, today });
    const openReversal = () => navigation.navigate('ReverseMovement', { item, movement: entry });
    return <MovementRow entry={entry} onReverse={isReversible ? openReversal : undefined} />;
  }

  function renderButtons(): ReactNode {
    if (item.archived) return restoreAction && <Button {...restoreAction} style={styles.button} />;
    return (['in', 'out'] as const).map((type) => (
      <Button
        key={type}
        {...MOVEMENT_APPEARANCES[type]}
        label={t(`stock.movement.title.${type}`)}
        onPress={() => openForm(type)}
        style={styles.button}
      />
    ));
  }

  const countAction = {
    label: t('stock.movement.title.correction'),
    onPress: () => openForm('correction'),
  };
  const emptyState = (
    <EmptyState
      icon="history"
      tone="neutral"
      title={t('stock.history.emptyTitle')}
      hint={t('stock.history.emptyHint')}
    />
  );

  return (
    <DetailScreen
      title={item.name}
      subtitle={joinDetails(getCategoryLabel(item.category), getOutletName(item.outletId))}
      menuActions={menuActions}
      footer={renderButtons()}
    >
      <CardList
        items={entries}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => formatRelativeDate(entry.localDate, today)}
        renderItem={renderEntry}
        header={
          <>
            <View style={styles.cards}>
              {item.archived && (
                <Banner
                  tone="neutral"
                  icon="archive-outline"
                  message={t(isAdmin ? 'stock.detail.archived' : 'stock.detail.archivedForWorker')}
                />
              )}
              <ItemSummary item={item} today={today} />
              <PhotoUploadNotice itemId={item.id} />
            </View>
            <SectionHeader
              title={t('stock.history.title')}
              action={item.archived ? undefined : countAction}
            />
          </>
        }
        empty={isLoaded ? emptyState : null}
        footer={
          isLoaded ? null : <QueryFallback query={query} skeleton={<SkeletonRows rowCount={4} />} />
        }
        paging={query}
        onRefresh={() => Promise.all([refetchItem(), !isNewItem && query.refetch()])}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
