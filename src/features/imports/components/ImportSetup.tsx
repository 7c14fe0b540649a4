import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { OnlineActionRow } from '../../../components/feedback';
import { SubmitArea, useForm } from '../../../components/forms';
import {
  Card,
  DetailScreen,
  RowGroup,
  ScrollBody,
  SegmentedControl,
} from '../../../components/shared';
import { useDevice } from '../../../services/device';
import { OutletField, outletRule, useOutletScope } from '../../outlets';
import { useCsvSharing } from '../hooks/useCsvSharing';
import type { ImportKind, ImportSource } from '../utils/types';
import { ColumnGuide } from './ColumnGuide';

const KINDS: ImportKind[] = ['items', 'customers'];
const schema = object({ outletId: outletRule });

interface Props {
  previousSource: ImportSource | undefined;
  onPick: (source: ImportSource) => void;
}

/** The first step: what to import, into which outlet, and from which file. */
export function ImportSetup({ previousSource, onPick }: Props) {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const { outlet } = useOutletScope();
  const { shareTemplate } = useCsvSharing();

  const form = useForm<Omit<ImportSource, 'document'>>({
    initialValues: {
      kind: previousSource?.kind ?? 'items',
      outletId: previousSource?.outletId ?? outlet?.id ?? '',
    },
    schema,
    asksBeforeDiscard: false,
    async onSubmit(values) {
      const document = await documents.pickSpreadsheet();
      return document && { leave: () => onPick({ ...values, document }) };
    },
  });
  const { kind } = form.values;

  return (
    <DetailScreen
      title={t('imports.title')}
      subtitle={t('imports.subtitle')}
      footer={<SubmitArea form={form} submitLabel={t('imports.chooseFile')} isOnlineOnly />}
    >
      <ScrollBody>
        <SegmentedControl
          {...form.bindField('kind')}
          label={t('imports.kind')}
          options={KINDS.map((value) => ({ value, label: t(`imports.${value}.name`) }))}
        />
        <Card>
          <OutletField {...form.bindField('outletId')} hint={t(`imports.${kind}.outletHint`)} />
        </Card>
        <ColumnGuide kind={kind} />
        <RowGroup>
          <OnlineActionRow
            title={t('imports.template')}
            subtitle={t('imports.templateHint')}
            icon="file-table-outline"
            tone="success"
            action={() => shareTemplate(kind)}
          />
        </RowGroup>
      </ScrollBody>
    </DetailScreen>
  );
}
