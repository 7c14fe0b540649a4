import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';

import { submitWrite, type WriteRequest } from '../services/offline';
import { startServices } from '../services/startServices';
import { useConnectivityStore } from '../stores/connectivity';
import { createFakeDevice } from './fakeDevice';
import { API_URL, buildErrorReply, type MockReply } from './mockApi';
import { mockBackend, storeSession } from './mockBackend';
import { BANGSAR, WORKER } from './records';

export const CREDENTIALS = { email: 'staff@example.test', password: 'password' };
export const MOVEMENTS = 'POST /items/lager/movements';
export const APPLIED = { status: 201, body: { item: {}, movement: {} } };
export const ONLY_THREE = buildErrorReply(409, 'insufficient_stock', { available: 3 });

export function buildRequest(kind: string, recordId: string, body = {}): WriteRequest {
  return { kind, recordId, recordLabel: recordId, outletId: BANGSAR.id, body } as WriteRequest;
}

export function buildMovement(quantity: number, itemId = 'lager'): WriteRequest {
  return buildRequest('createMovement', itemId, { type: 'out', reason: 'sale', quantity });
}

/** The app's services without its screens, on fake timers, signed in as the worker. */
export class ServiceHarness {
  readonly device = createFakeDevice();
  readonly server = mockBackend(WORKER);
  readonly responseHandlers = {
    createItem: jest.fn(),
    createMovement: jest.fn(),
    registerCustomer: jest.fn(),
    logVisit: jest.fn(),
    createPointsEntry: jest.fn(),
  };
  private stopServices?: () => void;

  static async start(): Promise<ServiceHarness> {
    jest.useFakeTimers();
    await AsyncStorage.clear();
    const harness = new ServiceHarness();
    harness.server.on(MOVEMENTS, APPLIED);
    await storeSession(harness.device, WORKER);
    await harness.restart();
    return harness;
  }

  stop(): void {
    this.stopServices?.();
    jest.useRealTimers();
  }

  /** Like a kill, it stores nothing that was only in memory. */
  async restart(): Promise<void> {
    const { device, responseHandlers } = this;
    this.stopServices?.();
    this.stopServices = await startServices({ device, apiUrl: API_URL, responseHandlers });
    await jest.advanceTimersByTimeAsync(0);
  }

  async queueOffline(...requests: WriteRequest[]): Promise<void> {
    this.server.isUnreachable = true;
    useConnectivityStore.setState({ isOnline: false });
    for (const request of requests) await submitWrite(request);
    await jest.advanceTimersByTimeAsync(0);
  }

  async reconnect(): Promise<void> {
    this.server.isUnreachable = false;
    await jest.advanceTimersByTimeAsync(5000);
  }

  /** The last reply is repeated. */
  replyInTurn(route: string, ...replies: MockReply[]): void {
    this.server.on(route, () => (replies.length > 1 ? replies.shift() : replies[0]) ?? {});
  }

  /** Leaves the next request in flight until the returned function is given its reply. */
  holdReply(route: string): (reply: MockReply) => Promise<void> {
    let release: (reply: MockReply) => void;
    const reply = new Promise<MockReply>((resolve) => (release = resolve));
    this.server.on(route, () => reply);
    return async (heldReply) => {
      release(heldReply);
      await jest.advanceTimersByTimeAsync(0);
    };
  }

  changeAppState(state: AppStateStatus): void {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  }

  getSentQuantities(): number[] {
    const requests = this.server.getRequests(MOVEMENTS);
    return requests.map(({ body }) => (body as { quantity: number }).quantity);
  }
}
