import { type RouteName, routes } from '@doorstep/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '..';
import { countedQueries, mostQueries } from '../query-caps';
import { type Building, furnishBuilding } from './building';
import { listenAsEveryone } from './frames';
import { type Role, roles } from './roles';
import { inputFor, type Rule, rules, rulesOf } from './rules';
import { addressesIn, leaksIn, planted, secretsIn } from './secrets';

const names = Object.keys(routes) as RouteName[];
const cases = names.flatMap(name =>
  (rules[name] ? rulesOf(name) : []).map(rule => ({
    name,
    rule,
    title: rule.on ? `${name}, on ${rule.on}` : name,
  })),
);
const notFound = {
  code: 'not_found',
  message: 'This does not exist, or is no longer available.',
};

let server: TestServer;
/** Only read, or refused, so one serves for all of that. */
let unchanging: Building;
const seen = new Set<string>();

beforeAll(async () => {
  server = await startTestServer();
  unchanging = await furnishBuilding(server);
});
afterAll(() => server.close());

function refusalStatus(name: RouteName, rule: Rule, role: Role) {
  const hasKey =
    routes[name].auth === 'editor'
      ? role === 'editor'
      : role !== 'editor' && role !== 'signedOut';
  if (!hasKey) return 401;
  return rule.mayNot?.includes(role) ? 403 : 404;
}

it('has a rule for every route, and for no other', () => {
  expect(Object.keys(rules).sort()).toEqual(names.toSorted());
});

describe('refuses', () => {
  it.each(cases.filter(({ rule }) => rule.may.length < roles.length))(
    '$title',
    async ({ name, rule }) => {
      const answers = {};
      const expected = {};
      for (const role of roles.filter(each => !rule.may.includes(each))) {
        const input = await inputFor(rule, unchanging, role);
        let response!: Response;
        const queries = await server.queriesOf(
          async () =>
            (response = await unchanging.people[role].send(name, input)),
        );
        const text = await response.text();
        answers[role] = response.status;
        expected[role] = refusalStatus(name, rule, role);
        // What may not be read answers exactly as what does not exist.
        if (response.status === 404) expect(JSON.parse(text)).toEqual(notFound);
        expect(leaksIn(text, name, role)).toEqual([]);
        // A wrong code counts towards the lock, and revoking is one guarded update.
        const writes = queries.filter(sql =>
          /^(insert|update|delete)(?! into "attempts"| "inviteCodes" set "revoked".*"communityId")/.test(
            sql,
          ),
        );
        expect(writes).toEqual([]);
      }
      expect(answers).toEqual(expected);
    },
  );
});

async function expectAllowed(name: RouteName, rule: Rule, building: Building) {
  // It is one person, who can sign out or be deleted only once.
  const callers = rule.may.filter(
    role => role !== 'removedAuthor' || !rule.may.includes('removed'),
  );
  for (const role of callers) {
    const caller = building.people[role];
    const input = await inputFor(rule, building, role);
    let response!: Response;
    const queries = await server.queriesOf(
      async () => (response = await caller.send(name, input)),
    );
    const counted = countedQueries(queries);
    expect(counted.length, counted.join('\n')).toBeLessThanOrEqual(
      mostQueries[name],
    );
    const text = await response.text();
    expect([role, response.ok ? undefined : JSON.parse(text).code]).toEqual([
      role,
      rule.answer,
    ]);
    expect(leaksIn(text, name, role, caller.email)).toEqual([]);
    for (const secret of secretsIn(text)) seen.add(secret);
    if (role !== 'referent' && !/Invite$/.test(name))
      expect(text).not.toContain(building.code);
  }
}

describe('answers, with no secret astray,', () => {
  const allowed = cases.filter(({ rule }) => rule.may.length > 0);
  const isRead = ({ name }) =>
    routes[name].method === 'GET' || routes[name].auth === 'none';

  it.each(allowed.filter(isRead))('reading: $title', ({ name, rule }) =>
    expectAllowed(name, rule, unchanging),
  );

  it.each(allowed.filter(each => !isRead(each)))(
    'writing: $title',
    async ({ name, rule }) => {
      const building = await furnishBuilding(server);
      const listening = await listenAsEveryone(building);
      await expectAllowed(name, rule, building);
      const faults = await listening.faults();
      // These two change who is a member, and with it who may hear.
      if (name !== 'redeemInvite' && name !== 'deleteMe')
        expect(faults).toEqual([]);
    },
  );

  it('having shown each secret to someone, so that the search can find it', () => {
    expect([...seen].sort()).toEqual(
      Object.keys(planted)
        .filter(secret => secret !== 'deletedName')
        .sort(),
    );
  });

  it('and logs no secret, address, token or code', () => {
    const log = server.logs.join('');
    expect(log).toContain('/api/v1/communities/:communityId/info');
    expect([...secretsIn(log), ...addressesIn(log)]).toEqual([]);
    for (const secret of [
      unchanging.code,
      unchanging.people.author.token,
      unchanging.people.editor.token,
    ])
      expect(log).not.toContain(secret);
  });
});
