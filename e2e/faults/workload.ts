import { randomUUID } from 'node:crypto';

import type { WriteRequest } from '../../src/services/offline';
import { Random } from './random';

const FIRST_PHONE_NUMBER = 60123450000;
const KIND_PROBABILITIES = {
  createItem: 0.03,
  registerCustomer: 0.05,
  stockIn: 0.14,
  stockOut: 0.3,
  count: 0.05,
  logVisit: 0.25,
};

/** A change to a quantity or balance, and its result. */
export type LedgerRow = [change: number, result: number];

interface ModelRecord {
  id: string;
  /** The item's name or the customer's phone number. */
  uniqueKey: string;
  ledger: LedgerRow[];
}

/** Generates mixed writes, and models what applying each one once, in order, must give. */
export class Workload {
  readonly items: ModelRecord[] = [];
  readonly customers: ModelRecord[] = [];
  private readonly random: Random;
  /** Ids of registrations whose phone number was already known. */
  private readonly duplicateCustomers = new Map<string, ModelRecord>();

  constructor(
    private readonly outletId: string,
    seed: string,
  ) {
    this.random = new Random(`${seed}:workload`);
  }

  /** The app's screens name a duplicate registration's id only until the app restarts. */
  forgetDuplicateIds(): void {
    this.duplicateCustomers.clear();
  }

  generateRequest(recordLabel: string): WriteRequest {
    const { random, outletId } = this;
    const kind = random.drawKey(KIND_PROBABILITIES) ?? 'redeem';
    const itemId = random.drawElement(this.items)?.id;
    const customerIds = [...this.customers.map(({ id }) => id), ...this.duplicateCustomers.keys()];
    const customerId = random.drawElement(customerIds.slice(-12));
    const amount = random.drawInteger(1, 20);
    const common = { recordLabel, outletId };

    if (kind === 'createItem' || !itemId) {
      const name = `Item ${random.drawInteger(1, 40)}`;
      const body = {
        outletId,
        name,
        category: 'beer',
        unit: 'can',
        openingQuantity: amount,
      } as const;
      return { ...common, kind: 'createItem', recordId: randomUUID(), body };
    }
    if (kind === 'registerCustomer' || !customerId) {
      const phone = `+${FIRST_PHONE_NUMBER + random.drawInteger(1, 40)}`;
      const body = { outletId, phone, birthday: { day: 14, month: 3 } };
      return { ...common, kind: 'registerCustomer', recordId: randomUUID(), body };
    }
    if (kind === 'logVisit') {
      const body = { outletId, spendSen: amount * 100 + 90 };
      return { ...common, kind, recordId: customerId, body };
    }
    if (kind === 'redeem') {
      const body = { outletId, type: 'redeem', points: amount } as const;
      return { ...common, kind: 'createPointsEntry', recordId: customerId, body };
    }
    const bodies = {
      stockIn: { type: 'in', reason: 'delivery', quantity: amount },
      stockOut: { type: 'out', reason: 'sale', quantity: Math.ceil(amount / 2) },
      count: { type: 'correction', reason: 'count', countedQuantity: amount },
    } as const;
    return { ...common, kind: 'createMovement', recordId: itemId, body: bodies[kind] };
  }

  /** Returns whether the server must accept `request`. */
  applyRequest({ kind, recordId, body }: WriteRequest): boolean {
    if (kind === 'createItem') {
      if (this.items.some((item) => item.uniqueKey === body.name)) return false;
      const ledger: LedgerRow[] = [[body.openingQuantity, body.openingQuantity]];
      this.items.push({ id: recordId, uniqueKey: body.name, ledger });
      return true;
    }
    if (kind === 'registerCustomer') {
      const existing = this.customers.find((customer) => customer.uniqueKey === body.phone);
      if (existing) this.duplicateCustomers.set(recordId, existing);
      else this.customers.push({ id: recordId, uniqueKey: body.phone, ledger: [] });
      return true;
    }

    const { ledger } = this.getRecord(recordId);
    const total = ledger.at(-1)?.[1] ?? 0;
    let change: number;
    if (kind === 'logVisit') change = Math.floor(body.spendSen / 100);
    else if (kind === 'createPointsEntry') change = -body.points;
    else if (body.countedQuantity !== undefined) change = body.countedQuantity - total;
    else change = (body.quantity ?? 0) * (body.type === 'in' ? 1 : -1);

    if (total + change < 0) return false;
    if (change !== 0) ledger.push([change, total + change]);
    return true;
  }

  private getRecord(recordId: string): ModelRecord {
    const record =
      this.duplicateCustomers.get(recordId) ??
      [...this.items, ...this.customers].find(({ id }) => id === recordId);
    if (!record) throw new Error(`recordId ${recordId} is not in the model.`);
    return record;
  }
}
