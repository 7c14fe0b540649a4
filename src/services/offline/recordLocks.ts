const lastTaskByRecordId = new Map<string, Promise<unknown>>();

/**
 * Runs `task` after every earlier task on any of `recordIds`. The sender holds a record's lock
 * for a whole attempt, so that no user action changes a write while its request is in flight.
 */
export async function lockRecords<Result>(
  recordIds: string[],
  task: () => Promise<Result>,
): Promise<Result> {
  const result = Promise.allSettled(recordIds.map((id) => lastTaskByRecordId.get(id))).then(task);
  for (const id of recordIds) lastTaskByRecordId.set(id, result);
  try {
    return await result;
  } finally {
    for (const id of recordIds) {
      if (lastTaskByRecordId.get(id) === result) lastTaskByRecordId.delete(id);
    }
  }
}

/** Releases the locks of a stopped sender, whose request may never settle. */
export function resetRecordLocks(): void {
  lastTaskByRecordId.clear();
}
