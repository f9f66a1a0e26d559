import { userInput, userPatch } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Patch, Post, Query } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { pageOf } from '../../../shared/http/paging.js';
import { userReply } from '../../accounts/dto/accounts.dto.js';
import { accountsQuery } from '../dto/admin.dto.js';
import { AdminUsersService } from '../services/admin-users.service.js';

@Controller('admin/users')
@Dependencies(AdminUsersService)
export class AdminUsersController {
  constructor(users) {
    this.users = users;
  }

  @Get()
  @Documented('List or search the accounts of the whole installation', pageOf(userReply))
  @Bind(Actor(), Query({ schema: accountsQuery }))
  list(actor, query) {
    return this.users.list(actor, query);
  }

  @Get(':id')
  @Documented('Read an account', userReply)
  @Bind(Actor(), PathId())
  read(actor, id) {
    return this.users.read(actor, id);
  }

  @Post()
  @Documented('Add an account, whose password must be changed at first sign-in', userReply)
  @Bind(Actor(), Body({ schema: userInput }))
  add(actor, input) {
    return this.users.add(actor, input);
  }

  @Patch(':id')
  @Documented('Change or deactivate an account, or reset its password', userReply)
  @Bind(Actor(), PathId(), Body({ schema: userPatch }))
  change(actor, id, patch) {
    return this.users.change(actor, id, patch);
  }
}
