import {
  catchUpRoutes,
  type ErrorBody,
  limits,
  type RouteName,
  type RouteResponse,
} from '@doorstep/contract';
import { ApiError } from './ApiError';

type Answers = RouteResponse<'readTogether'>;

interface Read {
  path: string;
  alone(): Promise<unknown>;
  resolve(answer: unknown): void;
  reject(error: unknown): void;
}

/** Collects the reads of one catch-up, to spare a restarted server thousands of calls. */
export class Gathering {
  private reads: Read[] | null = null;

  constructor(private readonly send: (paths: string[]) => Promise<Answers>) {}

  during<Result>(work: () => Result): Result {
    if (this.reads) return work();
    const reads: Read[] = (this.reads = []);
    try {
      return work();
    } finally {
      this.reads = null;
      void this.settle(reads);
    }
  }

  takes(name: RouteName): boolean {
    return (
      this.reads !== null &&
      this.reads.length < limits.readsTogether &&
      catchUpRoutes.some(route => route === name)
    );
  }

  add<Answer>(path: string, alone: () => Promise<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) =>
      this.reads?.push({ path, alone, resolve, reject }),
    );
  }

  private async settle(reads: Read[]): Promise<void> {
    if (reads.length === 0) return;
    let answers: Answers['answers'] = [];
    try {
      ({ answers = [] } = await this.send(reads.map(read => read.path)));
    } catch (error) {
      if (!(error instanceof ApiError) || error.passing) {
        return reads.forEach(read => read.reject(error));
      }
    }
    reads.forEach(({ alone, resolve, reject }, at) => {
      const answer = answers[at];
      // A building's server may be older than the app, and not know the call.
      if (!answer) resolve(alone());
      else if (answer.status === 200) resolve(answer.body);
      else reject(ApiError.fromServer(answer.body as ErrorBody, answer.status));
    });
  }
}
