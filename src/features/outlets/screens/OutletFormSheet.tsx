import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, TextField, useForm } from '../../../components/forms';
import { useIdempotencyHeaders } from '../../../hooks/useIdempotencyHeaders';
import { api, createIdempotencyHeaders, type Outlet } from '../../../services/api';
import { buildRequiredTextRule, MAX_NAME_LENGTH } from '../../../utils/validation';
import { cacheOutlet } from '../hooks/useOutlets';

const schema = object({ name: buildRequiredTextRule(MAX_NAME_LENGTH) });

/** Renames `outlet`, or creates one when it is absent. */
export function OutletFormSheet({ route }: StaticScreenProps<{ outlet?: Outlet }>) {
  const { t } = useTranslation();
  const { outlet } = route.params;
  const creationHeaders = useIdempotencyHeaders();

  const form = useForm({
    initialValues: { name: outlet?.name ?? '' },
    schema,
    async onSubmit(body) {
      const { data } = await (outlet
        ? api.updateOutlet({
            path: { outletId: outlet.id },
            body,
            headers: createIdempotencyHeaders(),
          })
        : api.createOutlet({ body, headers: creationHeaders }));
      cacheOutlet(data);
      const messageKey = outlet ? 'outlets.form.renamed' : 'outlets.form.created';
      return { message: t(messageKey, { name: data.name }) };
    },
  });

  return (
    <FormSheet
      title={t(outlet ? 'outlets.form.renameTitle' : 'outlets.form.createTitle')}
      form={form}
      submitLabel={t(outlet ? 'common.save' : 'outlets.form.create')}
      isOnlineOnly
    >
      <TextField
        {...form.bindField('name')}
        label={t('outlets.form.name')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
