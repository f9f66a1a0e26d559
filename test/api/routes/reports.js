import { orderIn } from '../../support/index.js';

export async function probes({ server, office, foreign, insider, own }) {
  await orderIn(office, 'completed', { creator: insider, assignee: insider });
  const days = { from: '2020-01-01', to: server.clock.today() };

  return {
    'GET /orders/report': [
      { query: days, status: 200 },
      { query: { ...days, propertyId: foreign.id } },
    ],
    // A workbook is compressed, so what it holds is checked in order-export.test.js.
    'GET /orders/export': [
      { query: { propertyId: foreign.id } },
      { query: { propertyId: [own.id, foreign.id] } },
    ],
  };
}
