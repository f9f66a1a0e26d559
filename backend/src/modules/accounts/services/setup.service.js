import { Refusal, ROLES } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../../../shared/db/database.js';
import { digestOf } from '../../../shared/digest.js';
import { PasswordHasher } from '../../../shared/password-hasher.js';
import { InstallationRepository } from '../repositories/installation.repository.js';
import { AccountsService } from './accounts.service.js';
import { GuessLimitService } from './guess-limit.service.js';
import { PropertiesService } from './properties.service.js';
import { SignInsService } from './sign-ins.service.js';

@Injectable()
@Dependencies(
  Database,
  PasswordHasher,
  InstallationRepository,
  GuessLimitService,
  PropertiesService,
  AccountsService,
  SignInsService,
)
export class SetupService {
  constructor(database, hasher, installation, guessLimit, properties, accounts, signIns) {
    this.database = database;
    this.hasher = hasher;
    this.installation = installation;
    this.guessLimit = guessLimit;
    this.properties = properties;
    this.accounts = accounts;
    this.signIns = signIns;
  }

  /** The code of the setup link; null once it has been used. */
  async unusedCode() {
    return (await this.installation.read()).setupCode;
  }

  /** Makes the first property and the first account, and signs that in. */
  async setUp({ code, password, property, ...identity }, { address, locale }) {
    const right = await this.guessLimit.judge('setup', address, () => this.#accepts(code));
    if (!right) throw new Refusal('bad_setup_code');
    const passwordHash = await this.hasher.hash(password);

    return this.database.transaction(async () => {
      const { setupCode } = await this.installation.lock();
      if (!setupCode) throw new Refusal('bad_setup_code');
      await this.installation.spendSetupCode();

      // Properties may have been imported on the command line before anyone had an account.
      const { id } =
        (await this.properties.findByCode(property.code)) ?? (await this.properties.add(property));
      const user = await this.accounts.add({
        ...identity,
        passwordHash,
        mustChangePassword: false,
        roles: ROLES,
        propertyIds: [id],
        locale,
      });
      return this.signIns.begin(user);
    });
  }

  /** Compares digests, so that the time it takes says nothing about the code. */
  async #accepts(code) {
    const expected = await this.unusedCode();
    return expected !== null && digestOf(expected) === digestOf(code);
  }
}
