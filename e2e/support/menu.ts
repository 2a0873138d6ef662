import type { Page } from '@playwright/test';

/** Picks an item of the open menu. */
export const chooseFromMenu = (page: Page, label: string) =>
  page.getByRole('dialog').last().getByRole('button', { name: label, exact: true }).click();
