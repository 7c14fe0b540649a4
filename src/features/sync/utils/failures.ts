import { i18n } from '../../../i18n';
import { describeErrorCode } from '../../../i18n/describeError';
import { hasFieldProblem } from '../../../services/api';
import type { QueuedWrite } from '../../../services/offline';

export type Remedy = 'discard' | 'edit' | 'retry' | 'redirect' | 'redate' | 'dropCorrection';

/** The actions that can resolve a failed write, the main one last. */
export function listRemedies(write: QueuedWrite): Remedy[] {
  if (isTooOld(write)) return isCount(write) ? ['discard'] : ['discard', 'redate'];
  if (write.failure?.code === 'idempotency_key_reused') return ['dropCorrection'];
  return ['discard', 'edit', write.failure?.code === 'item_exists' ? 'redirect' : 'retry'];
}

export function describeFailure(write: QueuedWrite): string {
  if (isTooOld(write)) {
    return i18n.t(isCount(write) ? 'sync.tooOld.countReason' : 'sync.tooOld.reason');
  }
  return write.failure ? describeErrorCode(write.failure) : '';
}

function isTooOld({ failure }: QueuedWrite): boolean {
  return failure !== null && hasFieldProblem(failure, 'occurredAt', 'too_old');
}

/** An old count under today's date would overwrite every movement since. */
function isCount(write: QueuedWrite): boolean {
  return write.kind === 'createMovement' && write.body.type === 'correction';
}
