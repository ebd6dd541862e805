import type { Context } from '../../platform/context';
import { hashSecret, newSecret } from '../../platform/ids';

/** Only its hash is stored, so this is the one time that it can be shown. */
export function issueEditorToken(
  ctx: Context,
  { revokeOthers = false } = {},
): Promise<string> {
  return ctx.transaction(async tx => {
    if (revokeOthers) await tx.deleteFrom('editorTokens').execute();
    const token = newSecret();
    await tx
      .insertInto('editorTokens')
      .values({ id: hashSecret(token), createdAt: ctx.clock.now() })
      .execute();
    return token;
  });
}

export async function authenticateEditor(
  { db }: Context,
  token: string,
): Promise<boolean> {
  const known = await db
    .selectFrom('editorTokens')
    .select('id')
    .where('id', '=', hashSecret(token))
    .executeTakeFirst();
  return known !== undefined;
}
