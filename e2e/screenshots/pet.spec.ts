import type { Page } from '@playwright/test';
import { openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';

const HOME_TIMES = { dawn: '06:30', dusk: '18:00', night: '22:00' };

/** The dev panel's controls for each picture, pressed in order on one preview. */
const PREVIEW_CONTROLS = {
  droopy: ['Score 32', 'Flowers 0'],
  calm: ['Score 50', 'Flowers 3'],
  happy: ['Score 72', 'Flowers 12'],
  glowing: ['Score 100', 'Flowers 40'],
  'glowing-night': ['Sky 22:00', 'Flowers 200'],
  sleeping: ['Mood sleeping', 'Flowers 0'],
  'away-night': ['Mood away', 'Flowers 12'],
  'away-dawn': ['Sky 06:00', 'Flowers 3'],
};

async function pressControls(page: Page, labels: string[]) {
  for (const label of labels) await page.getByLabel(label, { exact: true }).click();
}

for (const [period, time] of Object.entries(HOME_TIMES)) {
  test(`pet at ${period}`, async ({ page }) => {
    await openApp(page, 'typical', { time: `2027-01-14T${time}:00-05:00` });
    await captureScreen(page, `pet-sky-${period}`);
  });
}

test('pet after petting', async ({ page }) => {
  await openApp(page, 'typical');
  await page.getByRole('button', { name: 'Pet Buddy' }).click();
  await captureScreen(page, 'pet-petting');
});

test('pet greeting', async ({ page }) => {
  await openApp(page, 'empty');
  await pressDevControls(page, '+1 day', '+1 day');
  await captureScreen(page, 'pet-greeting');
});

test('pet moods and flowers', async ({ page }) => {
  test.slow();
  await openApp(page, 'empty');
  await pressControls(page, ['Dev panel', 'Pet preview']);
  for (const [name, labels] of Object.entries(PREVIEW_CONTROLS)) {
    await pressControls(page, labels);
    await page.getByTestId('pet-preview').scrollIntoViewIfNeeded();
    await captureScreen(page, `pet-mood-${name}`);
  }
});
