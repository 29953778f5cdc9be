import type { Page } from '@playwright/test';
import { expect, openApp, openTab, test } from '../support/app';
import { getCheckbox, getRow, longPressRow, scrollList, swipeRow } from '../support/task-rows';

async function openTasks(page: Page) {
  await openApp(page, 'typical', { path: '/tasks' });
}

test('a swipe to the right completes a task and does not open it', async ({ page }) => {
  await openTasks(page);
  await swipeRow(page, 'Call the dentist', 120);
  await expect(page.getByText('10 open')).toBeVisible();
  await expect(page).toHaveURL(/\/tasks/);
});

test('a swipe to the left deletes a task, and Undo restores it', async ({ page }) => {
  await openTasks(page);
  await swipeRow(page, 'Call the dentist', -120);
  await expect(getRow(page, 'Call the dentist')).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getCheckbox(page, 'Call the dentist')).not.toBeChecked();
});

test('a short swipe leaves the task as it was', async ({ page }) => {
  await openTasks(page);
  await swipeRow(page, 'Call the dentist', 60);
  await getRow(page, 'Call the dentist').click({ trial: true });
  await expect(getCheckbox(page, 'Call the dentist')).not.toBeChecked();
  await expect(page.getByText('11 open')).toBeVisible();
});

test('a long press leads to the date picker', async ({ page }) => {
  await openTasks(page);
  await longPressRow(page, 'Call the dentist');
  await page.getByRole('button', { name: 'Pick a date' }).click();
  await page.getByTestId('date-time-picker').fill('2027-01-20');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByText('Moved to Wed, Jan 20')).toBeVisible();
});

test('New task starts in the selected list', async ({ page }) => {
  await openTasks(page);
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Book the room');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getRow(page, 'Book the room')).toContainText('Work');
});

test('the picker returns to All when the selected list is deleted', async ({ page }) => {
  await openTasks(page);
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.getByRole('button', { name: 'Manage lists' }).click();
  await page.getByRole('button', { name: /^Work,/ }).click();
  await page.getByRole('button', { name: 'Delete list' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await expect(page.getByText('11 open')).toBeVisible();
});

test('a hidden tab shows the changes made in the other', async ({ page }) => {
  await openTasks(page);
  await openTab(page, 'Home');
  await page.getByText('5 left').waitFor();
  await getCheckbox(page, 'Call the dentist').click();
  await openTab(page, 'Tasks');
  await expect(page.getByText('10 open')).toBeVisible();
});

test('Completed loads older days while scrolling through 20,000 rows', async ({ page }) => {
  await openApp(page, 'large-dataset', { path: '/tasks' });
  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(page.getByText('20,000 completed')).toBeVisible();
  await expect(async () => {
    await scrollList(page, 20_000);
    // The list also keeps spare headings mounted off screen.
    const titles = await page.getByRole('heading').evaluateAll((headings) =>
      headings
        .filter((heading) => {
          const { top, bottom } = heading.getBoundingClientRect();
          return bottom > 0 && top < window.innerHeight;
        })
        .map((heading) => heading.textContent),
    );
    // The first page ends in December.
    expect(titles.join()).toMatch(/(?<!Dec|Jan) \d+, 2026/);
  }).toPass();
});
