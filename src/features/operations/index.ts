import { AttachBarcodeScreen } from './screens/AttachBarcodeScreen';
import { LineEditorScreen } from './screens/LineEditorScreen';
import { LineQuantitySheet } from './screens/LineQuantitySheet';
import { LineReviewScreen } from './screens/LineReviewScreen';
import { ReceiveTransferScreen } from './screens/ReceiveTransferScreen';
import { ReorderListScreen } from './screens/ReorderListScreen';
import { ScanScreen } from './screens/ScanScreen';
import { StockActionsSheet } from './screens/StockActionsSheet';
import { TaskOutletSheet } from './screens/TaskOutletSheet';
import { TransferDetailScreen } from './screens/TransferDetailScreen';
import { TransfersScreen } from './screens/TransfersScreen';
import { UnknownBarcodeSheet } from './screens/UnknownBarcodeSheet';

export { IncomingTransferBanner } from './components/IncomingTransferBanner';
export { refetchTransfers } from './hooks/useTransfers';

export const operationsScreens = {
  Scan: ScanScreen,
  AttachBarcode: AttachBarcodeScreen,
  LineEditor: LineEditorScreen,
  LineReview: LineReviewScreen,
  Transfers: TransfersScreen,
  TransferDetail: TransferDetailScreen,
  ReceiveTransfer: ReceiveTransferScreen,
  ReorderList: ReorderListScreen,
};

export const operationsSheets = {
  StockActions: StockActionsSheet,
  TaskOutlet: TaskOutletSheet,
  LineQuantity: LineQuantitySheet,
  UnknownBarcode: UnknownBarcodeSheet,
};
