import { randomBytes } from 'node:crypto';
import { setPassword } from '../accounts/password-reset';
import { hashPassword, PASSWORD_COST } from '../accounts/passwords';
import { emailSchema, userByEmail } from '../accounts/users';
import { openDatabase } from '../db/open-database';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';

export async function resetPassword(email: string): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  try {
    const user = await userByEmail(database.read, emailSchema.safeParse(email).data ?? '');
    if (!user) {
      const place = settings.databaseUrl ? 'the database at DATABASE_URL' : settings.dataDir;
      throw new OperatorError(`There is no account for ${email} in ${place}.`);
    }
    // Four groups of four, to be read out over the phone.
    const password = randomBytes(8)
      .toString('hex')
      .replace(/.{4}\B/g, '$&-');
    const passwordHash = await hashPassword(password, PASSWORD_COST);
    await database.write((tx) => setPassword(tx, user.id, passwordHash));
    console.error(`${user.email} is signed out everywhere. The new password is:`);
    console.log(password);
  } finally {
    await database.close();
  }
}
