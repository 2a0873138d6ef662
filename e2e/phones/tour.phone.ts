import { prepareTour, STOPS } from '../support/tour';
import { expect, test } from './fixtures';

const FAILURE = /^(Retry|Not found|This did not load|The app hit a problem)$/;

test('every route draws what the server holds, and names its controls', async ({ server, phoneOf }) => {
  const tour = await prepareTour(server.url);

  for (const [role, account] of Object.entries(tour.accounts)) {
    const phone = phoneOf(account);
    for (const [key, value] of Object.entries(tour.stored)) phone.storage.set(key, value);

    for (const [index, { route, address, shows }] of STOPS.filter(({ as }) => as === role).entries()) {
      await test.step(route, async () => {
        if (index === 0) await phone.start(address(tour));
        else await phone.open(address(tour));
        await phone.see(shows);
        await phone.seeNo('Loading');
        expect(phone.read().filter((text) => FAILURE.test(text))).toEqual([]);
        expect(phone.unnamedControls()).toEqual([]);
        if (index > 0) await phone.back();
      });
    }
    phone.quit();
  }
});
