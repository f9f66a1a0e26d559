import { getTableColumns } from 'drizzle-orm';

import { inspectionResults } from '../schemas/inspections.schema.js';

const { propertyId, replaced, ...findingColumns } = getTableColumns(inspectionResults);
const { dueDate, routeName, itemName, ...resultColumns } = findingColumns;

export const RESULT_IN_TASK = resultColumns;

export const LISTED_FINDING = findingColumns;
