import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { InstallationRepository } from '../../accounts/repositories/installation.repository.js';
import { AccessChanged } from '../../accounts/services/accounts.listeners.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { SignInsService } from '../../accounts/services/sign-ins.service.js';
import { BulkRepository } from '../repositories/bulk.repository.js';
import { StaffPlan } from './staff-plan.js';

@Injectable()
@Dependencies(
  InstallationRepository,
  PropertiesService,
  SignInsService,
  AccessChanged,
  BulkRepository,
)
export class StaffImporter {
  issuesPasswords = true;

  constructor(installation, properties, signIns, accessChanged, bulk) {
    this.installation = installation;
    this.properties = properties;
    this.signIns = signIns;
    this.accessChanged = accessChanged;
    this.bulk = bulk;
  }

  async plan(records, { actor, renewPasswords }) {
    const [users, properties] = [await this.bulk.listUsers(), await this.properties.listAll()];
    return new StaffPlan({ records, users, properties, actor, renewPasswords });
  }

  /** `hashes` were made, by account key, for an earlier plan that this one must agree with. */
  async save({ added, updated, renewed, passwordsFor, accessChanges }, { hashes }) {
    const agrees =
      passwordsFor.length === hashes.size &&
      passwordsFor.every(({ accountKey }) => hashes.has(accountKey));
    if (!agrees) throw new Refusal('unavailable');
    const withHash = ({ id, accountKey }) => ({ id, passwordHash: hashes.get(accountKey) });

    const affected = accessChanges.flatMap(({ user, before }) => [
      user.propertyIds,
      before.propertyIds,
    ]);
    await this.properties.lock({ propertyIds: [...new Set(affected.flat())] });
    const revision = (await this.installation.versions()).staffRevision + 1;
    await this.bulk.saveUsers(
      {
        added: added.map((user) => ({ ...user, ...withHash(user) })),
        // Someone may be choosing their password at this moment, which takes none of our locks.
        updated: updated.map(({ mustChangePassword, ...user }) => user),
      },
      revision,
    );
    await this.bulk.saveUsers(
      { updated: renewed.map((user) => ({ ...withHash(user), mustChangePassword: true })) },
      revision,
    );

    // These take queries for each account, so they skip those with no sign-in or order to lose.
    const engaged = await this.bulk.engagedUserIds();
    for (const { id } of renewed) if (engaged.has(id)) await this.signIns.endAllOf(id);
    for (const { user, before } of accessChanges) {
      if (engaged.has(user.id)) await this.accessChanged.announce({ user, before });
    }
  }
}
