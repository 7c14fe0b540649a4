import { login } from '../../src/services/api/generated';
import { type Client, createClient } from '../../src/services/api/generated/client';
import type { Credentials } from './staff';

/** Signs in over HTTP. Pass the result to a generated function as its `client` option. */
export async function createApiClient(origin: string, credentials: Credentials): Promise<Client> {
  const { email, password } = credentials;
  const client = createClient({ baseURL: origin, proxy: false, throwOnError: true });
  const { data: session } = await login({ client, body: { email, password } });
  client.setConfig({ headers: { Authorization: `Bearer ${session.token}` } });
  return client;
}
