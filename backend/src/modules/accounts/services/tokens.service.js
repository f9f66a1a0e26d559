import { createSecretKey, randomBytes } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';

import { InstallationRepository } from '../repositories/installation.repository.js';

const MAX_CACHED_TOKENS = 10_000;

const randomSecret = (bytes) => randomBytes(bytes).toString('hex');

/** A token only names a sign-in. Whether that still lives is for the database to say. */
@Injectable()
@Dependencies(JwtService, InstallationRepository)
export class TokensService {
  #secret;
  /** Sign-in ids by verified token. A token has no expiry, so its verification cannot go stale. */
  #verifiedTokens = new Map();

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
    return this.#verifiedTokens.get(token) ?? this.#verifyToken(token);
  }

  #verifyToken(token) {
    try {
      const { sid } = this.jwt.verify(token, { secret: this.#secret });
      if (this.#verifiedTokens.size >= MAX_CACHED_TOKENS) this.#verifiedTokens.clear();
      this.#verifiedTokens.set(token, sid);
      return sid;
    } catch {
      return null;
    }
  }
}
