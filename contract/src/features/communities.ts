import type { InferType } from 'yup';

import { limits } from '../limits';
import { problem } from '../schema/problems';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

export const communityTypes = [
  'coownership',
  'social_housing',
  'student',
  'intergenerational',
  'tenant_association',
] as const;
export type CommunityType = (typeof communityTypes)[number];

export const roles = ['member', 'referent'] as const;
export type Role = (typeof roles)[number];

const membershipStatuses = ['active', 'removed'] as const;

export const communityRecord = out.record({
  id: out.string,
  name: out.string,
  type: out.oneOf(communityTypes),
  city: out.string,
  neighbourhood: out.string,
  country: out.string,
  timeZone: out.string,
  emergencyNumber: out.string,
  memberCount: out.integer,
  referentCount: out.integer,
  createdAt: out.time,
});
export type Community = InferType<typeof communityRecord>;

const standing = {
  userId: out.string,
  communityId: out.string,
  role: out.oneOf(roles),
  unitLabel: out.stringOrNull,
  directoryVisible: out.boolean,
  status: out.oneOf(membershipStatuses),
  joinedAt: out.time,
  removedAt: out.timeOrNull,
  /** True where the member left, false where a referent removed them. */
  left: out.boolean,
};

export const membershipRecord = out.record({
  ...standing,
  skills: out.list(out.string),
  notifyHelp: out.boolean,
  notifyNews: out.boolean,
  notifyMessages: out.boolean,
});
export type Membership = InferType<typeof membershipRecord>;

/** A membership as Admin shows it. */
export const memberRecord = out.record({
  ...standing,
  displayName: out.string,
  photoUrl: out.stringOrNull,
});
export type Member = InferType<typeof memberRecord>;

const residenceRecord = out.record({
  community: communityRecord,
  membership: membershipRecord,
});
export type Residence = InferType<typeof residenceRecord>;

const removalRecord = out.record({
  communityId: out.string,
  name: out.string,
  removedAt: out.time,
});
export type Removal = InferType<typeof removalRecord>;

export const inviteRecord = out.record({
  code: out.string,
  communityId: out.string,
  /** Null for a founder code. */
  createdBy: out.stringOrNull,
  maxUses: out.integer,
  uses: out.integer,
  expiresAt: out.time,
  revoked: out.boolean,
  createdAt: out.time,
});
export type InviteCode = InferType<typeof inviteRecord>;

/** A code as it is stored, from a code as it is typed or pasted. */
export function normaliseInviteCode(typed: string): string {
  return typed.replace(/[\s\u200b-\u2015\u2212-]/g, '').toUpperCase();
}

const typedCode = field
  .requiredText(64)
  .test(
    'length',
    problem('inviteCode', { length: limits.inviteCodeLength }),
    value =>
      !value || normaliseInviteCode(value).length === limits.inviteCodeLength,
  );

function isTimeZone(name: string | undefined): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const countryInput = field
  .requiredText(100)
  .matches(/^[a-z]{2}$/i, { message: problem('country') });

export const phoneInput = field
  .optionalText(limits.phone)
  .matches(/^\+?[\s().\-/]*(\d[\s().\-/]*){2,}$/, {
    message: problem('phone'),
  });

export const communityInput = field.input({
  name: field.requiredText(limits.communityName),
  type: field.choice(communityTypes),
  city: field.requiredText(limits.placeName),
  neighbourhood: field.requiredText(limits.placeName),
  country: countryInput,
  timeZone: field
    .requiredText(100)
    .test('zone', problem('timeZone'), isTimeZone),
  emergencyNumber: phoneInput,
});
export type CommunityInput = InferType<typeof communityInput>;

export const communityRoutes = defineRoutes({
  previewInvite: {
    method: 'POST',
    path: '/invites/preview',
    auth: 'session',
    summary: 'See where a code leads, without spending a use',
    body: field.input({ code: typedCode }),
    response: out.record({
      community: communityRecord.pick(['id', 'name', 'type', 'city']),
      /** Yours, if you are an active member already. */
      membership: membershipRecord.nullable(),
    }),
  },
  redeemInvite: {
    method: 'POST',
    path: '/invites/redeem',
    auth: 'session',
    summary: 'Join a community',
    body: field.input({
      code: typedCode,
      displayName: field.requiredText(limits.displayName),
      photoUrl: field.uploadedFile(),
      unitLabel: field.optionalText(limits.unitLabel),
      directoryVisible: field.flag(),
      notifyHelp: field.flag(),
    }),
    response: residenceRecord,
  },
  listCommunities: {
    method: 'GET',
    path: '/communities',
    auth: 'session',
    summary: 'The communities where you are an active member, on one page',
    response: out.page(residenceRecord),
  },
  listRemovals: {
    method: 'GET',
    path: '/removals',
    auth: 'session',
    summary: 'The communities that a referent removed you from, on one page',
    response: out.page(removalRecord),
  },
  getCommunity: {
    method: 'GET',
    path: '/communities/:communityId',
    auth: 'session',
    summary: 'One of your communities',
    response: communityRecord,
  },
  updateMembership: {
    method: 'PATCH',
    path: '/communities/:communityId/membership',
    auth: 'session',
    summary: 'Change your unit, skills, visibility or notification toggles',
    body: field.input({
      unitLabel: field.optionalText(limits.unitLabel),
      skills: field.listOf(field.requiredText(limits.skill), limits.skills),
      directoryVisible: field.flag(),
      notifyHelp: field.flag(),
      notifyNews: field.flag(),
      notifyMessages: field.flag(),
    }),
    response: membershipRecord,
  },
  listInvites: {
    method: 'GET',
    path: '/communities/:communityId/invites',
    auth: 'session',
    summary: 'Invitation codes, newest first (referents)',
    query: field.input(field.paging),
    response: out.page(inviteRecord),
  },
  createInvite: {
    method: 'POST',
    path: '/communities/:communityId/invites',
    auth: 'session',
    summary: 'Issue an invitation code (referents)',
    body: field.input({
      maxUses: field.wholeNumber(1, limits.inviteMaxUses),
      expiresAt: field.time(),
    }),
    response: inviteRecord,
  },
  revokeInvite: {
    method: 'POST',
    path: '/communities/:communityId/invites/:code/revoke',
    auth: 'session',
    summary: 'Revoke a code (referents)',
    response: inviteRecord,
  },
  listMembers: {
    method: 'GET',
    path: '/communities/:communityId/members',
    auth: 'session',
    summary: 'Members, hidden ones too; active ones by default (referents)',
    query: field.input({
      ...field.paging,
      q: field.optionalText(limits.search),
      status: field.choice(membershipStatuses).optional(),
    }),
    response: out.page(memberRecord),
  },
  setMemberRole: {
    method: 'PATCH',
    path: '/communities/:communityId/members/:userId',
    auth: 'session',
    summary: "Change a member's role (referents)",
    body: field.input({ role: field.choice(roles) }),
    response: memberRecord,
  },
  removeMember: {
    method: 'DELETE',
    path: '/communities/:communityId/members/:userId',
    auth: 'session',
    summary: 'Leave, or remove a member (referents)',
    response: memberRecord,
  },
  readmitMember: {
    method: 'POST',
    path: '/communities/:communityId/members/:userId/readmit',
    auth: 'session',
    summary: 'Readmit someone who was removed (referents)',
    response: memberRecord,
  },
});
