import { createTransport } from 'nodemailer';
import { SECOND } from '../clock';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user typed can act as markup. */
  text: string;
  headers?: Record<string, string>;
}

export interface MailTransport {
  /** `id` is the same at every attempt. */
  send(mail: Mail, id: string): Promise<void>;
  close(): void;
}

export const SMTP_CONNECTIONS = 5;

export function smtpTransport(url: string, from: string): MailTransport {
  const { password, searchParams } = new URL(url);
  const transporter = createTransport({
    url,
    // Otherwise the password goes in clear to whoever hides the offer of TLS.
    ...(password && !searchParams.has('requireTLS') && { requireTLS: true }),
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    maxRequeues: 0,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  const domain = /@([^>\s]+)/.exec(from)?.[1];
  return {
    async send({ to, subject, text, headers }, id) {
      await transporter.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
        messageId: `<${id}@${domain}>`,
        headers: { 'Auto-Submitted': 'auto-generated', ...headers },
      });
    },
    close: () => transporter.close(),
  };
}

/** The failure is not about this mail: the next would meet it too. */
export function isServerDown(error: unknown): boolean {
  const { command } = error as Record<string, unknown>;
  return command !== 'RCPT TO' && command !== 'DATA';
}

// RFC 3463: a bad address (5.1.7 and 5.1.8 are the sender's), or a closed mailbox.
const NO_SUCH_RECIPIENT = /^5\.(1\.([0-6]|10)|2\.1)$/;

/**
 * The mail server says that this recipient will never be accepted. It also
 * waits until RCPT TO to refuse a sender, a relay or a quota, which the host can mend.
 */
export function isRejectedRecipient(error: unknown): boolean {
  const { command, response } = error as Record<string, unknown>;
  if (command !== 'RCPT TO') return false;
  const [, detail] = /^5\d\d[ -](5\.\d+\.\d+)/.exec(String(response)) ?? [];
  return detail
    ? NO_SUCH_RECIPIENT.test(detail)
    : /^55[013](?!.*\b(relay|sender|auth|quota))/is.test(String(response));
}
