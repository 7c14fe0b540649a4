import { useTranslation } from 'react-i18next';

import { OnlineActionRow } from '../../../components/feedback';
import { Banner, RowGroup, Sheet } from '../../../components/shared';
import { useCsvSharing } from '../hooks/useCsvSharing';

export function ExportSheet() {
  const { t } = useTranslation();
  const { shareExport } = useCsvSharing();

  return (
    <Sheet title={t('imports.export.title')} subtitle={t('imports.export.subtitle')}>
      <RowGroup>
        <OnlineActionRow
          title={t('imports.items.export')}
          subtitle={t('imports.items.exportHint')}
          icon="package-variant-closed"
          action={() => shareExport('items')}
        />
        <OnlineActionRow
          title={t('imports.customers.export')}
          subtitle={t('imports.customers.exportHint')}
          icon="account-group"
          tone="purple"
          action={() => shareExport('customers')}
        />
      </RowGroup>
      <Banner icon="shield-lock-outline" message={t('imports.export.privacy')} />
    </Sheet>
  );
}
