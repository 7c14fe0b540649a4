import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  askConfirmation,
  EmptyState,
  QueryFallback,
  useOnlineAction,
  useToast,
} from '../../../components/feedback';
import { CardList, DetailScreen, Icon, Row, SearchBox } from '../../../components/shared';
import { api } from '../../../services/api';
import { markQueriesStale } from '../../../services/offline';
import { spacing } from '../../../theme';
import {
  cacheItem,
  getCategoryLabel,
  ItemThumbnail,
  searchItems,
  useScopeItems,
  type StockItem,
} from '../../stock';
import { listProductsWithoutBarcode } from '../utils/barcodes';
import type { BarcodeParams } from './UnknownBarcodeSheet';

export function AttachBarcodeScreen({ route }: StaticScreenProps<BarcodeParams>) {
  const { barcode, outletId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const runOnline = useOnlineAction();
  const query = useScopeItems();
  const items = query.data;
  const [searchText, setSearchText] = useState('');
  const candidates = useMemo(
    () => searchItems(listProductsWithoutBarcode(items ?? [], outletId), searchText),
    [items, outletId, searchText],
  );

  async function attachBarcode({ id: itemId, name }: StockItem): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('operations.scan.attach.confirmTitle', { name }),
      message: barcode,
      confirmLabel: t('operations.scan.attach.confirm'),
    });
    if (!isConfirmed) return;
    const { data: item } = await api.updateItem({ path: { itemId }, body: { barcode } });
    cacheItem(item);
    markQueriesStale();
    toast.showSuccess(t('operations.scan.attach.attached', { name }));
    navigation.goBack();
  }

  return (
    <DetailScreen
      title={t('operations.scan.unknown.attach')}
      subtitle={barcode}
      hero={
        <SearchBox
          placeholder={t('operations.scan.attach.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <CardList
        items={candidates}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <Row
            title={item.name}
            subtitle={getCategoryLabel(item.category)}
            leading={<ItemThumbnail item={item} />}
            trailing={<Icon name="link-variant" color="primary" />}
            onPress={() => runOnline(() => attachBarcode(item))}
          />
        )}
        header={<View style={styles.header} />}
        empty={
          items ? (
            <EmptyState
              icon="barcode-off"
              tone="neutral"
              title={t('operations.scan.attach.empty.title')}
              hint={t('operations.scan.attach.empty.hint')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ header: { height: spacing.md } });
