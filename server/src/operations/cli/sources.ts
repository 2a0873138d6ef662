import { Command } from 'commander';

import { Refusal } from '../../platform/refusal';
import { withData } from './with-data';

const forget = async (name: string): Promise<void> => {
  await withData(({ db }) =>
    db
      .deleteFrom('sources')
      .where('name', '=', name)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', `There is no source named ${name}.`)),
  );
  console.log(`Forgot ${name}. Its listings stay until they expire.`);
};

export const sourcesCommand = new Command('sources')
  .description("show each source's last run, and flag those that have failed or gone quiet")
  .option('--json', 'print them as JSON')
  .option('--forget <name>', 'remove a source that is no longer used, and leave its listings as they are')
  .action(async (options: { json?: boolean; forget?: string }) => {
    if (options.forget) return forget(options.forget);
    const { selectSources } = await import('../../catalogue/import/sources/read');
    const { describeSource } = await import('../../catalogue/import/output');
    const sources = await withData((ctx) => selectSources(ctx).orderBy('name').execute());
    const text =
      sources.map(describeSource).join('\n') || 'There are no sources. Start one with import --source NAME.';
    console.log(options.json ? JSON.stringify(sources) : text);
  });
