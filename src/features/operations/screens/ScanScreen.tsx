import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../../components/feedback';
import {
  DetailScreen,
  Row,
  RowGroup,
  RowValue,
  ScrollBody,
  SectionHeader,
} from '../../../components/shared';
import { useDevice } from '../../../services/device';
import { formatInteger } from '../../../utils/numbers';
import { useOutletNames, useOutletScope } from '../../outlets';
import { formatUnit, ItemThumbnail, useScopeItems, type StockItem } from '../../stock';
import { BarcodeEntry } from '../components/BarcodeEntry';
import { filterByBarcode } from '../utils/barcodes';

/** Opens the item that has the scanned barcode. It searches the cached list, so it works offline. */
export function ScanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { outlet, name } = useOutletScope();
  const getOutletName = useOutletNames();
  const query = useScopeItems();
  const items = query.data;
  const [matches, setMatches] = useState<StockItem[]>([]);

  const openItem = (item: StockItem) =>
    navigation.dispatch(
      StackActions.replace('ItemDetail', { itemId: item.id, outletId: item.outletId }),
    );

  function findItem(barcode: string): void {
    const found = filterByBarcode(items ?? [], barcode);
    const [first] = found;
    if (!first) {
      haptics.notifyError();
      return navigation.navigate('UnknownBarcode', { barcode, outletId: outlet?.id });
    }
    haptics.notifySuccess();
    if (found.length === 1) openItem(first);
    else setMatches(found);
  }

  function renderBody() {
    if (!items) return <QueryFallback query={query} />;
    if (matches.length === 0) return <BarcodeEntry onEnter={findItem} />;
    return (
      <>
        <SectionHeader title={t('operations.scan.chooseOutlet')} />
        <RowGroup>
          {matches.map((item) => (
            <Row
              key={item.id}
              title={getOutletName(item.outletId)}
              subtitle={item.name}
              leading={<ItemThumbnail item={item} />}
              trailing={
                <RowValue
                  value={formatInteger(item.quantity)}
                  caption={formatUnit(item.unit, item.quantity)}
                />
              }
              onPress={() => openItem(item)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <DetailScreen title={t('operations.scan.title')} subtitle={name}>
      <ScrollBody>{renderBody()}</ScrollBody>
    </DetailScreen>
  );
}
