import type { Page, Request } from '@playwright/test';
import { expect, openApp, openTab, pressDevControls, relaunchApp, test } from '../support/app';
import { addTask, getCheckbox } from '../support/task-rows';

/** Records each request for anything but the preview's own files, and answers it in the browser. */
async function recordRequests(page: Page, baseUrl = ''): Promise<Request[]> {
  const requests: Request[] = [];
  await page.route('**/*', (route) => {
    const request = route.request();
    if (request.method() === 'GET' && request.url().startsWith(baseUrl)) return route.continue();
    requests.push(request);
    return route.fulfill({ status: 204, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  return requests;
}

async function addAndCompleteTask(page: Page) {
  await addTask(page, 'Buy a secret present');
  await getCheckbox(page, 'Buy a secret present').click();
}

test('check 11: no request leaves with analytics off', async ({ page, baseURL }) => {
  const requests = await recordRequests(page, baseURL);
  await openApp(page, 'empty', { path: '/you' });
  await pressDevControls(page, 'Analytics over HTTP');
  await page.getByRole('switch', { name: 'Anonymous analytics' }).click();
  await openTab(page, 'Home');
  await addAndCompleteTask(page);
  await relaunchApp(page);
  await page.waitForLoadState('networkidle');
  expect(requests.map((request) => request.url())).toEqual([]);
});

test('with analytics on, the one request holds only names and counts', async ({
  page,
  baseURL,
}) => {
  const requests = await recordRequests(page, baseURL);
  await openApp(page, 'empty');
  await pressDevControls(page, 'Analytics over HTTP');
  await addAndCompleteTask(page);
  await pressDevControls(page, 'Leave and return');
  await expect
    .poll(() => requests.map((request) => [request.url(), request.postDataJSON()]))
    .toEqual([['https://analytics.invalid/counts', { task_added: 1, task_completed: 1 }]]);
});

test('the Privacy screen shows the queue, and switching off empties it', async ({ page }) => {
  await openApp(page, 'empty');
  await addTask(page, 'Buy a secret present');
  await openTab(page, 'You');
  await page.getByRole('button', { name: 'Your privacy' }).click();
  await expect(page.getByLabel('Tasks added: 1')).toBeVisible();
  await page.getByRole('switch', { name: 'Anonymous analytics' }).click();
  await expect(page.getByLabel('Tasks added: 0')).toBeVisible();
});

test('What’s new stays until it is dismissed, and then stays away', async ({ page }) => {
  const heading = page.getByRole('heading', { name: /^What’s new/ });
  await openApp(page, 'after-update');
  await relaunchApp(page);
  await page.getByRole('button', { name: 'Dismiss What’s new' }).click();
  await expect(heading).toBeHidden();
  await relaunchApp(page);
  await expect(heading).toBeHidden();
});

test('What’s new is absent when the app has not been updated', async ({ page }) => {
  await openApp(page, 'empty');
  await expect(page.getByRole('heading', { name: /^What’s new/ })).toBeHidden();
});
