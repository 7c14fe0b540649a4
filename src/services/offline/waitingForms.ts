/** Lets a form wait briefly for the server's answer to its write. */
import type { ApiError } from '../api';

const ANSWER_TIMEOUT_MS = 1500;

export type Answer =
  { status: 'applied' } | { status: 'pending' } | { status: 'rejected'; error: ApiError };

interface WaitingForm {
  resolve: (answer: Answer) => void;
  timer: ReturnType<typeof setTimeout>;
}

const formsByWriteId = new Map<string, WaitingForm>();

export function waitForAnswer(writeId: string): Promise<Answer> {
  return new Promise((resolve) => {
    const timer = setTimeout(
      () => claimWaitingForm(writeId)?.({ status: 'pending' }),
      ANSWER_TIMEOUT_MS,
    );
    formsByWriteId.set(writeId, { resolve, timer });
  });
}

/** Stops the form's timeout and returns the function that answers it, if it is still waiting. */
export function claimWaitingForm(writeId: string): ((answer: Answer) => void) | undefined {
  const form = formsByWriteId.get(writeId);
  formsByWriteId.delete(writeId);
  clearTimeout(form?.timer);
  return form?.resolve;
}
