import type { InferType } from 'yup';

import { languages } from '../languages';
import { limits } from '../limits';
import * as field from '../schema/fields';
import { problem } from '../schema/problems';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

export const userRecord = out.record({
  id: out.string,
  email: out.string,
  emailConfirmed: out.boolean,
  hasPassword: out.boolean,
  /** Empty until the first community is joined. */
  displayName: out.string,
  photoUrl: out.stringOrNull,
  language: out.oneOf(languages),
  pushTokens: out.list(out.string),
  createdAt: out.time,
});
export type User = InferType<typeof userRecord>;

/** All that a post or a thread tells of a person. */
export const personRecord = out.record({
  id: out.string,
  /** "Former resident" once `deleted`; the app shows that in its own language. */
  displayName: out.string,
  photoUrl: out.stringOrNull,
  deleted: out.boolean,
});
export type Person = InferType<typeof personRecord>;

const signedInRecord = out.record({ token: out.string, user: userRecord });
export type SignedIn = InferType<typeof signedInRecord>;

export const linkPurposes = ['sign_in', 'sign_up', 'password'] as const;
export type LinkPurpose = (typeof linkPurposes)[number];

/** A mailed proof is the link's token, or the address with the typed code. */
const mailedProof = {
  token: field.optionalText(200),
  email: field.email().optional(),
  code: field.optionalText(20),
};

export const accountRoutes = defineRoutes({
  getAuthOptions: {
    method: 'GET',
    path: '/auth/options',
    auth: 'none',
    summary: 'Whether this server sends mail, and whether it is the demo',
    response: out.record({ mail: out.boolean, demo: out.boolean }),
  },
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    auth: 'none',
    summary: 'Create an account. Where mail is set up, takes the mailed code',
    body: field.input({
      email: field.email(),
      password: field.newPassword(),
      code: field.optionalText(20),
    }),
    response: signedInRecord,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    auth: 'none',
    summary: 'Sign in with a password',
    body: field.input({
      email: field.email(),
      password: field
        .verbatim(limits.passwordMax)
        .required(problem('required')),
    }),
    response: signedInRecord,
  },
  requestLink: {
    method: 'POST',
    path: '/auth/request-link',
    auth: 'none',
    summary: 'Mail a link and a code. Answers alike for every address',
    body: field.input({
      email: field.email(),
      purpose: field.choice(linkPurposes).optional(),
      /** A code that the link then opens, in whichever browser the mail chooses. */
      invitation: field
        .optionalText(limits.inviteCodeLength)
        .matches(/^\w+$/, { message: problem('invalid') }),
    }),
  },
  redeemLink: {
    method: 'POST',
    path: '/auth/redeem-link',
    auth: 'none',
    summary: 'Sign in by a link or code, creating the account if it is new',
    body: field.input(mailedProof),
    response: signedInRecord,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/new-password',
    auth: 'none',
    summary: 'Set a password by a link or code, ending every other session',
    body: field.input({ ...mailedProof, password: field.newPassword() }),
    response: signedInRecord,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    auth: 'session',
    summary: 'End this session and forget its push token',
  },
  getMe: {
    method: 'GET',
    path: '/me',
    auth: 'session',
    summary: 'Your account',
    response: userRecord,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    auth: 'session',
    summary: 'Change your name, photo or language',
    body: field.input({
      displayName: field.requiredText(limits.displayName).optional(),
      photoUrl: field.uploadedFile(),
      language: field.choice(languages).optional(),
    }),
    response: userRecord,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    auth: 'session',
    summary: 'Erase your account. Your text stays, by "Former resident"',
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    auth: 'session',
    summary: 'Replace your password, ending your other sessions',
    body: field.input({
      currentPassword: field
        .verbatim(limits.passwordMax)
        .required(problem('required')),
      password: field.newPassword(),
    }),
    response: userRecord,
  },
  requestConfirmation: {
    method: 'POST',
    path: '/me/request-confirmation',
    auth: 'session',
    summary: 'Mail a link and a code that confirm your address',
  },
  confirmEmail: {
    method: 'POST',
    path: '/me/confirm-email',
    auth: 'session',
    summary: 'Confirm your address by the mailed link or code',
    body: field.input({ token: mailedProof.token, code: mailedProof.code }),
    response: userRecord,
  },
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    auth: 'session',
    summary: "Store this session's push token",
    body: field.input({ token: field.requiredText(500) }),
    response: userRecord,
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    auth: 'session',
    summary: 'All your own data',
    response: out.anyObject<Record<string, unknown>>(),
  },
  getReceipt: {
    method: 'GET',
    path: '/me/receipts/:clientId',
    auth: 'session',
    summary: 'The id of what you stored under a clientId, or null',
    response: out.record({ id: out.stringOrNull }),
  },
  withdraw: {
    method: 'POST',
    path: '/me/withdrawals',
    auth: 'session',
    summary:
      'The id of what you stored under a clientId. If null, that clientId is refused from now on',
    body: field.input({ clientId: field.clientId() }),
    response: out.record({ id: out.stringOrNull }),
  },
});
