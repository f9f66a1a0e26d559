import { passwordChangeInput, preferencesPatch } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Ip, Patch, Post } from '@nestjs/common';

import { Actor, BeforePasswordChange, SignInId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { userReply } from '../dto/accounts.dto.js';
import { AccountsService } from '../services/accounts.service.js';
import { CredentialsService } from '../services/credentials.service.js';

@Controller('me')
@Dependencies(AccountsService, CredentialsService)
export class MeController {
  constructor(accounts, credentials) {
    this.accounts = accounts;
    this.credentials = credentials;
  }

  @Get()
  @BeforePasswordChange()
  @Documented('Read your own account', userReply)
  @Bind(Actor())
  read(actor) {
    return actor;
  }

  @Patch()
  @BeforePasswordChange()
  @Documented('Choose your language and appearance', userReply)
  @Bind(Actor(), Body({ schema: preferencesPatch }))
  setPreferences(actor, preferences) {
    return this.accounts.setPreferences(actor, preferences);
  }

  @Post('password')
  @BeforePasswordChange()
  @Documented('Change your password, which ends your other sign-ins', userReply)
  @Bind(Actor(), Body({ schema: passwordChangeInput }), Ip(), SignInId())
  changePassword(actor, input, address, signInId) {
    return this.credentials.changePassword(actor, input, { address, signInId });
  }
}
