import { type Language, languages } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import type { Toggle } from '../../platform/database/tables/notifications';
import { type CommunityRow, findCommunity } from '../communities';
import { type Happening, inCommunity, placeOf } from './build';
import {
  findRecipients,
  isReachableByMail,
  type Recipient,
} from './recipients';
import { t } from './texts';
import { issueUnsubscribeLinks } from './unsubscribe';

export interface Letter {
  userId: string;
  /** The place in the app that the mail links to, such as `/help/ID`. */
  path: string;
  /** Typed text must have been through the community's mask. */
  compose(
    language: Language,
    communityName: string,
  ): { subject: string; text: string };
}

function invitationToOpen(
  ctx: Context,
  language: Language,
  path: string,
  communityId: string,
): string {
  return `${t(language, 'mail.open')}\n${ctx.publicUrl}${inCommunity(path, communityId)}`;
}

export async function mailAlert(
  ctx: Context,
  tx: Tx,
  alert: Happening & { kind: 'alert' },
  { name, emergencyNumber }: CommunityRow,
  recipients: Recipient[],
): Promise<void> {
  if (!ctx.mail.enabled) return;
  const mails = languages.flatMap(language => {
    const category = t(language, `category.${alert.category}`);
    const values = { community: name, emergencyNumber, category };
    const subject = t(language, 'mail.alertSubject', values);
    const text = [
      t(language, 'mail.alertText', values),
      invitationToOpen(ctx, language, placeOf(alert), alert.communityId),
    ].join('\n\n');
    return recipients
      .filter(isReachableByMail)
      .filter(recipient => recipient.language === language)
      .map(({ email }) => ({
        to: email,
        subject,
        text,
        lane: 'alert' as const,
      }));
  });
  await ctx.mail.enqueue(tx, mails);
}

/** Mails those who are members, confirmed, and have the toggle on. */
export async function mailMembers(
  ctx: Context,
  tx: Tx,
  {
    communityId,
    toggle,
    letters,
  }: { communityId: string; toggle: Toggle; letters: Letter[] },
): Promise<void> {
  if (!ctx.mail.enabled || letters.length === 0) return;
  const addressees = letters.map(letter => letter.userId);
  const recipients = new Map(
    (await findRecipients(tx, communityId, addressees, toggle))
      .filter(isReachableByMail)
      .map(recipient => [recipient.userId, recipient]),
  );
  const community =
    recipients.size > 0 && (await findCommunity(tx, communityId));
  if (!community) return;
  const links = await issueUnsubscribeLinks(ctx, tx, communityId, toggle, [
    ...recipients.keys(),
  ]);

  const mails = letters.flatMap(letter => {
    const recipient = recipients.get(letter.userId);
    if (!recipient) return [];
    const { language, email } = recipient;
    const { subject, text } = letter.compose(language, community.name);
    const link = links.get(letter.userId);
    const wayOut = t(language, `mail.unsubscribe.${toggle}`, {
      community: community.name,
    });
    return {
      to: email,
      subject,
      text: [
        text,
        invitationToOpen(ctx, language, letter.path, communityId),
        `${wayOut}\n${link}`,
      ].join('\n\n'),
      headers: { 'List-Unsubscribe': `<${link}>` },
    };
  });
  await ctx.mail.enqueue(tx, mails);
}
