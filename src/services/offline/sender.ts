import { useConnectivityStore } from '../../stores/connectivity';
import { getSession, useSessionStore } from '../../stores/session';
import { useWriteQueueStore } from '../../stores/writeQueue';
import { queryClient } from './queryClient';
import { getWrites } from './queueStorage';
import { lockRecords, resetRecordLocks } from './recordLocks';
import type { SendContext } from './responses';
import { sendWrite, type SendOutcome } from './sendWrite';
import { isWaiting, type QueuedWrite } from './writes';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface Sender {
  /** Skips the current retry delay. */
  sendNow: () => void;
  stop: () => void;
}

/** Sends the signed-in account's waiting writes in order, one at a time. */
export function startSender(context: SendContext): Sender {
  let isSending = false;
  let isStopped = false;
  let failedAttemptCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function drainQueue(): Promise<void> {
    let needsRefetch = false;
    for (let write = findNextWrite(); write && !isStopped; write = findNextWrite()) {
      const outcome = await attemptWrite(write);
      if (outcome === 'skipped') continue;
      if (outcome === 'retry') {
        scheduleRetry();
        break;
      }
      failedAttemptCount = 0;
      needsRefetch ||= outcome === 'settled';
    }
    isSending = false;
    if (needsRefetch && !isStopped)
      await queryClient.refetchQueries({ type: 'active', stale: true });
  }

  async function attemptWrite(write: QueuedWrite): Promise<SendOutcome | 'skipped'> {
    try {
      // A user action that held the lock may have changed the write, or which write is next.
      return await lockRecords([write.recordId], async () =>
        findNextWrite() === write ? sendWrite(write, context) : 'skipped',
      );
    } catch (error) {
      context.crashReporter.reportError(error);
      return 'retry';
    }
  }

  function scheduleRetry(): void {
    if (isStopped) return;
    retryTimer = setTimeout(sendNow, calculateRetryDelay(failedAttemptCount));
    failedAttemptCount += 1;
  }

  function sendNow(): void {
    if (isSending || isStopped) return;
    clearTimeout(retryTimer);
    isSending = true;
    void drainQueue();
  }

  const unsubscribers = [
    useWriteQueueStore.subscribe(sendNow),
    useSessionStore.subscribe(() => {
      failedAttemptCount = 0;
      sendNow();
    }),
    useConnectivityStore.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) sendNow();
    }),
  ];
  sendNow();

  return {
    sendNow,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      resetRecordLocks();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Exponential backoff with jitter, so that the phones of a chain do not retry together. */
export function calculateRetryDelay(failedAttemptCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failedAttemptCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function findNextWrite(): QueuedWrite | undefined {
  const ownerId = getSession()?.profile.id;
  return getWrites().find((write) => isWaiting(write, ownerId));
}
