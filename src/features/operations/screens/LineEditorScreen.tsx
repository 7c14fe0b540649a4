import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { askConfirmation } from '../../../components/feedback';
import {
  Banner,
  BarcodeScanner,
  Button,
  DetailScreen,
  ScanButton,
  SearchBox,
  type MenuAction,
} from '../../../components/shared';
import { useDevice } from '../../../services/device';
import { useIsOnline } from '../../../stores/connectivity';
import { spacing } from '../../../theme';
import { useOutletNames } from '../../outlets';
import { searchItems, type StockItem } from '../../stock';
import { DraftLoader, type LoadedDraft } from '../components/DraftLoader';
import { EditorList } from '../components/EditorList';
import { UnfinishedSave } from '../components/UnfinishedSave';
import { useEditDraft } from '../hooks/useDraft';
import { useRepeatedSearch } from '../hooks/useRepeatedSearch';
import { filterByBarcode } from '../utils/barcodes';
import { createDraft, filterByCategory, type DraftLocator } from '../utils/draft';
import { DRAFT_KINDS } from '../utils/draftKinds';

/** Collects the lines of a delivery, a stock-out, a stock take or a transfer. */
export function LineEditorScreen({ route: { params } }: StaticScreenProps<DraftLocator>) {
  const { t } = useTranslation();
  const title = t(`operations.${params.kind}.title`);

  return (
    <DraftLoader locator={params} title={title}>
      {(loaded) =>
        loaded.draft.submittedAt ? <UnfinishedSave locator={params} /> : <LineEditor {...loaded} />
      }
    </DraftLoader>
  );
}

function LineEditor(loaded: LoadedDraft) {
  const { locator, draft, items } = loaded;
  const { kind, outletId } = locator;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const getOutletName = useOutletNames();
  const editDraft = useEditDraft(locator);
  const { searchText, setSearchText, finishSearch, inputRef } = useRepeatedSearch();
  const [isScanning, setIsScanning] = useState(false);
  const lineCount = draft.lines.length;

  const openLine = useCallback(
    ({ id: itemId }: StockItem) => {
      navigation.navigate('LineQuantity', { ...locator, itemId });
      finishSearch();
    },
    [navigation, locator, finishSearch],
  );

  function handleScan(barcode: string): void {
    const [item] = filterByBarcode(items, barcode);
    if (item) {
      haptics.notifySuccess();
      return openLine(item);
    }
    haptics.notifyError();
    setIsScanning(false);
    navigation.navigate('UnknownBarcode', { barcode, outletId });
  }

  function openOnlyMatch(): void {
    const [barcodeMatch] = filterByBarcode(items, searchText);
    const matches = searchItems(filterByCategory(items, draft.category), searchText);
    const item = barcodeMatch ?? (matches.length === 1 ? matches[0] : undefined);
    if (item) openLine(item);
  }

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function openReview(): void {
    setIsScanning(false);
    navigation.navigate('LineReview', locator);
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('operations.editor.discard.title'),
      message: t('operations.editor.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) editDraft(() => createDraft(kind));
  }

  const discardAction: MenuAction = {
    label: t('operations.editor.discard.action'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: discardDraft,
  };

  return (
    <DetailScreen
      title={t(`operations.${kind}.title`)}
      subtitle={getOutletName(outletId)}
      menuActions={lineCount > 0 ? [discardAction] : []}
      hero={
        <SearchBox
          ref={inputRef}
          placeholder={t('operations.editor.search')}
          value={searchText}
          onChangeText={setSearchText}
          onSubmit={openOnlyMatch}
          action={<ScanButton isScanning={isScanning} onPress={toggleScanner} />}
        />
      }
      footer={
        <Button
          label={
            lineCount > 0
              ? t('operations.editor.review', { count: lineCount })
              : t('operations.editor.scanFirst')
          }
          variant={lineCount > 0 ? 'solid' : 'tinted'}
          tone={DRAFT_KINDS[kind].tone}
          icon={lineCount > 0 ? undefined : 'barcode-scan'}
          onPress={lineCount > 0 ? openReview : () => setIsScanning(true)}
          style={styles.footerButton}
        />
      }
    >
      {kind === 'transfer' && !isOnline && (
        <View style={styles.panel}>
          <Banner
            tone="neutral"
            icon="cloud-off-outline"
            message={t('operations.transfer.offline')}
          />
        </View>
      )}
      {isScanning && searchText === '' && (
        <View style={styles.panel}>
          <BarcodeScanner onScan={handleScan} style={styles.scanner} />
        </View>
      )}
      <EditorList
        {...loaded}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
        onPressItem={openLine}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  scanner: { height: 180 },
  footerButton: { flex: 1 },
});
