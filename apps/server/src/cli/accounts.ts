import { randomBytes } from 'node:crypto';
import { setPassword } from '../accounts/password-reset';
import { emailSchema, userByEmail, type User } from '../accounts/users';
import { databaseName } from '../db/open-database';
import { appointOwner } from '../farms/farms';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import { createServices, type Services } from '../services';
import { readSettings } from '../settings';

async function withAccount(
  email: string,
  work: (services: Services, user: User) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const services = await createServices(settings, { log: createLog('error', process.stderr) });
  try {
    const user = await userByEmail(services.database.read, emailSchema.safeParse(email).data ?? '');
    if (!user) throw new OperatorError(`There is no account for ${email} in ${databaseName(settings)}.`);
    await work(services, user);
  } finally {
    await services.database.close();
  }
}

export function resetPassword(email: string): Promise<void> {
  return withAccount(email, async (services, user) => {
    // Four groups of four, to be read out over the phone.
    const password = randomBytes(8)
      .toString('hex')
      .replace(/.{4}\B/g, '$&-');
    await setPassword(services, user.id, password);
    console.error(`${user.email} is signed out everywhere. The new password is:`);
    console.log(password);
  });
}

export function makeOwner(farmId: string, email: string): Promise<void> {
  return withAccount(email, async (services, user) => {
    const farm = services.database.read.selectFrom('farms').select('id').where('id', '=', farmId);
    if (!(await farm.executeTakeFirst())) throw new OperatorError(`There is no farm with the id ${farmId}.`);
    const { name } = await appointOwner(services, farmId, user);
    console.log(`${user.email} is an Owner of ${name}, and can confirm the others under Settings, Team.`);
  });
}
