import { equipmentInput, equipmentPatch } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Patch, Post, Query } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { pageOf } from '../../../shared/http/paging.js';
import { equipmentQuery, equipmentReply, listedEquipmentReply } from '../dto/equipment.dto.js';
import { EquipmentService } from '../services/equipment.service.js';

@Controller()
@Dependencies(EquipmentService)
export class EquipmentController {
  constructor(equipment) {
    this.equipment = equipment;
  }

  @Get('equipment')
  @Documented('List equipment by name', pageOf(listedEquipmentReply))
  @Bind(Actor(), Query({ schema: equipmentQuery }))
  list(actor, query) {
    return this.equipment.list(actor, query);
  }

  @Get('equipment/:id')
  @Documented('Read a piece of equipment with its documents', equipmentReply)
  @Bind(Actor(), PathId())
  read(actor, id) {
    return this.equipment.read(actor, id);
  }

  @Post('admin/equipment')
  @Documented('Add a piece of equipment; safe to repeat if it has an `id`', equipmentReply)
  @Bind(Actor(), Body({ schema: equipmentInput }))
  add(actor, input) {
    return this.equipment.add(actor, input);
  }

  @Patch('admin/equipment/:id')
  @Documented('Change a piece of equipment; `fileIds` replaces its documents', equipmentReply)
  @Bind(Actor(), PathId(), Body({ schema: equipmentPatch }))
  change(actor, id, patch) {
    return this.equipment.change(actor, id, patch);
  }
}
