import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CheckboxField, SubmitArea, useForm } from '../../../components/forms';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import { api, createIdempotencyHeaders } from '../../../services/api';
import { useIsAdmin } from '../../../stores/session';
import { formatPhone } from '../../../utils/phone';
import { BirthdayField, NameField, PhoneField } from '../components/CustomerFields';
import type { CustomerSummary } from '../directory/directory';
import { cacheEditedCustomer } from '../hooks/customerCache';
import {
  buildCustomerChanges,
  buildCustomerSchema,
  toCustomerValues,
} from '../utils/customerFields';
import { throwAsFieldError } from '../utils/serverErrors';

export function EditCustomerScreen({ route }: StaticScreenProps<{ customer: CustomerSummary }>) {
  const { t } = useTranslation();
  const { customer } = route.params;
  const isAdmin = useIsAdmin();

  const form = useForm({
    initialValues: { ...toCustomerValues(customer), marketingOptOut: customer.marketingOptOut },
    schema: buildCustomerSchema({
      isBirthdayRequired: customer.birthday !== null,
      currentPhone: customer.phone,
    }),
    async onSubmit(values) {
      const body = buildCustomerChanges(customer, values);
      const { data } = await api
        .updateCustomer({
          path: { customerId: customer.id },
          body,
          headers: createIdempotencyHeaders(),
        })
        .catch(throwAsFieldError);
      cacheEditedCustomer(data);
      return { message: t('customers.edit.saved') };
    },
  });

  return (
    <DetailScreen
      title={t('customers.edit.title')}
      subtitle={formatPhone(customer.phone)}
      footer={<SubmitArea form={form} submitLabel={t('common.save')} isOnlineOnly />}
    >
      <ScrollBody>
        <NameField bindField={form.bindField} autoFocus />
        <BirthdayField bindField={form.bindField} />
        {isAdmin && <PhoneField bindField={form.bindField} />}
        <CheckboxField
          {...form.bindField('marketingOptOut')}
          label={t('customers.edit.optOut')}
          hint={t('customers.edit.optOutHint')}
        />
      </ScrollBody>
    </DetailScreen>
  );
}
