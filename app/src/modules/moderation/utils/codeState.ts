import type { InviteCode } from '@doorstep/contract';

export type CodeState = 'valid' | 'revoked' | 'expired' | 'exhausted';

export function codeState(invite: InviteCode, now: number): CodeState {
  if (invite.revoked) return 'revoked';
  if (now >= Date.parse(invite.expiresAt)) return 'expired';
  return invite.uses >= invite.maxUses ? 'exhausted' : 'valid';
}
