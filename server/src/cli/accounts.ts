import { field, parseInput } from '@doorstep/contract';
import {
  createRecoveryLink,
  findUserByEmail,
  RECOVERY_LIFE_HOURS,
  type UserRow,
} from '../modules/accounts';
import type { Context } from '../platform/context';
import { HostError, reasonOf } from '../platform/host-error';
import { newId } from '../platform/ids';
import { smtpTransport } from '../platform/mail/transport';
import {
  type DataOptions,
  DEFAULT_PORT,
  settingsFor,
  withExistingData,
} from './options';

export async function accountOf(ctx: Context, email: string): Promise<UserRow> {
  const user = await findUserByEmail(ctx.db, email);
  if (!user) throw new HostError(`No account has the address ${email}.`);
  return user;
}

export function recoveryLink(
  email: string,
  options: DataOptions,
): Promise<void> {
  return withExistingData(options, async ctx => {
    const user = await accountOf(ctx, email);
    if (!ctx.publicUrl) {
      ctx.publicUrl = `http://127.0.0.1:${DEFAULT_PORT}`;
      console.error('PUBLIC_URL is not set: check the start of this link.');
    }
    console.log(await createRecoveryLink(ctx, user.email));
    console.error(
      `It sets a new password, once, within ${RECOVERY_LIFE_HOURS} hours. Give it only to the account's owner.`,
    );
  });
}

/** Bypasses the queue, so that the mail server's own answer can be shown. */
export async function testMail(
  to: string,
  options: DataOptions,
): Promise<void> {
  const { smtpUrl, mailFrom } = settingsFor(options);
  if (!smtpUrl) throw new HostError('SMTP_URL is not set.');
  if (!parseInput(field.email(), to).ok) {
    throw new HostError(`"${to}" is not an e-mail address.`);
  }
  const transport = smtpTransport(smtpUrl, mailFrom);
  try {
    const text = 'Your Doorstep server can send mail.';
    await transport.send({ to, subject: 'Doorstep test', text }, newId());
  } catch (error) {
    throw new HostError(`The mail was not sent: ${reasonOf(error)}`);
  } finally {
    transport.close();
  }
  console.log(`The mail server accepted a mail from ${mailFrom} to ${to}.`);
}
