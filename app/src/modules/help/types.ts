import type { HelpType } from '@doorstep/contract';

export const helpViews = ['open', 'unanswered', 'mine', 'resolved'] as const;
export type HelpView = (typeof helpViews)[number];

export interface HelpFilter {
  view: HelpView;
  type: HelpType | null;
}

export interface RequestText {
  type: HelpType;
  title: string;
  body: string | null;
}

export interface RequestAddress {
  communityId: string;
  requestId: string;
}

export interface NewRequest extends RequestText {
  communityId: string;
}

export interface NewReply extends RequestAddress {
  body: string;
}

export type Change =
  | ({ action: 'edit'; keepPhoto: boolean } & RequestText)
  | { action: 'resolve'; replyId: string | null }
  | { action: 'reopen' | 'delete' }
  | { action: 'mute'; muted: boolean }
  | { action: 'editReply'; replyId: string; body: string }
  | { action: 'deleteReply'; replyId: string };

export type RequestChange = RequestAddress & Change;
