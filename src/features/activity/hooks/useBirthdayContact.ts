import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback';
import type { Customer } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { formatPhone } from '../../../utils/phone';
import { useOutletNames, useOutletScope } from '../../outlets';
import { buildGreeting, buildWhatsAppUrl } from '../utils/birthdays';

interface BirthdayContact {
  callCustomer: () => Promise<void>;
  draftGreeting: () => Promise<void>;
}

export function useBirthdayContact(customer: Customer, isToday: boolean): BirthdayContact {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();
  const { outlet } = useOutletScope();
  const getOutletName = useOutletNames();

  async function openLink(url: string, failure: 'cannotDial' | 'cannotOpenWhatsApp') {
    if (await links.openUrl(url)) return;
    toast.showError(t(`activity.birthdays.${failure}`, { phone: formatPhone(customer.phone) }));
  }

  return {
    callCustomer: () => openLink(`tel:${customer.phone}`, 'cannotDial'),
    draftGreeting() {
      const outletName = outlet?.name ?? getOutletName(customer.firstOutletId);
      const greeting = buildGreeting({ name: customer.name, outletName, isToday });
      return openLink(buildWhatsAppUrl(customer.phone, greeting), 'cannotOpenWhatsApp');
    },
  };
}
