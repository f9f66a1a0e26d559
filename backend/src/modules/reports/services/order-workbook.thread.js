// Takes pages of orders and then null, and answers with the workbook's bytes.
import { parentPort, workerData } from 'node:worker_threads';

import writeExcelFile from 'write-excel-file/node';

import { orderSheet } from './order-sheet.js';

const { name, columns } = orderSheet(workerData);
const rows = [columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' }))];

parentPort.on('message', async (orders) => {
  if (orders) {
    for (const order of orders) rows.push(columns.map(({ cellOf }) => cellOf(order)));
    return;
  }
  const layout = {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ width }) => ({ width })),
  };
  parentPort.postMessage(await writeExcelFile(rows, layout).toBuffer());
});
