import { fireEvent, screen } from 'expo-router/testing-library';
import { buildTasks, DAILY_TASK, renderHome, TODAY } from '@test/home';
import { readSavedData } from '@test/render-app';
import {
  getRowTitles,
  pressButton,
  pressCheckbox,
  submitQuickAdd,
  waitForRowExit,
} from '@test/task-rows';

function typeTask(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Add a task'), text);
}

describe('quick add', () => {
  it('adds the task to today', async () => {
    await renderHome([]);
    submitQuickAdd('Buy apricots');
    expect(getRowTitles({ checked: false })).toEqual(['Buy apricots']);
  });

  it('shows the typed schedule as a chip', async () => {
    await renderHome([]);
    typeTask('Call Mom tomorrow 5pm');
    expect(screen.getByRole('button', { name: /^Remove Tomorrow · 5:00\sPM$/ })).toBeOnTheScreen();
  });

  it('saves the typed schedule apart from the title', async () => {
    const services = await renderHome([]);
    submitQuickAdd('Call Mom tomorrow 5pm');
    expect((await readSavedData(services)).tasks).toMatchObject([
      { title: 'Call Mom', dueDate: '2027-01-12', dueTime: '17:00', reminderOn: true },
    ]);
  });

  it('says which day a task for another day went to', async () => {
    await renderHome([]);
    submitQuickAdd('Call Mom tomorrow');
    expect(screen.getByText('Task added · Tomorrow')).toBeOnTheScreen();
  });

  it('keeps the date words in the title once the chip is removed', async () => {
    const services = await renderHome([]);
    typeTask('Call Mom tomorrow');
    pressButton('Remove Tomorrow');
    pressButton('Add');
    expect((await readSavedData(services)).tasks).toMatchObject([
      { title: 'Call Mom tomorrow', dueDate: TODAY },
    ]);
  });

  it('adds nothing for blank text', async () => {
    const services = await renderHome([]);
    submitQuickAdd('   ');
    expect((await readSavedData(services)).tasks).toEqual([]);
  });

  it('explains the limit at 201 characters', async () => {
    await renderHome([]);
    typeTask('a'.repeat(201));
    expect(screen.getByRole('alert')).toHaveTextContent('Keep it to 200 characters or fewer.');
  });

  it('keeps a refused title in the field', async () => {
    await renderHome([]);
    submitQuickAdd('a'.repeat(201));
    expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('a'.repeat(201));
  });

  it('confirms a task that joins the end of 200', async () => {
    await renderHome(buildTasks(200, TODAY));
    submitQuickAdd('Buy apricots');
    expect(screen.getByText('Task added · Also today')).toBeOnTheScreen();
  });

  it('keeps typed text while the rows change', async () => {
    await renderHome([DAILY_TASK]);
    typeTask('Buy apri');
    pressCheckbox('Stretch');
    await waitForRowExit();
    expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Buy apri');
  });
});
