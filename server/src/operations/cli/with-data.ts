import { readConfig } from '../../platform/config';
import type { Context } from '../../platform/context';

/**
 * Runs a command's work on the data, whether or not a server has it open.
 * Commands load their code when they run, so that `--help` answers at once.
 */
export const withData = async <T>(work: (ctx: Context) => Promise<T>): Promise<T> => {
  const config = readConfig(process.env);
  const { openContext } = await import('../../platform/open-context');
  const { FEATURES } = await import('../../features');
  const ctx = await openContext(config, { features: FEATURES, role: 'command' });
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
};
