import * as sdk from '../../src/services/api/generated';
import type { Client } from '../../src/services/api/generated/client';
import type { TestServer } from './server';
import { type Credentials, PASSWORD } from './staff';

interface Identified {
  id: string;
}

type StaffFields = Omit<sdk.StaffProfile, 'id'>;
type TestStaff = sdk.StaffProfile & Credentials;

/** Creates a test's starting records. API calls are made as the admin. */
export class Arrange {
  private staffCount = 0;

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
}
