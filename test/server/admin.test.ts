import { jsonBytes } from '@/contract/api';

import { withRelease, withServer } from './support/hooks';
import { dump } from './support/scratch-server';
import { makeRow, outcomeOf, signUp, subscribe } from './support/shops';
import { readCommand } from '../../server/src/operator/arguments';
import { runCommand } from '../../server/src/operator/commands';

const release = withRelease();
const server = withServer({ mailer: undefined });

const admin = async (line) => runCommand(server.database, readCommand(line.split(' ')));

test('grant and revoke change only what they name', async () => {
  const { email, accessToken } = await signUp(server);
  const endOfDayInColombo = Date.parse('2099-04-14T18:29:59.999Z');
  for (const [command, options, proUnlocked, cloudExpiresAt] of [
    ['grant', ' --pro', true, null],
    ['grant', ' --cloud-until 2099-04-14', true, endOfDayInColombo],
    ['revoke', ' --pro', false, endOfDayInColombo],
    ['grant', ' --pro', true, endOfDayInColombo],
    ['revoke', ' --cloud', true, null],
    ['grant', ' --pro --cloud-until=2099-04-14', true, endOfDayInColombo],
    ['revoke', '', false, null],
  ]) {
    await admin(`${command} ${email.toUpperCase()}${options}`);
    expect(await server.getAccount(accessToken)).toMatchObject({ proUnlocked, cloudExpiresAt });
  }
});

test('show prints the plan and the space used', async () => {
  const { email, accessToken } = await signUp(server);
  const row = makeRow();
  await admin(`grant ${email} --cloud-until 2099-04-14`);
  await server.push(accessToken, [row]);
  expect((await admin(`show ${email}`)).split('\n')).toEqual(
    expect.arrayContaining([
      `Email:      ${email}`,
      'Pro:        no',
      'Cloud:      until 2099-04-14 23:59:59 Sri Lanka time',
      `Stored:     ${jsonBytes(row)} of 2,147,483,648 bytes`,
    ]),
  );
});

test("without mail, the operator's code resets a password, whatever the app asks meanwhile", async () => {
  const credentials = { email: (await signUp(server)).email, password: 'a brand new password' };
  const [code] = (await admin(`reset-code ${credentials.email}`)).split(' ');
  await server.requestPasswordReset(credentials.email);
  await server.confirmPasswordReset({ ...credentials, code });
  expect(await outcomeOf(server.login(credentials))).toBe('ok');
});

test.each([
  ['', /^Usage/],
  ['promote nimal@example.test', /^Usage/],
  ['delete nimal@example.test kamal@example.test', /^Usage/],
  ['show nimal', /^nimal is not an email address/],
  ['grant nimal@example.test', /^grant needs --pro, --cloud-until or both/],
  ['grant nimal@example.test --cloud-until 2027-02-30', /YYYY-MM-DD, not 2027-02-30/],
  ['grant nimal@example.test --cloud-until 0027-04-14', /YYYY-MM-DD, not 0027-04-14/],
  ['grant nimal@example.test --cloud-until 14/04/2027', /YYYY-MM-DD/],
  ['revoke nimal@example.test --clod', /Unknown option '--clod'/],
  ['grant nimal@example.test --pro', /^No account has the email nimal@example.test/],
  ['reset-code nimal@example.test', /^No account has/],
])('"%s" is refused', async (line, message) => {
  await expect(admin(line)).rejects.toThrow(message);
});

test('the built command deletes an account, and fails when there is none', async () => {
  const { email, account, accessToken } = await subscribe(server);
  await server.push(accessToken, [makeRow()]);
  async function deleteIt() {
    const program = release.run('admin.js', ['delete', email], {
      DATABASE_URL: server.database.url,
    });
    return [await program.exitCode, program.output()];
  }
  expect(await deleteIt()).toEqual([0, `Deleted ${email} (${account.id}) and all its rows.\n`]);
  expect(await dump(server.database)).not.toContain(account.id);
  expect(await deleteIt()).toEqual([1, `No account has the email ${email}\n`]);
});
