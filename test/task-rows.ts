import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTimers } from './render-app';

/** Longer than a row stays after it is checked, unchecked or deleted. */
const ROW_EXIT_TIMEOUT_MS = 1000;

export function pressCheckbox(title: string): void {
  fireEvent.press(screen.getByRole('checkbox', { name: title }));
}

export function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Runs a row's VoiceOver action, the equivalent of a swipe or a long press. */
export function runRowAction(title: string, actionName: 'toggle' | 'delete' | 'menu'): void {
  fireEvent(screen.getByRole('button', { name: title }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function waitForRowExit(): Promise<void> {
  await advanceTimers(ROW_EXIT_TIMEOUT_MS);
}

/** The titles of the rows on screen, sorted, because a recycling list has no tree order. */
export function getRowTitles({ checked }: { checked: boolean }): string[] {
  return screen
    .queryAllByRole('checkbox', { checked })
    .map((checkbox) => checkbox.props.accessibilityLabel)
    .sort();
}

export function submitQuickAdd(text: string): void {
  const field = screen.getByLabelText('Add a task');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}
