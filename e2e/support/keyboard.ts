import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

const MAX_STOPS = 60;

/** Why the focus should not be where it is, if there is a reason. */
const faultOfFocus = () => {
  const focused = document.activeElement as HTMLElement;
  // Past the page's last control, the focus leaves for the browser's own.
  if (focused === document.body) return null;
  const html = focused.outerHTML.slice(0, 200);
  if (focused.closest('[aria-hidden=true]')) return `covered: ${html}`;
  if (focused.role && !focused.ariaLabel && !focused.innerText.trim()) return `unnamed: ${html}`;
  const marked = focused.matches('input, textarea') || getComputedStyle(focused).outlineStyle !== 'none';
  return marked ? null : `unmarked: ${html}`;
};

/** Presses Tab until the control has the focus, and checks each stop on the way. */
export const tabTo = async (page: Page, control: Locator, key = 'Tab') => {
  const target = await control.elementHandle();
  for (let stop = 0; stop < MAX_STOPS; stop++) {
    if (await target?.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press(key);
    expect(await page.evaluate(faultOfFocus)).toBeNull();
  }
  throw new Error(`${key} does not reach ${control}`);
};
