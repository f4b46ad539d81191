import { systemClock } from '../clock.js';
import { connectDatabase } from '../db/database.js';
import { emailSchema } from '../modules/auth/schemas.js';
import { grantAdminRole } from './grant-admin-role.js';
import { requireArgument, requireDataDirectory } from './input.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const argument = requireArgument('npm run appoint-admin -- <email>');
  const email = emailSchema.safeParse(argument).data;
  if (!email) throw new Error(`${argument} is not an email address`);

  const db = connectDatabase(requireDataDirectory());
  try {
    const building = await grantAdminRole(db, systemClock, email);
    console.log(`${email} is an admin of ${building.name}`);
  } finally {
    await db.close();
  }
});
