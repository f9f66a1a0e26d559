import { signInInput } from '@lanetend/rules';
import {
  Bind,
  Body,
  Controller,
  Dependencies,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
} from '@nestjs/common';

import { BeforePasswordChange, Locale, Public, SignInId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { signInReply } from '../dto/accounts.dto.js';
import { CredentialsService } from '../services/credentials.service.js';
import { SignInsService } from '../services/sign-ins.service.js';

@Controller('auth')
@Dependencies(CredentialsService, SignInsService)
export class SignInsController {
  constructor(credentials, signIns) {
    this.credentials = credentials;
    this.signIns = signIns;
  }

  @Post('login')
  @Public()
  @HttpCode(HttpStatus.OK)
  @Documented('Sign in by account name or phone number', signInReply)
  @Bind(Body({ schema: signInInput }), Ip(), Locale())
  signIn(input, address, locale) {
    return this.credentials.signIn(input, { address, locale });
  }

  @Post('logout')
  @BeforePasswordChange()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Documented('End this sign-in and its device registration')
  @Bind(SignInId())
  signOut(signInId) {
    return this.signIns.end(signInId);
  }
}
