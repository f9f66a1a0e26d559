import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';

import { DirectoryController } from './controllers/directory.controller.js';
import { InstallationController } from './controllers/installation.controller.js';
import { MeController } from './controllers/me.controller.js';
import { SignInGuard } from './controllers/sign-in.guard.js';
import { SignInsController } from './controllers/sign-ins.controller.js';
import { InstallationRepository } from './repositories/installation.repository.js';
import { PropertiesRepository } from './repositories/properties.repository.js';
import { SignInsRepository } from './repositories/sign-ins.repository.js';
import { UsersRepository } from './repositories/users.repository.js';
import { WrongGuessesRepository } from './repositories/wrong-guesses.repository.js';
import { AccessChanged, SignInEnded } from './services/accounts.listeners.js';
import { AccountsService } from './services/accounts.service.js';
import { CredentialsService } from './services/credentials.service.js';
import { GuessLimitService } from './services/guess-limit.service.js';
import { PasswordResetService } from './services/password-reset.service.js';
import { PropertiesService } from './services/properties.service.js';
import { SetupService } from './services/setup.service.js';
import { SignInsService } from './services/sign-ins.service.js';
import { StaffService } from './services/staff.service.js';
import { TokensService } from './services/tokens.service.js';

const OFFERED = [
  AccessChanged,
  AccountsService,
  PropertiesService,
  SignInEnded,
  SignInsService,
  StaffService,
];

@Module({
  imports: [JwtModule.register({ verifyOptions: { algorithms: ['HS256'] } })],
  controllers: [InstallationController, SignInsController, MeController, DirectoryController],
  providers: [
    ...OFFERED,
    CredentialsService,
    GuessLimitService,
    InstallationRepository,
    PasswordResetService,
    PropertiesRepository,
    SetupService,
    SignInGuard,
    SignInsRepository,
    TokensService,
    UsersRepository,
    WrongGuessesRepository,
  ],
  exports: OFFERED,
})
export class AccountsModule {}
