import { expect, type Page } from '@playwright/test';

export async function searchOperators(page: Page, query: string): Promise<void> {
  await page.getByRole('tab', { name: 'Queue' }).click();
  await page.getByRole('button', { name: /^Operators( \d+\+?)?$/ }).click();
  await page.getByRole('button', { name: 'See all operators' }).click();
  const searchResponse = page.waitForResponse(/\/operators\?.*search=/);
  await page.getByRole('searchbox').fill(query);
  await searchResponse;
}

export async function openOperatorReview(page: Page, ownerEmail: string): Promise<void> {
  await searchOperators(page, ownerEmail);
  await page.getByRole('button', { name: /(Individual|Organization) · / }).click();
  await expect(page.getByText(ownerEmail)).toBeVisible();
}
