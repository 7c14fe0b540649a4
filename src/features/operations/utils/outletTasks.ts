import { ALL_OUTLETS } from '../../../stores/selectedOutlet';
import type { DraftKind } from './draft';

/** Work that is done at exactly one outlet. */
export type OutletTask = DraftKind | 'reorder';

/** The name and params of the task's route. Under "All outlets", that route asks which outlet. */
export function getOutletRoute(task: OutletTask, outletId: string): [name: string, params: object] {
  if (outletId === ALL_OUTLETS) return ['TaskOutlet', { task }];
  return task === 'reorder'
    ? ['ReorderList', { outletId }]
    : ['LineEditor', { kind: task, outletId }];
}
