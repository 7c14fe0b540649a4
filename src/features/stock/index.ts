import type { ResponseHandlers } from '../../services/offline';
import { cacheItem } from './hooks/itemQueries';
import { cacheMovementResult } from './hooks/movementQueries';
import { AddItemScreen } from './screens/AddItemScreen';
import { EditItemScreen } from './screens/EditItemScreen';
import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemPhotoScreen } from './screens/ItemPhotoScreen';
import { LowStockScreen } from './screens/LowStockScreen';
import { MovementSheet } from './screens/MovementSheet';
import { ProductOutletsScreen } from './screens/ProductOutletsScreen';
import { ReverseMovementSheet } from './screens/ReverseMovementSheet';

export { ItemThumbnail } from './components/ItemThumbnail';
export { QuantityField } from './components/QuantityField';
export { StockPreview } from './components/StockPreview';
export { cacheItem } from './hooks/itemQueries';
export { useLowStockCount, useOutletItems, useScopeItems } from './hooks/useItems';
export { removeUpload, takeOverUploads } from './photos/photoQueue';
export { describePhotoFailure, usePhotoUploader, usePhotoUploads } from './photos/usePhotoUploads';
export { StockScreen } from './screens/StockScreen';
export { CATEGORY_APPEARANCES, getCategoryLabel, getCategoryOptions } from './utils/categories';
export { confirmQuantity } from './utils/confirmQuantity';
export { normalizeBarcode, type StockItem } from './utils/items';
export { describeEarlierCount } from './utils/movements';
export { searchItems } from './utils/searchItems';
export { describeStockWrite, openStockWriteEditor } from './utils/stockWrites';
export { formatQuantity, formatUnit } from './utils/units';

export const stockScreens = {
  AddItem: AddItemScreen,
  EditItem: EditItemScreen,
  ItemDetail: ItemDetailScreen,
  ItemPhoto: ItemPhotoScreen,
  LowStock: LowStockScreen,
  ProductOutlets: ProductOutletsScreen,
};

export const stockSheets = { ReverseMovement: ReverseMovementSheet, StockMovement: MovementSheet };

export const stockResponseHandlers: ResponseHandlers<'createItem' | 'createMovement'> = {
  createItem: cacheItem,
  createMovement: cacheMovementResult,
};
