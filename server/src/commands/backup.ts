import path from 'node:path';
import { createBackup } from '../backup/create-backup.js';
import { systemClock } from '../clock.js';
import { requireArgument, requireDataDirectory } from './input.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const outputDirectory = path.resolve(requireArgument('npm run backup -- <directory>'));
  const backup = await createBackup(requireDataDirectory(), outputDirectory, systemClock);
  for (const mediaPath of backup.missingPhotoPaths) {
    console.warn(`Photo ${mediaPath} is missing from DATA_DIRECTORY`);
  }
  console.log(backup.directory);
});
