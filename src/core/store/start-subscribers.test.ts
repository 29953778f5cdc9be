import { DAY_MS } from '@/core/domain/local-date';
import { buildData, buildMoment, buildTask } from '@test/builders';
import { launchStore, type RunningApp } from '@test/running-app';
import { createTestServices, loadStoredData, setLocalTime } from '@test/test-store';
import { buildWidgetEvent } from '@test/widget';
import { updateFeedbackDraft } from './feedback-actions';

let app: RunningApp;

afterEach(() => app.stop());

it('stops changing the data within 10 s of a launch that gives every subscriber work', async () => {
  const services = await createTestServices(
    buildData({ tasks: [buildTask()], unusedPhotos: [{ id: 'draft.jpg' }] }),
  );
  services.widgetStore.writeEvent(buildWidgetEvent('2027-01-11 10:00'));
  setLocalTime('2027-01-18 09:00');
  app = await launchStore(services);
  await jest.advanceTimersByTimeAsync(10_000);
  const { data } = app.store.getState();

  await jest.advanceTimersByTimeAsync(45_000);

  expect(app.store.getState().data).toBe(data);
});

it('saves each change while the user types without a pause', async () => {
  app = await launchStore(await createTestServices(buildData()));
  for (const message of ['H', 'He', 'Hel', 'Hell', 'Hello']) {
    updateFeedbackDraft(app.store, { message });
    await jest.advanceTimersByTimeAsync(80);
  }
  expect((await loadStoredData(app.services)).feedbackDraft.message).toBe('Hello');
});

it('applies widget events before a transaction update that precedes the foreground', async () => {
  const tasks = [buildTask({ title: 'Invoice', dueDate: '2027-01-10' }), buildTask()];
  app = await launchStore(await createTestServices(buildData({ tasks })));
  const { lifecycle, membership, widgetStore } = app.services;
  lifecycle.emit(false);
  widgetStore.writeEvent(
    buildWidgetEvent('2027-01-11 11:00', { type: 'completion', taskId: 'Water the plants' }),
  );
  setLocalTime('2027-01-11 13:00');

  const expiresAt = buildMoment('2027-01-11 13:00').now + 400 * DAY_MS;
  membership.state.setState({ entitlement: { status: 'active', expiresAt } });
  await jest.advanceTimersByTimeAsync(0);
  lifecycle.emit(true);

  // 50 + 6 at 11:00, less two hours of decay, with no noon penalty.
  expect(app.store.getState().data.pet.moodScore).toBeCloseTo(52);
});
