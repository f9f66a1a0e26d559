import { createSecretKey, randomBytes } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';

import { InstallationRepository } from '../repositories/installation.repository.js';

const randomSecret = (bytes) => randomBytes(bytes).toString('hex');

/** A token only names a sign-in. Whether that still lives is for the database to say. */
@Injectable()
@Dependencies(JwtService, InstallationRepository)
export class TokensService {
  #secret;

  constructor(jwt, installation) {
    this.jwt = jwt;
    this.installation = installation;
  }

  async onModuleInit() {
    await this.installation.addUnlessPresent({
      tokenKey: randomSecret(32),
      setupCode: randomSecret(16),
    });
    const { tokenKey } = await this.installation.read();
    // Given as text, the key would be parsed again for every request.
    this.#secret = createSecretKey(tokenKey, 'hex');
  }

  issue(signInId) {
    return this.jwt.sign({ sid: signInId }, { secret: this.#secret });
  }

  /** Null unless this installation issued the token. */
  signInIdOf(token) {
    try {
      return this.jwt.verify(token, { secret: this.#secret }).sid;
    } catch {
      return null;
    }
  }
}
