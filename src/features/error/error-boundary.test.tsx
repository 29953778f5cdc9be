import { screen } from 'expo-router/testing-library';
import { buildData, buildTask } from '@test/builders';
import { press } from '@test/press';
import { renderApp } from '@test/render-app';

/** Opens a date picker that throws while rendering. */
async function openErrorScreen() {
  const services = await renderApp({
    data: buildData({
      tasks: [buildTask({ title: 'Water the plants', dueDate: '2027-01-11' })],
      feedbackDraft: { category: 'idea', message: 'Half a thought' },
    }),
    url: '/task/new',
  });
  services.DateTimePicker.state.setState({ isThrowing: true });
  await press('Pick a date', 'radio');
  return services;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.mocked(console.error).mockRestore());

it('says that the data is kept', async () => {
  await openErrorScreen();
  expect(screen.getByText(/all your data are safe/)).toBeOnTheScreen();
});

it('shows the failed screen again on "Try again"', async () => {
  await openErrorScreen();
  await press('Try again');
  expect(screen.getByRole('radio', { name: 'Pick a date' })).toBeOnTheScreen();
});

it('has Home under the screen that "Try again" shows', async () => {
  await openErrorScreen();
  await press('Try again');
  await press('Cancel');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('opens Home with the tasks on "Go to Home"', async () => {
  await openErrorScreen();
  await press('Go to Home');
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('checkbox', { name: 'Water the plants' })).toBeOnTheScreen();
});

it('opens feedback with the bug category', async () => {
  await openErrorScreen();
  await press('Send feedback');
  expect(screen.getByRole('radio', { name: 'Bug' })).toBeChecked();
});

it('reports the existing draft and nothing of the error', async () => {
  const services = await openErrorScreen();
  await press('Send feedback');
  await press('Copy');
  expect(services.mail.state.getState().clipboardText).toBe(
    `Half a thought\n\nCategory: Bug\nApp version: ${services.buildConfig.version}`,
  );
});

it('shows toasts without the root layout', async () => {
  await openErrorScreen();
  await press('Send feedback');
  await press('Copy');
  expect(screen.getByText('The text was copied.')).toBeOnTheScreen();
});

it('returns from feedback to the error screen', async () => {
  await openErrorScreen();
  await press('Send feedback');
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});
