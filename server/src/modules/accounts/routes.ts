import type { RouteHandlers } from '../../platform/http/handlers';
import { deleteAccount, exportAccount, updateProfile } from './account';
import { mailLink } from './links';
import { findReceipt, withdrawClientId } from './receipts';
import { endSessions, setPushToken } from './sessions';
import {
  changePassword,
  confirmEmail,
  redeemLink,
  resetPassword,
  signIn,
  signUp,
} from './sign-in';
import { accessAccount, readUser } from './users';

export const routes: RouteHandlers = {
  getAuthOptions: async ctx => ({ mail: ctx.mail.enabled, demo: ctx.isDemo }),

  signUp: (ctx, { body, language }) => signUp(ctx, body, language),

  signIn: (ctx, { body }) => signIn(ctx, body),

  requestLink: (ctx, { body, language }) =>
    mailLink(
      ctx,
      body.email,
      body.purpose ?? 'sign_in',
      language,
      body.invitation,
    ),

  redeemLink: (ctx, { body, language }) => redeemLink(ctx, body, language),

  resetPassword: (ctx, { body, language }) =>
    resetPassword(ctx, body, language),

  signOut: (ctx, { userId, sessionId }) =>
    ctx.transaction(tx => endSessions(ctx, tx, userId, { only: sessionId })),

  getMe: (ctx, { userId }) => readUser(ctx.db, userId),

  updateMe: (ctx, { userId, body }) =>
    ctx.transaction(async tx => {
      await updateProfile(ctx, tx, userId, body);
      return readUser(tx, userId);
    }),

  deleteMe: (ctx, { userId }) => deleteAccount(ctx, userId),

  async changePassword(ctx, call) {
    await changePassword(ctx, call, call.body);
    return readUser(ctx.db, call.userId);
  },

  async requestConfirmation(ctx, { userId, language }) {
    const { email } = await accessAccount(ctx.db, userId);
    await mailLink(ctx, email, 'confirm', language);
  },

  async confirmEmail(ctx, { userId, body }) {
    await confirmEmail(ctx, userId, body);
    return readUser(ctx.db, userId);
  },

  setPushToken: (ctx, { userId, sessionId, body }) =>
    ctx.transaction(async tx => {
      await setPushToken(tx, sessionId, body.token);
      return readUser(tx, userId);
    }),

  exportMe: (ctx, { userId }) => exportAccount(ctx, userId),

  getReceipt: async (ctx, { userId, params }) => ({
    id: await findReceipt(ctx, userId, params.clientId),
  }),

  withdraw: async (ctx, { userId, body }) => ({
    id: await withdrawClientId(ctx, userId, body.clientId),
  }),
};
