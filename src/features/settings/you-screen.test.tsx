import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { AppData } from '@/core/domain/app-data';
import { NOTIFICATION_SYNC_DELAY_MS } from '@/core/store/notification-sync';
import type { FakeServices } from '@dev/fake-services';
import { buildData, MONDAY_MORNING } from '@test/builders';
import { advanceTimers, readSavedData, renderApp, setForeground } from '@test/render-app';
import { createTestServices } from '@test/test-store';

type FakeState = Partial<ReturnType<FakeServices['notifications']['state']['getState']>>;

async function renderYou(fakeState: FakeState = {}, data: AppData = buildData()) {
  const services = await createTestServices(data);
  services.notifications.state.setState(fakeState);
  await renderApp({ services, url: '/you' });
  await advanceTimers(NOTIFICATION_SYNC_DELAY_MS);
  return services;
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(NOTIFICATION_SYNC_DELAY_MS);
}

async function saveName(name: string): Promise<void> {
  await pressButton('Rename Buddy');
  fireEvent.changeText(screen.getByLabelText('Pet name'), name);
  await pressButton('Save');
}

function listScheduledKinds(services: FakeServices): string[] {
  return [...new Set(services.notifications.state.getState().scheduled.map(({ kind }) => kind))];
}

describe('the pet card', () => {
  it('saves a trimmed name', async () => {
    const services = await renderYou();
    await saveName('  Mochi ');
    expect((await readSavedData(services)).pet.name).toBe('Mochi');
    expect(screen.getByRole('heading', { name: 'Mochi' })).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Give your pet a name.'],
    ['x'.repeat(21), 'Keep it to 20 characters or fewer.'],
  ])('keeps the name %j in the field and explains why it is refused', async (name, message) => {
    const services = await renderYou();
    await saveName(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pet name')).toHaveDisplayValue(name, { normalizer: String });
    expect((await readSavedData(services)).pet.name).toBe('Buddy');
  });

  it('does not open the editor while lapsed', async () => {
    await renderYou({}, buildData({ membership: { status: 'lapsed', expiresAt: 0 } }));
    await pressButton('Rename Buddy');
    expect(screen.queryByLabelText('Pet name')).toBeNull();
  });
});

it('shows the last day of a vacation', async () => {
  const { now: startedAt, today: startsOn } = MONDAY_MORNING;
  const vacation = {
    active: true as const,
    startedAt,
    startsOn,
    endsOn: '2027-01-17',
    pastPeriods: [],
  };
  await renderYou({}, buildData({ vacation }));
  expect(screen.getByText('Away through Sun, Jan 17')).toBeOnTheScreen();
});

it('says that a feedback draft is saved', async () => {
  await renderYou({}, buildData({ feedbackDraft: { category: 'idea', message: 'A scarf' } }));
  expect(screen.getByText('Your draft is saved')).toBeOnTheScreen();
});

describe('notification settings', () => {
  it.each([
    ['Morning rundown', ['greeting', 'letter']],
    ['Greetings', ['rundown', 'letter']],
    ['Weekly letter', ['rundown', 'greeting']],
  ])('cancel what %s scheduled when it is switched off', async (name, remainingKinds) => {
    const services = await renderYou();
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', false);
    await advanceTimers(NOTIFICATION_SYNC_DELAY_MS);
    expect(listScheduledKinds(services)).toEqual(remainingKinds);
  });

  it('start the schedule after "Turn on"', async () => {
    const services = await renderYou({ permission: 'undetermined' });
    await pressButton('Turn on');
    expect(listScheduledKinds(services)).toEqual(['rundown', 'greeting', 'letter']);
    expect(screen.queryByText('Allow notifications')).toBeNull();
  });

  it('are disabled, with an explainer, when permission is denied', async () => {
    await renderYou({ permission: 'denied' });
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getAllByRole('switch').map(({ props }) => props.disabled)).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect(screen.getByRole('button', { name: 'Rundown time' })).toBeDisabled();
  });

  it('link to Settings when the prompt is refused', async () => {
    const services = await renderYou({ permission: 'undetermined', promptResult: 'denied' });
    await pressButton('Turn on');
    await pressButton('Open Settings');
    expect(services.systemSettings.state.getState().openCount).toBe(1);
  });

  it('show a permission that was revoked in Settings on the next foreground', async () => {
    const services = await renderYou();
    await setForeground(services, false);
    act(() => services.notifications.state.setState({ permission: 'denied' }));
    await setForeground(services, true);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('say so when scheduling fails', async () => {
    await renderYou({ isFailing: true });
    expect(screen.getByText('Notifications couldn’t be updated')).toBeOnTheScreen();
  });
});
