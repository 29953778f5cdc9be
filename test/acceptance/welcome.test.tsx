import { fireEvent, screen } from 'expo-router/testing-library';
import { DAY_MS } from '@/core/domain/local-date';
import { MONDAY_MORNING } from '@test/builders';
import { press } from '@test/press';
import { advanceTimers, readSavedData, relaunchApp, renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-store';

async function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Pet name'), name);
  await advanceTimers(0);
}

async function pickTime(time: string) {
  await press(/^Morning rundown/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), time);
  await press('Done');
}

async function continueToPermission() {
  await press('Continue');
  await press('Continue');
}

it('check 1: a fresh install ends on Home with the named pet, calm, and no tasks', async () => {
  await renderApp();
  await typeName('Mochi');
  await continueToPermission();
  await press('Turn on notifications');
  await press('Later');
  expect(screen.getByText('Mochi is calm')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Mood' })).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByText(/^Add your first task/)).toBeOnTheScreen();
});

it('defaults to Buddy and 08:00', async () => {
  const services = await renderApp();
  await continueToPermission();
  await press('Not now');
  await press('Later');
  expect(await readSavedData(services)).toMatchObject({
    pet: { name: 'Buddy' },
    settings: { rundownTime: '08:00' },
  });
});

it('saves the trimmed name and the picked time', async () => {
  const services = await renderApp();
  await typeName('  Mochi ');
  await press('Continue');
  await pickTime('06:45');
  await press('Continue');
  await press('Not now');
  await press('Later');
  expect(await readSavedData(services)).toMatchObject({
    pet: { name: 'Mochi' },
    settings: { rundownTime: '06:45' },
  });
});

it('has the pet answer to its name as it is typed', async () => {
  await renderApp();
  await typeName('Mo');
  expect(screen.getByText('Mo? I love it!')).toBeOnTheScreen();
});

it.each([
  [' ', 'Give your pet a name.'],
  ['Bartholomew the Third', 'Keep it to 20 characters or fewer.'],
])('stays on the first step with the name "%s"', async (name, message) => {
  await renderApp();
  await typeName(name);
  await press('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Pet name').props.value).toBe(name);
});

it('keeps the answers when going back', async () => {
  await renderApp();
  await typeName('Mochi');
  await press('Continue');
  await pickTime('06:45');
  await press('Continue');
  await press('Back');
  expect(screen.getByRole('button', { name: /^Morning rundown, 6:45/ })).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByLabelText('Pet name')).toHaveDisplayValue('Mochi');
});

it('requests the permission on "Turn on notifications"', async () => {
  const services = await renderApp();
  await continueToPermission();
  await press('Turn on notifications');
  expect(await services.notifications.getPermission()).toBe('granted');
});

it('requests no permission on "Not now"', async () => {
  const services = await renderApp();
  await continueToPermission();
  await press('Not now');
  expect(await services.notifications.getPermission()).toBe('undetermined');
});

it('finishes when the permission is denied', async () => {
  const services = await renderApp();
  services.notifications.state.setState({ promptResult: 'denied' });
  await continueToPermission();
  await press('Turn on notifications');
  await press('Later');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('finishes when the permission request rejects', async () => {
  const services = await renderApp();
  jest.spyOn(services.notifications, 'requestPermission').mockRejectedValue(new Error('Failed'));
  await continueToPermission();
  await press('Turn on notifications');
  await press('Later');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('opens Home on the launch after the flow', async () => {
  const services = await renderApp();
  await continueToPermission();
  await press('Not now');
  await press('Later');
  await relaunchApp(services);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

describe('the membership offer', () => {
  async function continueToOffer() {
    await continueToPermission();
    await press('Not now');
  }

  it('says that "Later" gives 7 free days', async () => {
    await renderApp();
    await continueToOffer();
    expect(screen.getByText(/choose Later and use everything free for 7 days/)).toBeOnTheScreen();
  });

  it('starts the trial and ends on Home', async () => {
    const services = await renderApp();
    await continueToOffer();
    await press('Start free trial');
    await press('Continue');
    expect(screen.getByText('Buddy is calm')).toBeOnTheScreen();
    expect((await readSavedData(services)).membership.status).toBe('trial');
  });

  it('can be left while the App Store is unreachable', async () => {
    const services = await createTestServices();
    services.membership.state.setState({ isUnreachable: true });
    await renderApp({ services });
    await continueToOffer();
    await press('Later');
    expect(screen.getByText('Buddy is calm')).toBeOnTheScreen();
  });

  it('acknowledges a member who reinstalled the app', async () => {
    const services = await createTestServices();
    services.membership.seed({ status: 'active', expiresAt: MONDAY_MORNING.now + DAY_MS });
    await renderApp({ services });
    await continueToOffer();
    expect(screen.getByRole('heading', { name: 'You’re all set' })).toBeOnTheScreen();
  });

  it('promises no free days to a former member', async () => {
    const services = await createTestServices();
    services.membership.seed({ status: 'lapsed', expiresAt: MONDAY_MORNING.now - 30 * DAY_MS });
    await renderApp({ services });
    await continueToOffer();
    expect(screen.getByText(/^Your earlier membership has ended/)).toBeOnTheScreen();
    expect(screen.queryByText(/7 days/)).toBeNull();
  });
});
