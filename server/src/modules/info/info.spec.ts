import { randomUUID } from 'node:crypto';
import type { InfoEntryInput } from '@doorstep/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { makePdf, startTestServer, type TestCommunity } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());

const add = (
  home: TestCommunity,
  entry: InfoEntryInput,
  clientId = randomUUID(),
) =>
  home.referent.call('createInfo', {
    params: home.params,
    body: { ...entry, clientId },
  });
const list = async (home: TestCommunity) =>
  (await home.referent.call('listInfo', { params: home.params })).items;
const gate = { section: 'codes', title: 'Gate', body: '4521B' } as const;

describe('entries', () => {
  it('are listed by section, with bin days by weekday, across pages', async () => {
    const home = await server.createCommunity();
    const ana = await home.addMember('Ana');
    await add(home, {
      section: 'contacts',
      title: 'Caretaker',
      phone: '06 39 98 12 34',
    });
    await add(home, { section: 'bins', title: 'Bulky' });
    await add(home, { section: 'bins', title: 'Glass', weekday: 7 });
    await add(home, { section: 'bins', title: 'Paper', weekday: 2 });
    await add(home, gate);

    const query = { limit: 3 };
    const first = await ana.call('listInfo', { params: home.params, query });
    const second = await ana.call('listInfo', {
      params: home.params,
      query: { ...query, cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(entry => entry.title)).toEqual(
      ['Gate', 'Paper', 'Glass', 'Bulky', 'Caretaker'],
    );
    expect(second.nextCursor).toBeNull();
    expect(first.items[0]).toMatchObject({
      body: '4521B',
      updatedBy: home.referent.id,
    });
  });

  it('are edited and deleted by any referent, and members are told', async () => {
    const home = await server.createCommunity();
    const other = await home.addMember('Omar', { role: 'referent' });
    const socket = await (await home.addMember('Ana')).connect();
    const params = { entryId: (await add(home, { ...gate, phone: '112' })).id };

    await other.call('updateInfo', { params, body: { ...gate, body: '9900' } });
    expect(await list(home)).toMatchObject([
      { body: '9900', phone: null, updatedBy: other.id },
    ]);
    await other.call('deleteInfo', { params });
    await other.call('deleteInfo', { params });
    expect(await list(home)).toEqual([]);
    expect(
      await other.refusal('updateInfo', { params, body: gate }),
    ).toMatchObject({ status: 404 });

    await socket.settle();
    expect(
      socket.framesOf('changed').filter(frame => frame.topic === 'info'),
    ).toHaveLength(3);
    expect(JSON.stringify(socket.frames)).not.toMatch(/4521B|"9900"/);
  });

  it('are stored once, however often they are sent, and stay deleted', async () => {
    const home = await server.createCommunity();
    const clientId = randomUUID();
    const copies = await Promise.all(
      [1, 2, 3, 4].map(() => add(home, gate, clientId)),
    );
    const entryId = copies[0]!.id;
    expect(copies.map(copy => copy.id)).toEqual(Array(4).fill(entryId));
    expect(
      await home.referent.call('getReceipt', { params: { clientId } }),
    ).toEqual({ id: entryId });

    await home.referent.call('deleteInfo', { params: { entryId } });
    await expect(add(home, gate, clientId)).rejects.toThrow('not_found');
    expect(await list(home)).toEqual([]);
  });

  it.each([
    [{ section: 'bins', title: 'Glass', weekday: 8 }, 'weekday'],
    [{ section: 'bins', title: 'Glass', weekday: 0 }, 'weekday'],
    [{ section: 'garden', title: 'Shed' }, 'section'],
    [{ section: 'rules', title: ' ' }, 'title'],
    [{ section: 'rules', title: 'Long', body: 'a'.repeat(50_001) }, 'body'],
    [{ section: 'codes', title: 'Gate' }, 'body'],
    [{ section: 'contacts', title: 'Lodge', phone: 'ring twice' }, 'phone'],
  ])('name the field at fault (%#)', async (entry, name) => {
    const home = await server.createCommunity();
    const refused = await home.referent.refusal('createInfo', {
      params: home.params,
      body: { ...entry, clientId: randomUUID() },
    });
    expect(Object.keys(refused.fields ?? {})).toEqual([name]);
  });
});

describe('access', () => {
  it('lets members read, referents write, and nobody else know', async () => {
    const home = await server.createCommunity();
    const [ana, removed] = [
      await home.addMember('Ana'),
      await home.addMember('Rex'),
    ];
    await home.referent.call('removeMember', {
      params: { ...home.params, userId: removed.id },
    });
    const outsider = (await server.createCommunity()).referent;
    const input = {
      params: { ...home.params, entryId: (await add(home, gate)).id },
      body: { ...gate, clientId: randomUUID() },
    };

    for (const name of ['createInfo', 'updateInfo', 'deleteInfo'] as const) {
      expect(await ana.refusal(name, input)).toMatchObject({
        status: 403,
        code: 'referents_only',
      });
      expect(await removed.refusal(name, input)).toMatchObject({ status: 404 });
      expect(await outsider.refusal(name, input)).toMatchObject({
        status: 404,
      });
    }
    for (const stranger of [removed, outsider]) {
      expect(
        await stranger.refusal('listInfo', { params: home.params }),
      ).toMatchObject({ status: 404 });
    }
  });

  it('keeps a later code out of a former referent’s download', async () => {
    const home = await server.createCommunity();
    const other = await home.addMember('Omar', { role: 'referent' });
    await add(home, { section: 'rules', title: 'Quiet hours' });
    const entryId = (await add(home, gate)).id;
    await other.call('updateInfo', {
      params: { entryId },
      body: { ...gate, body: 'NEW99' },
    });
    const { infoEntries } = await home.referent.call('exportMe');
    expect(infoEntries).toMatchObject([{ title: 'Quiet hours' }]);
  });
});

describe('documents', () => {
  it('keep their name, are for members alone, and go with their entry', async () => {
    const home = await server.createCommunity();
    const ana = await home.addMember('Ana');
    const { url } = await home.referent.upload(makePdf(), 'Règlement 2027.pdf');
    const entry = await add(home, {
      section: 'documents',
      title: 'Rules',
      fileUrl: url,
    });
    expect(entry.fileName).toBe('Règlement 2027.pdf');
    expect(Buffer.from(await (await ana.fetch(url)).arrayBuffer())).toEqual(
      makePdf(),
    );
    expect((await (await server.createPerson()).fetch(url)).status).toBe(404);

    await home.referent.call('deleteInfo', { params: { entryId: entry.id } });
    expect((await ana.fetch(url)).status).toBe(404);
  });

  it('stay through another referent’s edit, and after their uploader’s account goes', async () => {
    const home = await server.createCommunity();
    const other = await home.addMember('Omar', { role: 'referent' });
    const { url: fileUrl } = await home.referent.upload(
      makePdf(),
      'Minutes.pdf',
    );
    const entry = await add(home, {
      section: 'documents',
      title: 'Minutes',
      fileUrl,
    });
    await other.call('updateInfo', {
      params: { entryId: entry.id },
      body: { section: 'documents', title: 'June', fileUrl },
    });
    await home.referent.call('deleteMe');
    expect((await other.fetch(fileUrl)).status).toBe(200);
  });

  it('must have been uploaded by whoever attaches them', async () => {
    const home = await server.createCommunity();
    const { url } = await (
      await home.addMember('Ana')
    ).upload(makePdf(), 'Private.pdf');
    await expect(
      add(home, { section: 'documents', title: 'Taken', fileUrl: url }),
    ).rejects.toThrow('file_not_yours');
    expect(await list(home)).toEqual([]);
  });
});
