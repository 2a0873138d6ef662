import { v4 } from 'uuid';

/** Browsers keep `randomUUID` from a page on plain HTTP, which is how `npm run phone` serves the app. */
export const installPolyfills = (): void => {
  if (typeof crypto.randomUUID === 'function') return;
  // Given no bytes, `v4` would call `randomUUID` itself.
  crypto.randomUUID = () =>
    v4({ random: crypto.getRandomValues(new Uint8Array(16)) }) as ReturnType<Crypto['randomUUID']>;
};
