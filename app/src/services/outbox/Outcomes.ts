import type { Outcome } from './types';

const REMEMBERED = 50;

/** How recent attempts ended, for the forms that wait to hear. */
export class Outcomes {
  private readonly latest = new Map<string, Outcome>();
  private readonly waiting = new Map<string, ((outcome: Outcome) => void)[]>();

  of(clientId: string): Outcome | undefined {
    return this.latest.get(clientId);
  }

  awaited(): string[] {
    return [...this.waiting.keys()];
  }

  next(clientId: string): Promise<Outcome> {
    return new Promise(resolve => {
      const others = this.waiting.get(clientId) ?? [];
      this.waiting.set(clientId, [...others, resolve]);
    });
  }

  record = (clientId: string, outcome: Outcome): void => {
    if (this.latest.get(clientId)?.state === 'sent') return;
    this.latest.set(clientId, outcome);
    const [oldest] = this.latest.keys();
    if (oldest && this.latest.size > REMEMBERED) this.latest.delete(oldest);
  };

  tell(clientId: string, outcome: Outcome): void {
    this.waiting.get(clientId)?.forEach(resolve => resolve(outcome));
    this.waiting.delete(clientId);
  }
}
