/** The code of the invitation link that a text holds. */
export function invitationCodeIn(text: string): string | undefined {
  return /join[?#]code=(\w{8})\b/.exec(text)?.[1];
}
