import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { SubmitArea, useForm, type FormSuccess } from '../../../components/forms';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import { useInitialWrite } from '../../../hooks/useQueuedWrites';
import { submitWrite } from '../../../services/offline';
import { getIsOnline } from '../../../stores/connectivity';
import { normalizePhone } from '../../../utils/phone';
import { OutletField, outletRule, useOutletNames, useOutletScope } from '../../outlets';
import { BirthdayField, NameField, PhoneField } from '../components/CustomerFields';
import { PrivacyNotice } from '../components/PrivacyNotice';
import { useDirectoryStore } from '../directory/directoryStore';
import { useWritesByCustomerId } from '../hooks/usePendingWrites';
import { buildCustomerSchema, readCustomerValues, toCustomerValues } from '../utils/customerFields';
import { getCustomerDisplayName } from '../utils/displayName';
import { findPendingRegistration } from '../utils/pendingWrites';
import { throwAsFieldError } from '../utils/serverErrors';

const schema = buildCustomerSchema().concat(object({ outletId: outletRule }));

/** `phone` and `name` are the text of a search that found nobody. */
type Props = StaticScreenProps<{ phone?: string; name?: string; editedWriteId?: string }>;

export function RegisterCustomerScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editedWriteId, ...searchedValues } = route.params;
  const editedWrite = useInitialWrite(editedWriteId);
  const editedBody = editedWrite?.kind === 'registerCustomer' ? editedWrite.body : undefined;
  const { outlet } = useOutletScope();
  const getOutletName = useOutletNames();
  const writesByCustomerId = useWritesByCustomerId();
  const initialOutletId = editedBody?.outletId ?? outlet?.id ?? '';
  const hasSearchedPhone = normalizePhone(searchedValues.phone ?? '') !== null;

  /** Online, the server decides: the directory's customer may have been deleted since. */
  function findKnownId(phone: string): string | undefined {
    const pendingCustomers = [...writesByCustomerId.values()].map(findPendingRegistration);
    const storedCustomers = getIsOnline() ? [] : useDirectoryStore.getState().customers;
    return [...pendingCustomers, ...storedCustomers].find((known) => known?.phone === phone)?.id;
  }

  function buildSuccess(customerId: string, message: string, isPending = false): FormSuccess {
    const leave = () => navigation.dispatch(StackActions.replace('CustomerDetail', { customerId }));
    return { message, isPending, leave };
  }

  const form = useForm({
    initialValues: {
      ...toCustomerValues(editedBody ?? { phone: '' }),
      ...searchedValues,
      outletId: initialOutletId,
    },
    schema,
    async onSubmit({ outletId, ...values }) {
      const { birthday, ...fields } = readCustomerValues(values);
      if (!birthday) throw new Error('The schema accepted a registration without a birthday');
      // An edited write is always sent, since other writes may depend on it.
      const knownId = editedWrite ? undefined : findKnownId(fields.phone);
      if (knownId) return buildSuccess(knownId, t('customers.register.alreadyRegistered'));

      const recordId = editedWrite?.recordId ?? randomUUID();
      const name = getCustomerDisplayName(fields);
      const body = { ...fields, birthday, outletId };
      const result = await submitWrite(
        { kind: 'registerCustomer', recordId, recordLabel: name, outletId, body },
        editedWriteId,
      ).catch(throwAsFieldError);
      const isNew = result.recordId === recordId;
      const message = isNew
        ? t('customers.register.registered', { name })
        : t('customers.register.alreadyRegistered');
      return buildSuccess(result.recordId, message, result.isPending);
    },
  });

  return (
    <DetailScreen
      title={t('customers.register.title')}
      subtitle={getOutletName(initialOutletId)}
      footer={<SubmitArea form={form} submitLabel={t('customers.register.title')} />}
    >
      <ScrollBody>
        <PhoneField bindField={form.bindField} autoFocus={!hasSearchedPhone} />
        <BirthdayField bindField={form.bindField} autoFocus={hasSearchedPhone} />
        {initialOutletId === '' && <OutletField {...form.bindField('outletId')} />}
        <NameField bindField={form.bindField} />
        <PrivacyNotice />
      </ScrollBody>
    </DetailScreen>
  );
}
