/** Lets a form wait briefly for the server's answer to its write. */
import type { ApiError } from '../api';

const ANSWER_TIMEOUT_MS = 1500;

export type Answer =
  { status: 'applied' } | { status: 'pending' } | { status: 'rejected'; error: ApiError };

interface WaitingForm {
  answer: (answer: Answer) => void;
  /** Returns the queue to its state before the form's write. */
  rollBack: () => Promise<void>;
  timer: ReturnType<typeof setTimeout>;
}

const formsByWriteId = new Map<string, WaitingForm>();

export function waitForAnswer(writeId: string, rollBack: () => Promise<void>): Promise<Answer> {
  return new Promise((answer) => {
    const timer = setTimeout(
      () => claimWaitingForm(writeId)?.answer({ status: 'pending' }),
      ANSWER_TIMEOUT_MS,
    );
    formsByWriteId.set(writeId, { answer, rollBack, timer });
  });
}

/** Stops the timeout of the form, if it is still waiting. The caller must answer it. */
export function claimWaitingForm(writeId: string): Omit<WaitingForm, 'timer'> | undefined {
  const form = formsByWriteId.get(writeId);
  formsByWriteId.delete(writeId);
  clearTimeout(form?.timer);
  return form;
}
