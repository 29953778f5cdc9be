import type { Page } from '@playwright/test';
import { GREETING_LINES, PETTING_LINES } from '../../src/features/pet/speech/reaction-lines';
import { expect, openApp, openTab, pressDevControls, test } from '../support/app';

/** The number of endless CSS animations that are running in the pet's scene. */
function countRunningLoops(page: Page): Promise<number> {
  return page
    .getByTestId('pet-scene')
    .evaluate(
      (scene) =>
        scene
          .getAnimations({ subtree: true })
          .filter(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations === Infinity,
          ).length,
    );
}

async function expectSpeechFrom(page: Page, lines: readonly string[]) {
  await expect
    .poll(async () => lines.includes(await page.getByTestId('pet-speech').innerText()))
    .toBe(true);
}

async function addAndCompleteTask(page: Page) {
  await page.getByRole('textbox', { name: 'Add a task' }).fill('Water the plants');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Water the plants' }).click();
}

test('the pet answers petting', async ({ page }) => {
  await openApp(page, 'empty');
  await page.getByRole('button', { name: 'Pet Buddy' }).click();
  await expectSpeechFrom(page, PETTING_LINES);
});

test('a completion grows a flower, and undo removes it', async ({ page }) => {
  await openApp(page, 'empty');
  await addAndCompleteTask(page);
  await expect(page.getByTestId('pet-flower')).toHaveCount(1);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('pet-flower')).toHaveCount(0);
});

test('the pet greets the user after a day away', async ({ page }) => {
  await openApp(page, 'empty');
  await pressDevControls(page, '+1 day');
  await expectSpeechFrom(page, GREETING_LINES.idle);
});

test('animation runs only while Home is the current tab', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Tasks');
  await expect.poll(() => countRunningLoops(page)).toBe(0);
  await openTab(page, 'Home');
  await expect.poll(() => countRunningLoops(page)).toBeGreaterThan(0);
});

test('animation stops when the scene scrolls away', async ({ page }) => {
  await openApp(page, 'many-due-today');
  await page.getByRole('button', { name: 'Pet Buddy' }).hover();
  await page.mouse.wheel(0, 1500);
  await expect.poll(() => countRunningLoops(page)).toBe(0);
});

test('no loop runs under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, 'typical');
  await expect.poll(() => countRunningLoops(page)).toBe(0);
});
