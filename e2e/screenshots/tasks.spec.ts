import type { Page } from '@playwright/test';
import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { dragRow, longPressRow, scrollList } from '../support/task-rows';

async function openTasks(page: Page, scenario: 'typical' | 'empty' = 'typical') {
  await openApp(page, scenario, { path: '/tasks' });
}

test('tasks by due date', async ({ page }) => {
  await openTasks(page);
  await captureScreen(page, 'tasks-all');
  // The first scroll stops at the estimated end of the list.
  await scrollList(page, 2000);
  await scrollList(page, 2000);
  await captureScreen(page, 'tasks-all-scrolled');
});

test('tasks by priority', async ({ page }) => {
  await openTasks(page);
  await page.getByRole('button', { name: 'Sort' }).click();
  await captureScreen(page, 'tasks-sort-sheet');
  await page.getByRole('radio', { name: 'Priority' }).click();
  await captureScreen(page, 'tasks-by-priority');
});

test('completed tasks', async ({ page }) => {
  await openTasks(page);
  await page.getByRole('radio', { name: 'Completed' }).click();
  await captureScreen(page, 'tasks-completed');
});

test('search', async ({ page }) => {
  await openTasks(page);
  await page.getByRole('textbox', { name: 'Search tasks' }).fill('project');
  await captureScreen(page, 'tasks-search');
  await page.getByRole('textbox', { name: 'Search tasks' }).fill('zeppelin');
  await captureScreen(page, 'tasks-no-results');
});

test('empty states', async ({ page }) => {
  await openTasks(page, 'empty');
  await captureScreen(page, 'tasks-empty');
  await page.getByRole('radio', { name: 'Completed' }).click();
  await captureScreen(page, 'tasks-completed-empty');
});

test('swipes', async ({ page }) => {
  await openTasks(page);
  await dragRow(page, 'Call the dentist', 130);
  await captureScreen(page, 'tasks-swipe-complete');
  await page.mouse.up();
  await captureScreen(page, 'tasks-completion-toast');
  await dragRow(page, 'Evening stretch', -130);
  await captureScreen(page, 'tasks-swipe-delete');
});

test('long-press menu', async ({ page }) => {
  await openTasks(page);
  await longPressRow(page, 'Evening stretch');
  await captureScreen(page, 'tasks-menu');
  await page.getByRole('button', { name: 'Move to list' }).click();
  await captureScreen(page, 'tasks-move-to-list');
});
