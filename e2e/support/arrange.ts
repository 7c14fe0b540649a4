import * as sdk from '../../src/services/api/generated';
import type { Client } from '../../src/services/api/generated/client';
import type { TestServer } from './server';
import { type Credentials, PASSWORD } from './staff';

const FIRST_PHONE_NUMBER = 60123456789;

interface Identified {
  id: string;
}

type StaffFields = Pick<sdk.StaffProfile, 'email' | 'displayName' | 'role' | 'outletId' | 'active'>;
type TestStaff = Identified & StaffFields & Credentials;

/** Creates a test's starting records. API calls are made as the admin. */
export class Arrange {
  private staffCount = 0;
  private customerCount = 0;

  constructor(
    private readonly server: TestServer,
    private readonly client: Client,
  ) {}

  async createOutlet(name = 'Outlet A') {
    return (await sdk.createOutlet({ client: this.client, body: { name } })).data;
  }

  /** Creates a worker who has a password, without the invitation. `fields` can make an admin. */
  async createWorker(outlet: Identified, fields: Partial<StaffFields> = {}): Promise<TestStaff> {
    this.staffCount += 1;
    const staff = {
      email: `worker${this.staffCount}@example.test`,
      displayName: `Worker ${this.staffCount}`,
      role: 'worker' as const,
      outletId: outlet.id,
      active: true,
      password: PASSWORD,
      ...fields,
    };
    const { data } = await this.server.control.post<Identified>('/staff', staff);
    return { ...staff, id: data.id };
  }

  async createItem(outlet: Identified, fields: Partial<sdk.ItemCreateRequest> = {}) {
    const body: sdk.ItemCreateRequest = {
      outletId: outlet.id,
      name: 'Tiger Beer 320ml',
      category: 'beer',
      unit: 'can',
      openingQuantity: 10,
      lowThreshold: 5,
      ...fields,
    };
    return (await sdk.createItem({ client: this.client, body })).data;
  }

  async createMovement(item: Identified, body: sdk.MovementCreateRequest) {
    const path = { itemId: item.id };
    return (await sdk.createMovement({ client: this.client, path, body })).data;
  }

  /** The items must be of one outlet, which is the sender. */
  async sendTransfer(toOutlet: Identified, lines: [item: sdk.Item, quantity: number][]) {
    const body: sdk.TransferCreateRequest = {
      fromOutletId: lines[0]?.[0].outletId ?? '',
      toOutletId: toOutlet.id,
      lines: lines.map(([item, quantity]) => ({ itemId: item.id, quantity })),
    };
    return (await sdk.sendTransfer({ client: this.client, body })).data;
  }

  /** The default phone numbers are 012-345 6789, 012-345 6790 and so on. */
  async registerCustomer(outlet: Identified, fields: Partial<sdk.CustomerCreateRequest> = {}) {
    const body: sdk.CustomerCreateRequest = {
      outletId: outlet.id,
      phone: `+${FIRST_PHONE_NUMBER + this.customerCount}`,
      birthday: { day: 14, month: 3 },
      ...fields,
    };
    this.customerCount += 1;
    return (await sdk.registerCustomer({ client: this.client, body })).data;
  }

  async logVisit(
    customer: Identified,
    outlet: Identified,
    fields: Partial<sdk.VisitCreateRequest> = {},
  ) {
    const path = { customerId: customer.id };
    const body = { outletId: outlet.id, spendSen: 4590, ...fields };
    return (await sdk.logVisit({ client: this.client, path, body })).data;
  }
}
