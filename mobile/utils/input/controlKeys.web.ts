const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

const onKeyDown = (event: KeyboardEvent): void => {
  const control = event.target as HTMLElement;
  if (!control.matches('div[role=checkbox], div[role=radio], div[role=tab]')) return;
  if (event.altKey || event.ctrlKey || event.metaKey) return;

  const step = STEPS[event.key];
  const group = control.closest('[role=radiogroup], [role=tablist]');
  if (event.key === ' ') {
    event.preventDefault();
    if (!event.repeat) control.click();
  } else if (step && group) {
    event.preventDefault();
    const choices = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')];
    choices.at((choices.indexOf(control) + step) % choices.length)?.focus();
  }
};

/** react-native-web presses these controls only with Enter. This adds Space, and the arrows within a group. */
export const bindControlKeys = (): void => document.addEventListener('keydown', onKeyDown);
