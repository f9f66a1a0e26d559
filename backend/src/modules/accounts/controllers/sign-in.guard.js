import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { BeforePasswordChange, Public } from '../../../shared/http/decorators.js';
import { SignInsService } from '../services/sign-ins.service.js';
import { TokensService } from '../services/tokens.service.js';

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.get('Authorization'))?.[1];

/** Guards every route that is not marked `@Public()`. */
@Injectable()
@Dependencies(Reflector, TokensService, SignInsService)
export class SignInGuard {
  constructor(reflector, tokens, signIns) {
    this.reflector = reflector;
    this.tokens = tokens;
    this.signIns = signIns;
  }

  async canActivate(context) {
    const isMarked = (mark) => this.reflector.get(mark, context.getHandler());
    if (isMarked(Public)) return true;

    const request = context.switchToHttp().getRequest();
    const signInId = this.tokens.signInIdOf(bearerToken(request));
    const actor = signInId && (await this.signIns.userOf(signInId));
    if (!actor) throw new Refusal('unauthenticated');
    if (actor.mustChangePassword && !isMarked(BeforePasswordChange)) {
      throw new Refusal('password_change_required');
    }

    Object.assign(request, { actor, signInId });
    return true;
  }
}
