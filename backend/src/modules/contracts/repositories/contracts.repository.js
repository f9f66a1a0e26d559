import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { anyOf } from '../../../shared/db/sql.js';
import { contracts } from '../schemas/contracts.schema.js';

@Injectable()
export class ContractsRepository extends Repository {
  find(scope, id) {
    return firstRow(this.select(scope, contracts).where(eq(contracts.id, id)));
  }

  latest(scope, { status, approverId, cursor }, count) {
    return this.select(scope, contracts)
      .where(
        and(
          status && anyOf(contracts.status, status),
          approverId && anyOf(contracts.approverId, approverId),
          cursor && sql`(${contracts.createdAt}, ${contracts.id}) < ${cursor}`,
        ),
      )
      .orderBy(desc(contracts.createdAt), desc(contracts.id))
      .limit(count);
  }

  add(contract) {
    return firstRow(this.insert(contracts).values(contract).returning());
  }

  decide(id, decision) {
    return firstRow(this.update(contracts).set(decision).where(eq(contracts.id, id)).returning());
  }
}
