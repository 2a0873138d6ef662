import { cssVariables, PALETTES } from '@/constants/colors';
import type { Scheme } from '@/constants/colors';

/** Dialogs are drawn outside the app's root element, so the colours go on the document. */
export const applySystemTheme = (scheme: Scheme): void => {
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(cssVariables(scheme))) style.setProperty(name, value);
  style.colorScheme = scheme;
  style.backgroundColor = PALETTES[scheme].surface;
  // On the home screen, this colours the status bar.
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', PALETTES[scheme].surface);
};
