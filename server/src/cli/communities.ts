import { createInterface } from 'node:readline/promises';
import { type Community, communityInput, parseInput } from '@doorstep/contract';
import {
  appointReferent,
  createCommunity,
  findCommunity,
  findNamesakes,
  issueFounderCode,
  listAllCommunities,
} from '../modules/communities';
import type { Context } from '../platform/context';
import { HostError } from '../platform/host-error';
import { accepted } from '../platform/refusal';
import { accountOf } from './accounts';
import {
  type DataOptions,
  mentionNewData,
  withContext,
  withExistingData,
} from './options';

interface JsonOption {
  json?: boolean;
}

const FOUNDER_CODE_NOTE =
  'It works once, within 30 days, and makes whoever joins with it a referent.';

function describe(community: Community): string {
  const { id, name, neighbourhood, city, country } = community;
  const { memberCount, referentCount } = community;
  return `${id}  ${name} (${neighbourhood}, ${city}, ${country})  members: ${memberCount}, referents: ${referentCount}`;
}

/**
 * Two buildings may share a name, so handing out the first one's code could
 * give it to a stranger. A person is asked; a script goes on, and is warned.
 */
async function checkNamesakes(
  namesakes: Community[],
  { json }: JsonOption,
): Promise<void> {
  if (namesakes.length === 0) return;
  const { stdin, stdout } = process;
  console.error(
    [
      'warning: This neighbourhood already has a community of that name:',
      ...namesakes.map(describe),
      'For a new code to it, run "doorstep community founder-code ID".',
    ].join('\n'),
  );
  if (json || !stdin.isTTY || !stdout.isTTY) return;
  const terminal = createInterface({ input: stdin, output: stdout });
  // Ctrl+C and Ctrl+D reject.
  const answer = await terminal
    .question('Create another all the same? [y/N] ')
    .catch(() => '');
  terminal.close();
  if (!/^y(es)?$/i.test(answer.trim()))
    throw new HostError('Nothing was created.');
}

export async function create(options: DataOptions & JsonOption): Promise<void> {
  const input = accepted(parseInput(communityInput, options));
  if (!options.json) mentionNewData(options);
  const { community, founderCode } = await withContext(options, async ctx => {
    await checkNamesakes(await findNamesakes(ctx.db, input), options);
    return createCommunity(ctx, input);
  });
  console.log(
    options.json
      ? JSON.stringify({ id: community.id, founderCode })
      : `Created ${community.name}\nid: ${community.id}\nfounderCode: ${founderCode}\n${FOUNDER_CODE_NOTE}`,
  );
}

export async function list(options: DataOptions & JsonOption): Promise<void> {
  const communities: Community[] = [];
  await withExistingData(options, async ({ db }) => {
    let cursor: string | null = null;
    do {
      const page = await listAllCommunities(db, { cursor, limit: 1000 });
      communities.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
  });
  console.log(
    options.json
      ? JSON.stringify(communities)
      : communities.map(describe).join('\n') ||
          'There is no community yet. Create one with "doorstep community create".',
  );
}

async function nameOf(ctx: Context, communityId: string): Promise<string> {
  const community = await findCommunity(ctx.db, communityId);
  if (community) return community.name;
  throw new HostError(
    `No community has the id ${communityId}. See "doorstep community list".`,
  );
}

export function appoint(
  communityId: string,
  email: string,
  options: DataOptions,
): Promise<void> {
  return withExistingData(options, async ctx => {
    const name = await nameOf(ctx, communityId);
    const user = await accountOf(ctx, email);
    if (!user.displayName) {
      throw new HostError(
        `${user.email} has no profile yet. Give them a code from "doorstep community founder-code ${communityId}".`,
      );
    }
    await appointReferent(ctx, { communityId, userId: user.id });
    console.log(`${user.email} is now a referent of ${name}.`);
  });
}

export function founderCode(
  communityId: string,
  options: DataOptions,
): Promise<void> {
  return withExistingData(options, async ctx => {
    await nameOf(ctx, communityId);
    console.log(
      await ctx.transaction(tx => issueFounderCode(ctx, tx, communityId)),
    );
    console.error(FOUNDER_CODE_NOTE);
  });
}
