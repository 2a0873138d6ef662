import { deleteMe, exportMe, getOperator } from '@student-career/contract/people/privacy';

import type { Feature } from '../../platform/feature';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export';

export const privacy: Feature = {
  routes: (api) => {
    api.handle(deleteMe, ({ ctx, user }) => deleteAccount(ctx, user.id), { transaction: false });
    api.handle(exportMe, async ({ ctx, user }) => ({
      exportedAt: ctx.now().toISOString(),
      data: await exportAccount(ctx, user.id),
    }));
    api.handle(getOperator, ({ ctx }) => ctx.config.operator);
  },
};
