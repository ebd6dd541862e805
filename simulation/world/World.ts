import { limits, type Message } from '@doorstep/contract';
import { messagesSync, type Peer } from '~/modules/messages/service';
import type { LocalFile, SyncModule } from '~/services/core';
import {
  makePhoto,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../server/src/testing';
import { Dice } from './Dice';
import { Phone } from './Phone';
import type { Tab } from './Tab';
import { Timeline } from './Timeline';
import { Wire } from './Wire';

const photoBytes = new Uint8Array(await makePhoto(8, 8));

export const photo: LocalFile = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  blob: new Blob([photoBytes]),
};

/** A new building on a running server, and the phones of those who live there. */
export class World {
  readonly timeline: Timeline;
  readonly wire: Wire;
  readonly dice: Dice;
  readonly phones: Phone[] = [];
  /** What the apps would have reported as crashes. */
  readonly errors: unknown[] = [];
  onLaunch: (tab: Tab) => void = () => {};

  private constructor(
    readonly server: TestServer,
    readonly community: TestCommunity,
    readonly modules: SyncModule[],
    seed: number,
  ) {
    this.timeline = new Timeline(server.clock);
    this.wire = new Wire(server);
    this.dice = new Dice(seed);
  }

  static async create(
    server: TestServer,
    { seed = 1, modules = [messagesSync] } = {},
  ): Promise<World> {
    return new World(server, await server.createCommunity(), modules, seed);
  }

  /** A phone whose app is signed in and connected. */
  async addPhone(owner: TestPerson): Promise<Phone> {
    const phone = new Phone(this, owner);
    this.phones.push(phone);
    await phone.signIn();
    const tab = phone.launch();
    await this.timeline.passUntil(
      () => tab.services.socket.isReady.get(),
      5000,
    );
    return phone;
  }

  peer(person: TestPerson): Peer {
    return { communityId: this.community.id, userId: person.id };
  }

  /** Sends from outside the simulated phones, over a perfect connection. */
  async sendDirectly(
    from: TestPerson,
    to: TestPerson,
    texts: string[],
  ): Promise<void> {
    const { id: conversationId } = await from.call('openConversation', {
      params: this.community.params,
      body: { userId: to.id },
    });
    const socket = await from.connect();
    for (const text of texts) {
      socket.send({
        type: 'send',
        clientId: crypto.randomUUID(),
        conversationId,
        text,
      });
    }
    await socket.settle();
    await socket.close();
    await this.wire.settle();
  }

  /** A fresh fetch of a whole conversation, oldest first. */
  async fetchThread(
    reader: TestPerson,
    conversationId: string,
  ): Promise<Message[]> {
    const messages: Message[] = [];
    let cursor: string | undefined;
    do {
      const page = await reader.call('listMessages', {
        params: { conversationId },
        query: { cursor, limit: limits.pageSizeMax },
      });
      messages.unshift(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return messages;
  }

  async close(): Promise<void> {
    this.phones.forEach(phone => phone.kill());
    await this.wire.close();
    this.server.logs.length = 0;
  }
}
