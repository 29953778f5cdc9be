import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTimers } from './render-app';

/** Presses a control and waits for the promises that it starts. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
}
