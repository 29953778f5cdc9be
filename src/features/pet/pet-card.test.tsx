import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import type { AppData } from '@/core/domain/app-data';
import { recordPetting } from '@/core/store/pet-actions';
import { StoreContext } from '@/core/store/store-context';
import { completeTask, reopenTask } from '@/core/store/task-actions';
import { buildCompletion, buildData, buildMoment, buildTask, MONDAY_MORNING } from '@test/builders';
import { createTestStore } from '@test/test-store';
import { Pet, PetCard } from '.';
import { COMPLETION_LINES, GREETING_LINES, PETTING_LINES } from './speech/reaction-lines';
import { EMPTY_LIST_LINES, UNKNOWN_LIST_LINES } from './speech/state-lines';

type TestStore = Awaited<ReturnType<typeof createTestStore>>;

const TASK = buildTask({ effort: 'medium' });

function renderWithStore(store: TestStore, props: ComponentProps<typeof PetCard> = {}) {
  render(
    <StoreContext value={store}>
      <PetCard {...props} />
    </StoreContext>,
  );
}

async function renderCard(data: AppData, props?: ComponentProps<typeof PetCard>) {
  const store = await createTestStore(data);
  renderWithStore(store, props);
  return store;
}

function completeTestTask(store: TestStore): string {
  act(() => void completeTask(store, { taskId: TASK.id, occurrenceDate: undefined }));
  return store.getState().data.completions[0].id;
}

const getSpeech = () => screen.getByTestId('pet-speech').props.children;
const getMeter = () => screen.getByRole('progressbar', { name: 'Mood' });
const queryFlowers = () => screen.queryAllByTestId('pet-flower', { includeHiddenElements: true });
const pressPet = () => fireEvent.press(screen.getByRole('button', { name: 'Pet Buddy' }));

describe('PetCard', () => {
  it('names the pet and its mood', async () => {
    await renderCard(buildData({ pet: { name: 'Miso', moodScore: 72 } }));
    expect(screen.getByText('Miso is happy')).toBeOnTheScreen();
  });

  it('rounds the score for the meter', async () => {
    await renderCard(buildData({ pet: { moodScore: 71.6 } }));
    expect(getMeter()).toHaveAccessibilityValue({ now: 72 });
  });

  it('keeps the meter accessible beside an action', async () => {
    await renderCard(buildData(), { action: <Text>Wake up</Text> });
    expect(getMeter()).toHaveAccessibilityValue({ now: 50 });
  });

  it('shows no zero before the first flower', async () => {
    await renderCard(buildData({ completions: [buildCompletion('2027-01-10 18:00')] }));
    expect(screen.getByText('Each task grows a flower')).toBeOnTheScreen();
  });

  it('grows a flower for a completion at score 100', async () => {
    completeTestTask(await renderCard(buildData({ tasks: [TASK], pet: { moodScore: 100 } })));
    expect(queryFlowers()).toHaveLength(1);
  });

  it('speaks about a completion according to its effort', async () => {
    completeTestTask(await renderCard(buildData({ tasks: [TASK] })));
    expect(COMPLETION_LINES.medium).toContain(getSpeech());
  });

  it('removes the flower on undo', async () => {
    const store = await renderCard(buildData({ tasks: [TASK] }));
    const completionId = completeTestTask(store);
    act(() => void reopenTask(store, completionId));
    expect(queryFlowers()).toHaveLength(0);
  });

  it('starts a new day with no flowers', async () => {
    const store = await renderCard(
      buildData({ completions: [buildCompletion('2027-01-11 08:00')] }),
    );
    act(() => store.setState({ moment: buildMoment('2027-01-12 00:00') }));
    expect(queryFlowers()).toHaveLength(0);
  });

  it('logs a PetInteraction when the pet is pressed', async () => {
    const store = await renderCard(buildData());
    pressPet();
    expect(store.getState().data.petInteractions).toMatchObject([{ via: 'app' }]);
  });

  it('answers two pettings differently', async () => {
    await renderCard(buildData());
    pressPet();
    const firstLine = getSpeech();
    pressPet();
    expect(PETTING_LINES.filter((line) => line !== firstLine)).toContain(getSpeech());
  });

  it('announces its answer to petting', async () => {
    await renderCard(buildData());
    pressPet();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(getSpeech());
  });

  it('returns to the line for its state 4 s after an event', async () => {
    await renderCard(buildData());
    pressPet();
    act(() => jest.advanceTimersByTime(4000));
    expect(EMPTY_LIST_LINES).toContain(getSpeech());
  });

  it('ignores an event from before it mounted', async () => {
    const store = await createTestStore(buildData());
    recordPetting(store);
    renderWithStore(store);
    expect(EMPTY_LIST_LINES).toContain(getSpeech());
  });

  it('claims nothing about the list while tasks await recovery', async () => {
    await renderCard(
      buildData({
        completions: [buildCompletion('2027-01-11 08:00')],
        storageProblems: [{ id: 'tasks', kind: 'corrupt' }],
      }),
    );
    expect(UNKNOWN_LIST_LINES).toContain(getSpeech());
  });

  it('greets the user after a vacation', async () => {
    const lastReturn = {
      reason: 'vacation',
      absentFrom: '2027-01-04',
      greetedAt: MONDAY_MORNING.now,
      isReviewPending: false,
    } as const;
    await renderCard(buildData({ pet: { lastReturn } }));
    expect(GREETING_LINES.vacation).toContain(getSpeech());
  });
});

describe('Pet', () => {
  it('renders with no store and no navigator', () => {
    render(<Pet mood="calm" size={120} />);
    expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
  });
});
