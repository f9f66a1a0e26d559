import { contractInput, decisionInput } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { pageOf } from '../../../shared/http/paging.js';
import { contractQuery, contractReply, listedContractReply } from '../dto/contracts.dto.js';
import { ContractsService } from '../services/contracts.service.js';

@Controller('contracts')
@Dependencies(ContractsService)
export class ContractsController {
  constructor(contracts) {
    this.contracts = contracts;
  }

  @Get()
  @Documented('List contracts, latest first', pageOf(listedContractReply))
  @Bind(Actor(), Query({ schema: contractQuery }))
  list(actor, query) {
    return this.contracts.list(actor, query);
  }

  @Get(':id')
  @Documented('Read a contract with its attachments', contractReply)
  @Bind(Actor(), PathId())
  read(actor, id) {
    return this.contracts.read(actor, id);
  }

  @Post()
  @Documented('Enter a contract for approval; safe to repeat if it has an `id`', contractReply)
  @Bind(Actor(), Body({ schema: contractInput }))
  enter(actor, input) {
    return this.contracts.enter(actor, input);
  }

  @Post(':id/decision')
  @Documented('Approve or reject a contract, as its approver, once', contractReply)
  @Bind(Actor(), PathId(), Body({ schema: decisionInput }))
  decide(actor, id, input) {
    return this.contracts.decide(actor, id, input);
  }
}
