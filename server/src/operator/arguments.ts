import { emailSchema, type Plan } from '@/contract/api';
import { parseArgs } from 'node:util';
import { z } from 'zod';

export type Command = { email: string } & (
  { name: 'change-plan'; plan: Partial<Plan> } | { name: 'show' | 'reset-code' | 'delete' }
);

const USAGE = `Usage: npm run admin -- <command>

  grant <email> [--pro] [--cloud-until YYYY-MM-DD]   Give Pro, Cloud or both
  revoke <email> [--pro] [--cloud]                   Take Pro or Cloud away; with neither, both
  show <email>                                       Print the account and its plan
  reset-code <email>                                 Print a code that sets a new password
  delete <email>                                     Erase the account and its rows for good`;

function readEmail(positionals: string[]): string {
  if (positionals.length !== 1) throw new Error(USAGE);
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email) throw new Error(`${positionals[0]} is not an email address`);
  return email;
}

function endOfDayInSriLanka(day: string): number {
  const end = Date.parse(`${day}T23:59:59.999+05:30`);
  if (!z.iso.date().safeParse(day).success || end < 0) {
    throw new Error(`--cloud-until takes a date as YYYY-MM-DD, not ${day}`);
  }
  return end;
}

function readGrant(args: string[]): Command {
  const options = { pro: { type: 'boolean' }, 'cloud-until': { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const { pro, 'cloud-until': day } = values;
  if (!pro && day === undefined) throw new Error('grant needs --pro, --cloud-until or both');
  const plan: Partial<Plan> = {};
  if (pro) plan.proUnlocked = true;
  if (day !== undefined) plan.cloudExpiresAt = endOfDayInSriLanka(day);
  return { name: 'change-plan', email: readEmail(positionals), plan };
}

function readRevoke(args: string[]): Command {
  const options = { pro: { type: 'boolean' }, cloud: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const plan: Partial<Plan> = {};
  if (values.pro || !values.cloud) plan.proUnlocked = false;
  if (values.cloud || !values.pro) plan.cloudExpiresAt = null;
  return { name: 'change-plan', email: readEmail(positionals), plan };
}

export function readCommand([name, ...args]: string[]): Command {
  switch (name) {
    case 'grant':
      return readGrant(args);
    case 'revoke':
      return readRevoke(args);
    case 'show':
    case 'reset-code':
    case 'delete':
      return { name, email: readEmail(args) };
    default:
      throw new Error(USAGE);
  }
}
