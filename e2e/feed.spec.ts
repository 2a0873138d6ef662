import { randomUUID } from 'node:crypto';

import { createClaim } from '../contract/src/console/claims';
import { listManagedListings } from '../contract/src/console/listings';
import { approveClaim } from '../contract/src/console/moderation';
import { expect, test } from './support/fixtures';

test("an owner's key pushes a feed until it is revoked", async ({ signUp, account, server }) => {
  const [{ page, open, api }, moderator] = await Promise.all([signUp({ role: 'professional' }), account()]);
  await server.cli('grant-moderator', moderator.email);
  const { id, orgId } = await api(createClaim, { body: { orgName: `Northwind ${randomUUID()}` } });
  await moderator.api(approveClaim, { params: { id }, body: { orgId } });

  await open('/console');
  await page.getByRole('button', { name: 'Automatic feed' }).click();
  await page.getByRole('button', { name: 'Make a key' }).click();
  const [authorization = ''] = /Bearer [\w-]+/.exec(await page.getByText(/Bearer feed_/).innerText()) ?? [];
  const push = async (file: string) => {
    const body = new FormData();
    body.append('file', new Blob([file]), 'jobs.csv');
    return (await fetch(`${server.url}/feed`, { method: 'POST', headers: { authorization }, body })).status;
  };
  expect([await push('title\nCook\nBaker\nClerk\n'), await push('title\nCook\n')]).toEqual([200, 409]);

  await page.reload();
  await expect(page.getByText(/The last run failed. The file would close 2 of/)).toBeVisible();
  await page.getByRole('button', { name: 'Revoke key' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Make a key' })).toBeVisible();
  expect(await push('title\nCook\n')).toBe(401);

  const { items } = await api(listManagedListings, { params: { id: orgId } });
  await open(`/opportunities/${items[0]!.id}`);
  await expect(page.getByText('Last confirmed today')).toBeVisible();
});
