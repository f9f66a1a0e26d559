import { LIMITS } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Repository } from '../../../shared/db/repository.js';
import { wrongGuesses } from '../schemas/accounts.schema.js';

@Injectable()
export class WrongGuessesRepository extends Repository {
  async times(key) {
    const [row] = await this.unscoped.select().from(wrongGuesses).where(eq(wrongGuesses.key, key));
    return row?.times ?? [];
  }

  /** Returns the times of the guesses before this one, in one step so that none goes uncounted. */
  async add(key, time) {
    const [{ times }] = await this.insert(wrongGuesses)
      .values({ key, times: [time] })
      .onConflictDoUpdate({
        target: wrongGuesses.key,
        set: { times: sql`excluded.times || ${wrongGuesses.times}[1:${LIMITS.wrongGuesses}]` },
      })
      .returning();
    return times.slice(1);
  }

  async forgetBefore(time) {
    await this.delete(wrongGuesses).where(sql`${wrongGuesses.times}[1] < ${time}`);
  }
}
