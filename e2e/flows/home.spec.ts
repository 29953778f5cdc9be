import { scaleText } from '../support/accessibility';
import { expect, openApp, pressDevControls, relaunchApp, test } from '../support/app';
import { addTask, getCheckbox, getRow, scrollList, swipeRow } from '../support/task-rows';

test('tasks are added, completed, undone, swiped and edited, and survive a relaunch', async ({
  page,
}) => {
  await openApp(page, 'empty');
  for (const title of ['Buy apricots', 'Call the vet', 'Fix the gate']) await addTask(page, title);

  await getCheckbox(page, 'Buy apricots').click();
  await expect(page.getByRole('heading', { name: 'Done today' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('3 left')).toBeVisible();

  await swipeRow(page, 'Call the vet', 120);
  await expect(page.getByText('2 left')).toBeVisible();
  await swipeRow(page, 'Fix the gate', -120);
  await expect(page.getByText('1 left')).toBeVisible();

  await getRow(page, 'Buy apricots').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy peaches');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getRow(page, 'Buy peaches')).toBeVisible();

  await relaunchApp(page);
  await expect(getCheckbox(page, 'Buy peaches')).not.toBeChecked();
  await expect(getCheckbox(page, 'Call the vet')).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test('a double tap completes one task', async ({ page }) => {
  await openApp(page, 'typical');
  await getCheckbox(page, 'Evening stretch').dblclick({ delay: 50 });
  await expect(page.getByText('4 left')).toBeVisible();
  await expect(page.getByText('3 flowers grew today')).toBeVisible();
});

test('quick add keeps the focus while Up next fills past its limit', async ({ page }) => {
  await openApp(page, 'typical');
  await page.getByRole('textbox', { name: 'Add a task' }).click();
  for (const title of ['Buy apricots', 'Call the vet', 'Fix the gate', 'Oil the hinge']) {
    await page.keyboard.type(title);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByText('9 left')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Add a task' })).toBeFocused();
});

test('Pick something small scrolls to a task in Up next', async ({ page }) => {
  await openApp(page, 'typical');
  await addTask(page, 'Buy apricots');
  await page.getByRole('button', { name: 'Pick something small' }).click();
  await expect(getRow(page, 'Evening stretch')).toContainText('Start with this one');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).not.toBeInViewport();
});

test('Pick something small scrolls to a task far down the list', async ({ page }) => {
  await openApp(page, 'many-due-today');
  await page.getByRole('button', { name: 'Pick something small' }).click();
  await expect(page.getByText('Start with this one')).toBeInViewport();
});

test('quick add keeps its text while it is scrolled far off screen', async ({ page }) => {
  await openApp(page, 'many-due-today');
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.fill('Buy apric');
  await scrollList(page, 6000);
  await scrollList(page, -6000);
  await expect(field).toHaveValue('Buy apric');
});

test('quick add keeps its text when the list shrinks while it is off screen', async ({ page }) => {
  await openApp(page, 'many-due-today');
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.fill('Buy apric');
  await scrollList(page, 6000);
  await pressDevControls(page, '+1 day');
  await expect(page.getByRole('heading', { name: 'From earlier' })).toBeAttached();
  await expect(field).toHaveValue('Buy apric');
});

test('rows reach the top of the screen after the text is enlarged far down the list', async ({
  page,
}) => {
  await openApp(page, 'many-due-today');
  await scrollList(page, 4000);
  await scaleText(page, 2);
  const getTopGap = () =>
    page
      .getByRole('checkbox')
      .evaluateAll((checkboxes) =>
        Math.min(...checkboxes.map((checkbox) => Math.abs(checkbox.getBoundingClientRect().top))),
      );
  await expect.poll(getTopGap).toBeLessThan(100);
});
