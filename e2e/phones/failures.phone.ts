import { expect, test } from './fixtures';
import { aPdf, attach, startApplying } from './steps';

test('a slow answer, a broken upload and a purged file each say so, and chat stays connected', async ({
  account,
  phoneOf,
}) => {
  const amara = await account();
  const phone = phoneOf(amara);
  await startApplying(phone, amara);

  phone.network.broken = /\/media/;
  await attach(phone, aPdf());
  await phone.see(/The upload was interrupted/);
  phone.disk.purgeCache();
  await phone.tap('Retry');
  await phone.see(/This file can no longer be read/);

  phone.network.stalled = /\/wallet/;
  await phone.open('/wallet');
  await phone.see('Loading');
  await phone.settle();
  await phone.pause(15_000);
  await phone.see(/took too long/);
  phone.network.stalled = undefined;
  await phone.tap('Retry');
  await phone.see('Redeem');

  expect(phone.callsTo('WebSocketModule.connect')).toHaveLength(1);
  expect(phone.callsTo('WebSocketModule.close')).toEqual([]);
});
