import type { Account } from '../support/accounts';
import { expect, test as base } from '../support/fixtures';
import type { Platform } from './device/Device';
import { Phone } from './device/Phone';

interface Fixtures {
  platform: Platform;
  /** A phone with the app installed and not yet started, signed in as this account if there is one. */
  phoneOf: (owner: Account | null) => Phone;
}

export const test = base.extend<Fixtures>({
  platform: ['ios', { option: true }],
  // One server does for the tour and the journeys.
  samples: [true, { scope: 'worker' }],

  phoneOf: async ({ platform, server }, provide) => {
    const phones: Phone[] = [];
    await provide((owner) => {
      const phone = new Phone(platform, server.url);
      if (owner) {
        phone.keychain.set('session-token', owner.token);
        phone.storage.set('session-user', JSON.stringify(owner.user));
      }
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) phone.quit();
    expect(phones.flatMap(({ faults }) => [...faults])).toEqual([]);
  },
});

export { expect };
