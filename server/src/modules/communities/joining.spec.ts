import { afterAll, describe, expect, test } from 'vitest';
import {
  DAY,
  HOUR,
  MINUTE,
  makePhoto,
  startTestServer,
  type TestCommunity,
  type TestPerson,
} from '../../testing';
import { cityKey, issueFounderCode, neighbourhoodKey } from '.';

const server = await startTestServer();
afterAll(() => server.close());
server.clock.freeze();

const inAnHour = () => new Date(server.clock.now() + HOUR).toISOString();
const joining = (code: string) => ({ body: { code, displayName: 'Ana' } });

async function invite(home: TestCommunity, body = {}) {
  return (
    await home.referent.call('createInvite', { params: home.params, body })
  ).code;
}

async function usesOf(home: TestCommunity, code: string) {
  const { items } = await home.referent.call('listInvites', {
    params: home.params,
  });
  return items.find(item => item.code === code)?.uses;
}

function founderCode({ id }: TestCommunity) {
  return server.ctx.transaction(tx => issueFounderCode(server.ctx, tx, id));
}

async function fail(person: TestPerson, times: number) {
  for (let tries = 0; tries < times; tries++) {
    expect(
      (await person.refusal('previewInvite', joining('ZZZZZZZZ'))).code,
    ).toBe('unknown');
  }
}

describe('a valid code', () => {
  test('is previewed for free, and redeemed for one use with the profile', async () => {
    const home = await server.createCommunity();
    const code = await invite(home, { maxUses: 10 });
    const ana = await server.createPerson('');
    expect(await ana.call('previewInvite', { body: { code } })).toEqual({
      community: {
        id: home.id,
        name: home.name,
        type: 'coownership',
        city: 'Lyon',
      },
      membership: null,
    });
    expect(await usesOf(home, code)).toBe(0);

    const { url: photoUrl } = await ana.upload(await makePhoto());
    const joined = await ana.call('redeemInvite', {
      body: {
        code,
        displayName: 'Ana',
        photoUrl,
        unitLabel: '4B',
        directoryVisible: false,
      },
    });
    expect(joined).toMatchObject({
      community: { memberCount: 2, referentCount: 1, emergencyNumber: '112' },
      membership: {
        role: 'member',
        unitLabel: '4B',
        directoryVisible: false,
        notifyHelp: true,
      },
    });
    expect(await usesOf(home, code)).toBe(1);
    expect(await ana.call('getMe')).toMatchObject({
      displayName: 'Ana',
      photoUrl,
    });
    expect((await ana.call('listCommunities')).items).toEqual([joined]);
  });

  test('is accepted as it is pasted', async () => {
    const home = await server.createCommunity();
    const code = (await invite(home)).toLowerCase();
    const ana = await server.createPerson();
    const pasted = joining(` ${code.slice(0, 4)}-${code.slice(4)}\n`);
    // One more failure would lock her out.
    await fail(ana, 4);
    await ana.call('previewInvite', pasted);
    const { community } = await ana.call('redeemInvite', pasted);
    expect(community.id).toBe(home.id);
  });

  test('does nothing for an active member, even when they took its last use', async () => {
    const home = await server.createCommunity();
    const code = await invite(home, { maxUses: 1 });
    const ana = await server.createPerson();
    const [first, twin] = await Promise.all(
      [1, 2].map(() => ana.call('redeemInvite', joining(code))),
    );
    expect(twin).toEqual(first);
    expect(
      await ana.call('redeemInvite', {
        body: { code, displayName: 'Other', unitLabel: '9' },
      }),
    ).toEqual(first);
    expect(
      (await ana.call('previewInvite', { body: { code } })).membership,
    ).toEqual(first!.membership);
    expect((await ana.call('getMe')).displayName).toBe('Ana');
    expect(await usesOf(home, code)).toBe(1);
  });

  test('spends no use when the profile is refused', async () => {
    const home = await server.createCommunity();
    const code = await invite(home);
    const ana = await server.createPerson();
    const body = { code, displayName: 'Ana', photoUrl: '/api/v1/files/none' };
    expect((await ana.refusal('redeemInvite', { body })).code).toBe(
      'file_not_yours',
    );
    expect(await usesOf(home, code)).toBe(0);
  });

  test('50 people racing for its last 10 uses yield exactly 10 members', async () => {
    const home = await server.createCommunity();
    const code = await invite(home, { maxUses: 10 });
    const racers = await Promise.all(
      Array.from({ length: 50 }, () => server.createPerson()),
    );
    const outcomes = await Promise.all(
      racers.map(async racer => {
        const answer = await racer.send('redeemInvite', joining(code));
        return answer.ok
          ? 'joined'
          : ((await answer.json()) as { code: string }).code;
      }),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(40).fill('exhausted'),
      ...Array(10).fill('joined'),
    ]);
    expect(await usesOf(home, code)).toBe(10);
    const { items } = await home.referent.call('listMembers', {
      params: home.params,
      query: { limit: 100 },
    });
    expect(items.filter(member => member.role === 'member')).toHaveLength(10);
    expect(
      (await home.referent.call('getCommunity', { params: home.params }))
        .memberCount,
    ).toBe(11);
  });

  test('is refused by a full community', async () => {
    const home = await server.createCommunity();
    await server.ctx.db
      .updateTable('communities')
      .set({ memberCount: 10_000 })
      .where('id', '=', home.id)
      .execute();
    const refused = await (
      await server.createPerson()
    ).refusal('redeemInvite', joining(await invite(home)));
    expect(refused.message).toBe(
      'This community has reached its limit of 10000 members.',
    );
  });

  test('is refused to someone in 200 communities, who gets them in one query', async () => {
    const manager = await server.createPerson();
    for (let joined = 0; joined < 200; joined++)
      await (await server.createCommunity()).addMember(manager);
    const code = await invite(await server.createCommunity());
    expect((await manager.refusal('redeemInvite', joining(code))).code).toBe(
      'too_many_communities',
    );
    const queries = await server.queriesOf(async () =>
      expect((await manager.call('listCommunities')).items).toHaveLength(200),
    );
    expect(queries).toHaveLength(1);

    const [{ community }] = (await manager.call('listCommunities')).items;
    await manager.call('removeMember', {
      params: { communityId: community.id, userId: manager.id },
    });
    expect((await manager.send('redeemInvite', joining(code))).ok).toBe(true);
  });
});

test.each(['previewInvite', 'redeemInvite'] as const)(
  '%s names the first fault of a code',
  async route => {
    const home = await server.createCommunity();
    const code = await invite(home, { maxUses: 1, expiresAt: inAnHour() });
    const ana = await server.createPerson();
    const fault = async (typed = code) => {
      const refused = await ana.refusal(route, joining(typed));
      return `${refused.status} ${refused.code}: ${refused.message}`;
    };
    expect(await fault('ZZZZZZZZ')).toBe('422 unknown: Unknown code');
    server.clock.advance(HOUR - 1);
    await (await server.createPerson()).call('redeemInvite', joining(code));
    expect(await fault()).toBe('422 exhausted: Code no longer valid');
    server.clock.advance(1);
    expect(await fault()).toBe('422 expired: Code expired');
    await home.referent.call('revokeInvite', {
      params: { ...home.params, code },
    });
    expect(await fault()).toBe('422 revoked: Code no longer valid');
    expect((await ana.call('listCommunities')).items).toEqual([]);
  },
);

describe('the lockout', () => {
  test('five failures lock that person for 15 minutes, valid codes included', async () => {
    const code = await invite(await server.createCommunity());
    const ana = await server.createPerson();
    await fail(ana, 5);
    expect(await ana.refusal('redeemInvite', joining(code))).toMatchObject({
      status: 429,
      code: 'locked',
      retryAfter: 900,
    });
    await (await server.createPerson()).call('redeemInvite', joining(code));
    server.clock.advance(15 * MINUTE - 1);
    expect((await ana.refusal('previewInvite', joining(code))).retryAfter).toBe(
      1,
    );
    server.clock.advance(1);
    await ana.call('redeemInvite', joining(code));
  });

  test('failures older than an hour do not count, nor does a code of the wrong length', async () => {
    const code = await invite(await server.createCommunity());
    const ana = await server.createPerson();
    await fail(ana, 4);
    server.clock.advance(HOUR);
    await fail(ana, 4);
    expect(
      (await ana.refusal('previewInvite', joining('SHORT'))).fields,
    ).toHaveProperty('code');
    await ana.call('redeemInvite', joining(code));
  });

  test('a success in between does not wipe the count', async () => {
    const code = await invite(await server.createCommunity());
    const ana = await server.createPerson();
    await fail(ana, 4);
    await ana.call('redeemInvite', joining(code));
    await fail(ana, 1);
    expect((await ana.refusal('previewInvite', joining(code))).code).toBe(
      'locked',
    );
  });

  test('twenty guesses at once get five answers', async () => {
    const ana = await server.createPerson();
    const answers = await Promise.all(
      Array.from({ length: 20 }, () =>
        ana.refusal('previewInvite', joining('ZZZZZZZZ')),
      ),
    );
    expect(answers.filter(({ code }) => code === 'unknown')).toHaveLength(5);
  });
});

describe('a founder code', () => {
  test('makes one referent, and is not shown to referents', async () => {
    const home = await server.createCommunity();
    const code = await founderCode(home);
    expect(await usesOf(home, code)).toBeUndefined();
    const joined = await (
      await server.createPerson()
    ).call('redeemInvite', joining(code));
    expect(joined).toMatchObject({
      membership: { role: 'referent' },
      community: { referentCount: 2 },
    });
    const member = await home.addMember();
    expect(
      (await member.call('redeemInvite', joining(code))).membership.role,
    ).toBe('member');
    expect(
      (
        await (
          await server.createPerson()
        ).refusal('redeemInvite', joining(code))
      ).code,
    ).toBe('exhausted');
  });

  test('promotes a member, which an ordinary code never does', async () => {
    const home = await server.createCommunity();
    const ana = await home.addMember();
    expect(
      (await ana.call('redeemInvite', joining(await invite(home)))).membership
        .role,
    ).toBe('member');
    expect(
      (await ana.call('redeemInvite', joining(await founderCode(home))))
        .membership.role,
    ).toBe('referent');
  });
});

describe('coming back', () => {
  test('someone who left needs a later code, and returns as a member', async () => {
    const home = await server.createCommunity();
    const ana = await home.addMember('Ana', { role: 'referent' });
    const old = await invite(home);
    await ana.call('removeMember', {
      params: { ...home.params, userId: ana.id },
    });
    expect(await ana.refusal('redeemInvite', joining(old))).toMatchObject({
      status: 403,
      code: 'needs_new_code',
    });
    server.clock.advance(1);
    const { membership } = await ana.call(
      'redeemInvite',
      joining(await invite(home)),
    );
    expect(membership).toMatchObject({
      status: 'active',
      role: 'member',
      removedAt: null,
      left: false,
    });
  });

  test('someone removed needs a referent, and cannot turn that into leaving', async () => {
    const home = await server.createCommunity();
    const ana = await home.addMember();
    const params = { ...home.params, userId: ana.id };
    await home.referent.call('removeMember', { params });
    expect((await ana.call('removeMember', { params })).left).toBe(false);
    server.clock.advance(1);
    expect(
      (await ana.refusal('previewInvite', joining(await invite(home)))).code,
    ).toBe('needs_readmission');
    await ana.refusal('readmitMember', { params });
    expect((await home.referent.call('readmitMember', { params })).status).toBe(
      'active',
    );
    await ana.call('getCommunity', { params: home.params });
  });
});

describe('issuing codes', () => {
  test('they have 200 uses and 30 days by default, avoid look-alikes, and page newest first', async () => {
    const { referent, params } = await server.createCommunity();
    const issued = [];
    for (let count = 0; count < 25; count++) {
      server.clock.advance(1);
      issued.unshift(await referent.call('createInvite', { params }));
    }
    expect(issued[0]).toMatchObject({
      maxUses: 200,
      expiresAt: new Date(server.clock.now() + 30 * DAY).toISOString(),
    });
    expect(issued.map(({ code }) => code).join('')).toMatch(
      /^[2-9A-HJ-NP-Z]{200}$/,
    );
    const first = await referent.call('listInvites', { params });
    const rest = await referent.call('listInvites', {
      params,
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...rest.items]).toEqual(issued);
    expect(rest.nextCursor).toBeNull();
  });

  test.each([
    ['maxUses', () => 0],
    ['maxUses', () => 10_001],
    ['maxUses', () => '5'],
    ['expiresAt', () => new Date(server.clock.now()).toISOString()],
    ['expiresAt', () => new Date(server.clock.now() + 401 * DAY).toISOString()],
    ['expiresAt', () => 'tomorrow'],
  ])('a bad %s is named (%#)', async (name, value) => {
    const { referent, params } = await server.createCommunity();
    expect(
      (
        await referent.refusal('createInvite', {
          params,
          body: { [name]: value() },
        })
      ).fields,
    ).toHaveProperty(name);
  });

  test("a referent cannot revoke another community's code", async () => {
    const code = await invite(await server.createCommunity());
    const { referent, params } = await server.createCommunity();
    expect(
      (await referent.refusal('revokeInvite', { params: { ...params, code } }))
        .status,
    ).toBe(404);
  });
});

test('places match whatever the case, accents or spacing, and namesakes stay apart', () => {
  expect(cityKey('fr', ' SAINT  ETIENNE')).toBe(cityKey('FR', 'Saint-Étienne'));
  expect(cityKey('US', 'Paris')).not.toBe(cityKey('FR', 'Paris'));
  expect(neighbourhoodKey('FR', 'Lyon', 'Centre')).not.toBe(
    neighbourhoodKey('FR', 'Lille', 'Centre'),
  );
});
