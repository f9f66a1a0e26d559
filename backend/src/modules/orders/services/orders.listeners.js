import { Listeners } from '../../../shared/listeners.js';

/**
 * `{ order, before, event, actor }`: an order gained an event. `before` is null for a new order,
 * and `actor` for the server's own events. The order's property is locked.
 */
export class OrderEventRecorded extends Listeners {}
