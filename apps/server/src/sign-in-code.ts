// The operator's command for a server without mail: npm run sign-in-code -- name@example.com
import { emailAddress } from '@pontiva/contract/inputs';
import { connectDatabase } from '@pontiva/database/connection';
import { signInCodeMinutes } from '@pontiva/domain/accounts';
import { deriveSecrets } from './core/secrets';
import { issueSignInCode } from './features/auth/code-issuing';
import { wallClock } from './ports/clock';
import { readEnvironment } from './settings';

try {
  const { data: email } = emailAddress.safeParse(process.argv[2]);
  if (!email) throw new Error('Give the address: npm run sign-in-code -- name@example.com');
  const { DATABASE_URL, TOKEN_SECRET, PUBLIC_URL } = readEnvironment(process.env);
  const database = connectDatabase(DATABASE_URL, console.error);
  const secrets = deriveSecrets(TOKEN_SECRET, wallClock);
  const code = await database.inTurn([], (db) =>
    issueSignInCode(db, secrets, email, wallClock.now()),
  );
  await database.pool.end();
  if (!code) throw new Error(`No account has the address ${email}.`);
  console.log(`The sign-in code for ${email} is ${code}.`);
  console.log(
    `It works once, for ${signInCodeMinutes} minutes, at ${new URL('/sign-in-code', PUBLIC_URL).href}`,
  );
} catch (error) {
  console.error(`No code was issued.\n${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
