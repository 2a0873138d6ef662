import { emailAddress } from '@student-career/contract/people/auth';
import { Command } from 'commander';

import { inTransaction } from '../../platform/context';
import { withData } from './with-data';

export const grantModeratorCommand = new Command('grant-moderator')
  .description('make an account a moderator, creating it if needed')
  .argument('<email>')
  .action(async (address: string) => {
    const email = emailAddress.validateSync(address);
    const { accountForEmail } = await import('../../people/accounts/create');
    const { changeRole } = await import('../../people/accounts/role');
    await withData((root) =>
      inTransaction(root, async (ctx) => changeRole(ctx, await accountForEmail(ctx, email), 'moderator')),
    );
    console.log(`${email} is a moderator.`);
  });
