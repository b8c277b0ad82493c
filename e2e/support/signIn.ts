import { expect, type Page } from '@playwright/test';

import { launchApp } from './device';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openSignIn(page: Page): Promise<void> {
  await launchApp(page);
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign in');
}

/** Requests a code for a new email address, and returns that address. */
export async function requestSignInCode(page: Page): Promise<string> {
  const email = `pilot-${crypto.randomUUID().slice(0, 8)}@example.org`;
  await openSignIn(page);
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  return email;
}
