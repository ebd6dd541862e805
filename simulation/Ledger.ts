import { sendMessage, type OutgoingMessage } from '~/modules/messages/service';
import type { Phone } from './world/Phone';
import type { Tab } from './world/Tab';

/** What one person was led to believe of a message that they wrote. */
export interface Written {
  text: string;
  phone: Phone;
  recipientId: string;
  hasPhoto: boolean;
  /** The app showed it, so it may no longer be lost. */
  isAccepted: boolean;
  /** A refused message leaves its place in the order. */
  wasRefused: boolean;
  isDiscardAsked: boolean;
  /** The app has answered that it is discarded. */
  isDiscarded: boolean;
  isDeleted: boolean;
  clientId: string | null;
}

/** The story as the people lived it, in order, to hold the outcome against. */
export class Ledger {
  readonly messages = new Map<string, Written>();
  readonly steps: string[] = [];

  write(tab: Tab, recipientId: string, hasPhoto: boolean): Written {
    const written: Written = {
      text: `message ${this.messages.size + 1}`,
      phone: tab.phone,
      recipientId,
      hasPhoto,
      isAccepted: false,
      wasRefused: false,
      isDiscardAsked: false,
      isDiscarded: false,
      isDeleted: false,
      clientId: null,
    };
    this.messages.set(written.text, written);
    return written;
  }

  of({ text }: Pick<OutgoingMessage, 'text'>): Written | undefined {
    return this.messages.get(text ?? '');
  }

  watch = (tab: Tab): void => {
    tab.app.current.subscribe(() => {
      const items = tab.services.outbox.itemsOf(sendMessage);
      const note = (): void => {
        for (const { payload, clientId, refusal } of items.get()) {
          const written = this.of(payload);
          if (!written) continue;
          written.clientId = clientId;
          written.isAccepted = true;
          written.wasRefused ||= refusal !== null;
        }
      };
      note();
      items.subscribe(note);
    });
  };
}
