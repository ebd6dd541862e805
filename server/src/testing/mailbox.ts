import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { Arrivals } from './arrivals';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** By lower-case name, as they were sent. */
  headers: Record<string, string>;
  /** The first link in the text, its `token`, and the code to type. */
  link: string;
  token: string;
  code: string;
}

/** A real SMTP server on loopback, which keeps what it receives. */
export class Mailbox {
  /** While set, each recipient is refused with this answer, such as "451 Later". */
  refuseWith: string | null = null;
  readonly #mails = new Arrivals<CaughtMail>();
  readonly #server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, done) =>
      done(
        this.refuseWith === null
          ? null
          : Object.assign(new Error(this.refuseWith.slice(4)), {
              responseCode: parseInt(this.refuseWith),
            }),
      ),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '', headerLines }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0] ?? '';
        this.#mails.add({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          headers: Object.fromEntries(
            headerLines.map(({ key, line }) => [
              key,
              line.slice(key.length + 1).trim(),
            ]),
          ),
          link,
          token: /token=([^&]+)/.exec(link)?.[1] ?? '',
          code: /^\s*(\d{8})$/m.exec(text)?.[1] ?? '',
        });
        done();
      }, done);
    },
  });

  /** Returns the value for SMTP_URL. */
  async open(): Promise<string> {
    // A sender that is killed mid-mail is no fault of the mailbox.
    this.#server.on('error', () => {});
    const listener = this.#server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  get all(): CaughtMail[] {
    return this.#mails.all;
  }

  to(address: string): CaughtMail[] {
    return this.all.filter(mail => mail.to === address);
  }

  /** Waits for the next mail to this address. */
  next(address: string): Promise<CaughtMail> {
    return this.#mails.take(`mail to ${address}`, mail => mail.to === address);
  }

  close(): Promise<void> {
    return new Promise(resolve => this.#server.close(resolve));
  }
}
