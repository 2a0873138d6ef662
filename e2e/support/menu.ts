import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

/** Picks an item of an open menu, which ignores clicks while it slides in. */
export const chooseFromMenu = async (page: Page, label: string) => {
  const menu = page.getByRole('dialog').filter({ hasText: 'Cancel' }).last();
  const item = await menu.getByText(label, { exact: true }).elementHandle();
  await expect
    .poll(() => item?.evaluate((element: HTMLElement) => (element.click(), element.isConnected)))
    .toBe(false);
};
