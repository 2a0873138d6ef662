import { Command } from 'commander';

import type { SponsorOptions } from '../../catalogue/sponsors/command';
import { withData } from './with-data';

export const importSponsorsCommand = new Command('import-sponsors')
  .description("replace a country's register of licensed visa sponsors")
  .argument('<file>', 'CSV or xlsx, of up to 50 MB')
  .requiredOption('--country <country>', 'whose register it is, such as GB')
  .option('--date <day>', "when it was published, where the file's name does not say")
  .option('--encoding <name>', 'of a text file that is not Unicode, such as windows-1252')
  .action(async (path: string, options: SponsorOptions) => {
    const { importSponsors } = await import('../../catalogue/sponsors/command');
    console.log(await withData((ctx) => importSponsors(ctx, path, options)));
  });
