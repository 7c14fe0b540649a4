import { formatPhone } from '../../../utils/phone';

export function getCustomerDisplayName(customer: { name?: string | null; phone: string }): string {
  return customer.name || formatPhone(customer.phone);
}
