import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInitialWrite } from '../../../hooks/useQueuedWrites';
import { ApiError } from '../../../services/api';
import { submitWrite, type QueuedWrite, type WriteRequest } from '../../../services/offline';
import { getIsOnline } from '../../../stores/connectivity';
import { useOutletNames, useOutletScope } from '../../outlets';
import { getCustomerDisplayName } from '../utils/displayName';
import { throwAsFieldError } from '../utils/serverErrors';
import { useCustomer } from './useCustomer';

export type CounterParams = {
  customerId: string;
  editedWriteId?: string;
};

type CounterRequest =
  | Pick<WriteRequest<'logVisit'>, 'kind' | 'body'>
  | Pick<WriteRequest<'createPointsEntry'>, 'kind' | 'body'>;

interface CounterContext {
  subtitle: string;
  /** Undefined when the phone does not know the customer. */
  balance: number | undefined;
  /** Empty under "All outlets", where the form asks for one. */
  outletId: string;
  editedWrite: QueuedWrite | undefined;
  /** `debitPoints` is what the write takes from the balance. Offline, the balance must cover it. */
  submit: (request: CounterRequest, debitPoints?: number) => Promise<{ isPending: boolean }>;
}

/** What the forms for a visit, a redemption and an adjustment share. */
export function useCounterContext({ customerId, editedWriteId }: CounterParams): CounterContext {
  const { t } = useTranslation();
  const editedWrite = useInitialWrite(editedWriteId);
  const waitingWrite = editedWrite?.failure ? undefined : editedWrite;
  const { customer } = useCustomer(customerId, waitingWrite?.sequence);
  // Read once, because the cached balance includes `waitingWrite` as soon as it is acknowledged.
  const [balanceBeforeWrite] = useState(waitingWrite && customer?.pointsBalance);
  const { outlet } = useOutletScope();
  const getOutletName = useOutletNames();
  const outletId = editedWrite?.outletId ?? outlet?.id ?? '';
  const name = customer ? getCustomerDisplayName(customer) : (editedWrite?.recordLabel ?? '');
  // A queued write counts in the customer's balance at once, and the preview must not add it again.
  const [balanceAtSubmit, setBalanceAtSubmit] = useState<number>();
  const balance = balanceBeforeWrite ?? balanceAtSubmit ?? customer?.pointsBalance;

  async function queueWrite(request: CounterRequest, debitPoints: number) {
    if (!getIsOnline() && balance !== undefined && debitPoints > balance) {
      throw new ApiError('insufficient_points', { details: { available: balance } });
    }
    setBalanceAtSubmit(balance);
    return submitWrite(
      { ...request, recordId: customerId, recordLabel: name, outletId: request.body.outletId },
      editedWriteId,
    );
  }

  return {
    subtitle: outletId
      ? t('customers.form.subtitle', { name, outlet: getOutletName(outletId) })
      : name,
    balance,
    outletId,
    editedWrite,
    submit: (request, debitPoints = 0) =>
      queueWrite(request, debitPoints).catch((error: unknown) => {
        setBalanceAtSubmit(undefined);
        return throwAsFieldError(error);
      }),
  };
}
