import { setImmediate, setTimeout } from 'node:timers/promises';

import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { QueuedWrite, WriteRequest } from '../../src/services/offline';
import { createFakeDevice } from '../../src/testing/fakeDevice';
import type { Credentials } from '../support/staff';
import { loadAppProcess, type StorageOperation } from './appProcess';
import { Random } from './random';

const NETWORK_FAULTS = {
  droppedRequest: 0.05,
  lostReply: 0.06,
  errorBeforeCommit: 0.04,
  errorAfterCommit: 0.03,
  revokedToken: 0.008,
  killAfterCommit: 0.01,
};
const DISK_FAULTS = { diskError: 0.01, killBeforeDiskAccess: 0.004, killAfterDiskAccess: 0.004 };
const DISK_ERROR_MESSAGE = 'disk I/O error';
const FOREGROUND_INTERVAL_MS = 2;

/** What the form that submitted a write learned. `interrupted`: the app was killed first. */
export type FormOutcome = 'saved' | 'rejected' | 'notStored' | 'interrupted';

const sendOverHttp = getAdapter('http');
const waitForever = () => new Promise<never>(() => {});

/** The app's real services on a disk and a network that fail, in a process that gets killed. */
export class FaultyPhone {
  isOffline = false;
  startCount = 0;
  readonly faultCounts = new Map<string, number>();
  /** The `recordLabel` of every write that has been on the disk. */
  readonly storedLabels = new Set<string>();
  /** The `recordLabel` of each write that the server applied, in the order of their commits. */
  readonly appliedLabels = new Set<string>();

  private readonly disk = new Map<string, string>();
  private readonly notedKeys = new Set<string>();
  private readonly labelsByOccurredAt = new Map<string, string>();
  private readonly device = createFakeDevice();
  private readonly networkRandom: Random;
  private readonly diskRandom: Random;
  private process?: ReturnType<typeof loadAppProcess>;
  private lifetime = new AbortController();

  constructor(
    private readonly origin: string,
    private readonly credentials: Credentials,
    seed: string,
  ) {
    this.networkRandom = new Random(`${seed}:network`);
    this.diskRandom = new Random(`${seed}:disk`);
  }

  /** Starts the app and signs in, as often as it takes. */
  async openApp(): Promise<ReturnType<typeof loadAppProcess>> {
    while (!this.process?.getSession()) {
      const step = this.process?.signIn(this.device, this.credentials) ?? this.startProcess();
      await this.runUntilKilled(step).catch((error: Error) => {
        if (error.message !== DISK_ERROR_MESSAGE) throw error;
        this.kill();
      });
    }
    return this.process;
  }

  async submit(request: WriteRequest): Promise<FormOutcome> {
    const app = await this.openApp();
    const outcome = app.submitWrite(request).then(
      () => 'saved' as const,
      ({ status }: { status: number | null }) => (status === null ? 'notStored' : 'rejected'),
    );
    return (await this.runUntilKilled(outcome)) ?? 'interrupted';
  }

  /** Resolves to the writes in Failed sync, once none is waiting. */
  async drainQueue(): Promise<QueuedWrite[]> {
    for (;;) {
      const writes = (await this.openApp()).getWrites();
      if (writes.every((write) => write.failure)) return writes;
      await setTimeout(FOREGROUND_INTERVAL_MS);
    }
  }

  kill(): void {
    this.process = undefined;
    this.lifetime.abort();
  }

  private async startProcess(): Promise<void> {
    this.startCount += 1;
    this.lifetime = new AbortController();
    const { signal } = this.lifetime;
    const app = loadAppProcess(this.createDisk(signal), (config) => this.send(config, signal));
    const stopServices = await app.start(this.device, this.origin);
    if (signal.aborted) return stopServices();
    // Coming to the foreground skips the retry delay, which would make the test take an hour.
    const timer = setInterval(app.moveToForeground, FOREGROUND_INTERVAL_MS);
    signal.addEventListener('abort', () => {
      clearInterval(timer);
      stopServices();
    });
    this.process = app;
  }

  private runUntilKilled<Result>(task: Promise<Result>): Promise<Result | undefined> {
    const { signal } = this.lifetime;
    return new Promise((resolve, reject) => {
      signal.onabort = () => resolve(undefined);
      if (signal.aborted) resolve(undefined);
      task.then(resolve, reject);
    });
  }

  private drawFault<Fault extends string>(random: Random, faults: Record<Fault, number>) {
    const fault = random.drawKey(faults);
    if (fault) this.faultCounts.set(fault, (this.faultCounts.get(fault) ?? 0) + 1);
    return fault;
  }

  private createDisk(signal: AbortSignal): StorageOperation {
    return async (apply) => {
      await setImmediate();
      if (signal.aborted) return waitForever();
      const fault = this.drawFault(this.diskRandom, DISK_FAULTS);
      if (fault === 'diskError') throw new Error(DISK_ERROR_MESSAGE);
      if (fault === 'killBeforeDiskAccess') return this.killProcess();
      const result = apply(this.disk);
      this.noteStoredWrites();
      return fault === 'killAfterDiskAccess' ? this.killProcess() : result;
    };
  }

  private noteStoredWrites(): void {
    for (const [key, text] of this.disk) {
      if (!key.startsWith('queue/write/') || this.notedKeys.has(key)) continue;
      const { recordLabel, occurredAt } = JSON.parse(text) as QueuedWrite;
      this.notedKeys.add(key);
      this.storedLabels.add(recordLabel);
      this.labelsByOccurredAt.set(occurredAt, recordLabel);
    }
  }

  private killProcess(): Promise<never> {
    this.kill();
    return waitForever();
  }

  private async send(
    config: InternalAxiosRequestConfig,
    signal: AbortSignal,
  ): Promise<AxiosResponse> {
    if (signal.aborted) return waitForever();
    const request = { ...config, proxy: false as const };
    const isWrite = config.headers.has('Idempotency-Key');
    const reply = isWrite ? this.sendWrite(request, signal) : sendOverHttp(request);
    await Promise.allSettled([reply]);
    return signal.aborted ? waitForever() : reply;
  }

  private async sendWrite(
    config: InternalAxiosRequestConfig,
    signal: AbortSignal,
  ): Promise<AxiosResponse> {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (this.isOffline) throw networkError;
    const fault = this.drawFault(this.networkRandom, NETWORK_FAULTS);
    if (fault === 'droppedRequest') throw networkError;
    if (fault === 'errorBeforeCommit') throw buildServerError(config);
    if (fault === 'revokedToken') {
      await sendOverHttp({ ...config, url: `${this.origin}/auth/logout`, validateStatus: null });
    }

    const reply = sendOverHttp(config);
    const [{ status }] = await Promise.allSettled([reply]);
    const { occurredAt } = JSON.parse(config.data as string) as { occurredAt: string };
    if (status === 'fulfilled')
      this.appliedLabels.add(this.labelsByOccurredAt.get(occurredAt) ?? '');

    if (fault === 'lostReply') throw networkError;
    if (fault === 'errorAfterCommit') throw buildServerError(config);
    if (fault === 'killAfterCommit' && !signal.aborted) this.kill();
    return reply;
  }
}

function buildServerError(config: InternalAxiosRequestConfig): AxiosError {
  const data = { code: 'server_error', message: 'Injected fault.', details: {} };
  const response = { config, status: 500, statusText: '', headers: {}, data };
  return new AxiosError('Server Error', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
}
