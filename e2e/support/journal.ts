import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { openApp } from './app';
import { pressButton } from './feedback';

export async function openJournal(page: Page, scenario: ScenarioName) {
  await openApp(page, scenario, { path: '/journal' });
}

export function getEntryField(page: Page) {
  return page.getByRole('textbox', { name: 'Your moment' });
}

export function getEntryCard(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

export async function startEntry(page: Page, text: string) {
  await pressButton(page, 'New entry');
  await getEntryField(page).fill(text);
}
