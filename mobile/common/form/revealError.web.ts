/** Brings the first field's error clear of the footer, once it is drawn. The focus alone shows only the input. */
export const revealError = (): void =>
  void requestAnimationFrame(() => {
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const errors = [...front.querySelectorAll<HTMLElement>('[role=alert]')];
    errors.find((error) => !error.closest('[aria-hidden=true]'))?.scrollIntoView({ block: 'center' });
  });
