import { useTranslation } from 'react-i18next';

import { SelectField, TextField, type Form } from '../../../components/forms';
import type { MovementReason } from '../../../services/api';
import { useDestinations } from '../hooks/useDestinations';
import { useEditDraft } from '../hooks/useDraft';
import type { DraftDetails, DraftLocator } from '../utils/draft';

// "Transfer" is absent: stock that moves between outlets goes through a transfer.
const REASONS = {
  stockIn: ['delivery', 'other'],
  stockOut: ['sale', 'damage', 'other'],
} as const;

interface Props {
  locator: DraftLocator;
  form: Form<DraftDetails>;
}

/** What applies to all of the lines. Each change is stored with the draft. */
export function ReviewFields({ locator, form }: Props) {
  const { kind, outletId } = locator;
  const { t } = useTranslation();
  const editDraft = useEditDraft(locator);
  const destinations = useDestinations(outletId);

  function bindDetail<Name extends keyof DraftDetails>(name: Name) {
    return {
      ...form.bindField(name),
      onChange(value: DraftDetails[Name]) {
        form.setValue(name, value);
        editDraft((draft) => ({ ...draft, details: { ...draft.details, [name]: value } }));
      },
    };
  }

  if (kind === 'transfer') {
    return (
      <SelectField
        {...bindDetail('toOutletId')}
        label={t('operations.transfer.destination')}
        options={[
          { value: '', label: t('outlets.choose') },
          ...destinations.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    );
  }
  return (
    <>
      {kind !== 'stockTake' && (
        <SelectField<MovementReason>
          {...bindDetail('reason')}
          label={t('stock.movement.reason')}
          options={REASONS[kind].map((value) => ({
            value,
            label: t(`stock.reasons.${value}`),
          }))}
        />
      )}
      <TextField {...bindDetail('note')} label={t('stock.movement.note')} />
    </>
  );
}
