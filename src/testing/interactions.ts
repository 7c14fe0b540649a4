import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const FLUSH_ROUND_COUNT = 3;

/**
 * Lets validation, storage and mocked requests finish inside act(). Each round renders what the
 * last one changed, and a query reports its result only in the timer after its request.
 */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));
  }
}

/** Presses the topmost control with this role and name, once it appears. */
export async function press(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'menuitem' = 'button',
): Promise<void> {
  const [topmost] = (await screen.findAllByRole(role, { name })).reverse();
  if (topmost) fireEvent.press(topmost);
  await flushUpdates();
  if (role === 'tab') await waitForTabTransition();
}

/** The tab navigator sets its state after one animation frame and a further timeout of 32 ms. */
export async function waitForTabTransition(): Promise<void> {
  await act(async () => {
    for (const delayMs of [16, 32]) await new Promise((resolve) => setTimeout(resolve, delayMs));
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([event, listener]) => event === 'change' && listener(state)));
  await flushUpdates();
}
