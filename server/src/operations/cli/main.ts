#!/usr/bin/env node
import { Command } from 'commander';
import { ValidationError } from 'yup';

import { version } from '../../../../package.json';
import { Refusal } from '../../platform/refusal';
import { backupCommand, restoreCommand } from './backup';
import { grantModeratorCommand } from './grant-moderator';
import { importCommand } from './import';
import { importSponsorsCommand } from './import-sponsors';
import { sourcesCommand } from './sources';
import { startCommand } from './start';

process.setSourceMapsEnabled(true);

const program = new Command('student-career')
  .description('Run and manage a Student Career server. Settings come from the environment.')
  .version(version)
  .addCommand(startCommand)
  .addCommand(importCommand)
  .addCommand(importSponsorsCommand)
  .addCommand(sourcesCommand)
  .addCommand(grantModeratorCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  const expected = error instanceof Refusal || error instanceof ValidationError;
  console.error(expected ? error.message : error);
  process.exitCode = 1;
}
