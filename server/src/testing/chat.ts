import { randomUUID } from 'node:crypto';
import type { Message, MessageInput, ServerFrameOf } from '@doorstep/contract';
import type { TestPerson } from './makers';
import type { TestSocket } from './socket';

type Content = string | Partial<MessageInput>;

/** One person's open socket, and one of their conversations. */
export class TestChat {
  readonly params: { conversationId: string };

  constructor(
    readonly person: TestPerson,
    readonly socket: TestSocket,
    readonly id: string,
  ) {
    this.params = { conversationId: id };
  }

  static async open(
    communityId: string,
    person: TestPerson,
    other: TestPerson,
  ): Promise<TestChat> {
    const { id } = await person.call('openConversation', {
      params: { communityId },
      body: { userId: other.id },
    });
    return new TestChat(person, await person.connect(), id);
  }

  /** Sends without waiting, and returns the clientId. */
  post(content: Content): string {
    const input = {
      clientId: randomUUID(),
      conversationId: this.id,
      ...(typeof content === 'string' ? { text: content } : content),
    };
    this.socket.send({ type: 'send', ...input });
    return input.clientId;
  }

  /** Sends, and waits for the confirmation. */
  async say(content: Content): Promise<Message> {
    const clientId = this.post(content);
    const { message } = await this.socket.next(
      'message',
      frame => frame.message.clientId === clientId,
    );
    return message;
  }

  refusal(content: Content): Promise<ServerFrameOf<'refused'>> {
    const clientId = this.post(content);
    return this.socket.next('refused', frame => frame.clientId === clientId);
  }

  /** The newest 500 messages, oldest first. */
  async history(): Promise<Message[]> {
    const { params } = this;
    const query = { limit: 500 };
    return (await this.person.call('listMessages', { params, query })).items;
  }
}
