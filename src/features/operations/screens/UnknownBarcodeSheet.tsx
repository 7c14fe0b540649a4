import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../../components/feedback';
import { Sheet } from '../../../components/shared';
import { ActionRow } from '../components/ActionRow';

/** `outletId` is absent under "All outlets". */
export type BarcodeParams = { barcode: string; outletId?: string };

export function UnknownBarcodeSheet({ route: { params } }: StaticScreenProps<BarcodeParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOnline = useOnlineAction();

  return (
    <Sheet title={t('operations.scan.unknown.title')} subtitle={params.barcode}>
      <ActionRow
        icon="link-variant"
        tone="primary"
        title={t('operations.scan.unknown.attach')}
        subtitle={t('operations.scan.unknown.attachHint')}
        onPress={() =>
          runOnline(() => navigation.dispatch(StackActions.replace('AttachBarcode', params)))
        }
      />
      <ActionRow
        icon="plus"
        tone="success"
        title={t('operations.scan.unknown.add')}
        subtitle={t('operations.scan.unknown.addHint')}
        onPress={() => navigation.dispatch(StackActions.replace('AddItem', params))}
      />
    </Sheet>
  );
}
