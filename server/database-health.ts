import { messageOf } from './context.ts';
import { isDatabaseError } from './database.ts';

/** Whether the database works, judged by how its last use went. */
export class DatabaseHealth {
  #failure: string | null = null;
  /** Outlasts later successes, which only show that other pages are sound. */
  #corruption: string | null = null;

  worked(): void {
    this.#failure = null;
  }

  failed(error: unknown): void {
    if (isDatabaseError(error, 'corrupt')) this.#corruption = messageOf(error);
    else this.#failure = messageOf(error);
  }

  get status(): { ok: boolean; lastError: string | null } {
    const lastError = this.#corruption ?? this.#failure;
    return { ok: lastError === null, lastError };
  }
}
