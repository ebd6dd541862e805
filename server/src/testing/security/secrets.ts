import type { RouteName, ServerFrame } from '@doorstep/contract';
import { former, members, type Role } from './roles';

/** Texts that a furnished building holds, and that are found nowhere else. */
export const planted = {
  doorCode: '7391QZ',
  hiddenUnit: 'Atticflat',
  privateMessage: 'Whisperword',
  /** Typed in messages that were reported, and so shown to referents. */
  reportedMessage: 'Insultword',
  formerMessage: 'Farewellword',
  referentAlert: 'Discreetword',
  reportReason: 'Complaintword',
  deletedName: 'Vanishedname',
  post: 'Postedword',
} as const;
export type Secret = keyof typeof planted;

export type Channel =
  RouteName | `${ServerFrame['type']} frame` | 'lastText' | 'mail';

interface Allowance {
  to: Role[];
  /** Without this, through any channel. */
  through?: RegExp;
}

const notANotice = /^(?!push frame|mail)/;
const wholeRecords =
  /Info$|^(get|create|edit|resolve|reopen|mute)Help$|Repl(y|ies)$|^(getFeedItem|createNews|updateNews)$|Alert|^alert frame|^listMessages|^message frame|^(create|list|handle)Reports?$|^exportMe/;

const allowed: Record<Secret, Allowance[]> = {
  doorCode: [
    { to: members, through: wholeRecords },
    // What they wrote, and what they were sent, stays theirs.
    { to: former, through: /^(exportMe|listMessages)$/ },
  ],
  hiddenUnit: [
    {
      to: ['hidden'],
      through:
        /^(listCommunities|updateMembership|previewInvite|redeemInvite|removeMember|exportMe)$/,
    },
    { to: ['referent'], through: /^listMembers$/ },
  ],
  privateMessage: [{ to: ['author', 'hidden'], through: notANotice }],
  reportedMessage: [
    { to: ['author', 'hidden'], through: notANotice },
    { to: ['referent'], through: /^(listReports|handleReport)$/ },
  ],
  formerMessage: [{ to: [...former, 'hidden'], through: notANotice }],
  referentAlert: [
    { to: ['author', 'referent'], through: notANotice },
    { to: former, through: /^exportMe$/ },
  ],
  reportReason: [
    { to: ['referent'], through: /^(listReports|handleReport)$/ },
    { to: ['hidden'], through: /^exportMe$/ },
    { to: ['editor'], through: /^(listEditorReports|handleEditorReport)$/ },
  ],
  deletedName: [],
  post: [
    { to: members },
    { to: former, through: /^exportMe$/ },
    { to: ['editor'], through: /^(listEditorReports|handleEditorReport)$/ },
  ],
};

export function secretsIn(text: string): Secret[] {
  const lower = text.toLowerCase();
  return (Object.keys(planted) as Secret[]).filter(secret =>
    lower.includes(planted[secret].toLowerCase()),
  );
}

export function addressesIn(text: string): string[] {
  return text.match(/[\w.-]+@example\.org/g) ?? [];
}

/** What `text` tells this reader that it must not, by the secret's name. */
export function leaksIn(
  text: string,
  channel: Channel,
  role: Role,
  ownAddress?: string,
): string[] {
  const isAllowed = (secret: Secret): boolean =>
    allowed[secret].some(
      ({ to, through }) =>
        to.includes(role) && (through?.test(channel) ?? true),
    );
  return [
    ...secretsIn(text).filter(secret => !isAllowed(secret)),
    ...addressesIn(text).filter(address => address !== ownAddress),
  ].map(leak => `${leak} reached ${role} through ${channel}`);
}
