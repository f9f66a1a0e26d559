import { Dependencies, Injectable } from '@nestjs/common';

import { narrowScope, scopeOf } from '../../../shared/access.js';
import { UsersRepository } from '../repositories/users.repository.js';

@Injectable()
@Dependencies(UsersRepository)
export class StaffService {
  constructor(users) {
    this.users = users;
  }

  /** Active colleagues, each showing only the properties that they share with the actor. */
  async colleaguesOf(actor, propertyId) {
    const colleagues = await this.users.listColleagues(narrowScope(actor, propertyId));
    const own = new Set(actor.propertyIds);
    return colleagues.map((colleague) => ({
      ...colleague,
      propertyIds: colleague.propertyIds.filter((id) => own.has(id)),
    }));
  }

  /** `{ id, name, roles, locale }` of a property's active users. Cheap enough for every write. */
  rosterOf(propertyId) {
    return this.users.roster(scopeOf(propertyId));
  }
}
