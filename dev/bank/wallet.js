import express from 'express';

const CHOICES = {
  pay: { label: 'Pay', act: (bank, code) => bank.pay(code) },
  quiet: {
    label: 'Pay, and lose the notification',
    act: (bank, code) => bank.pay(code, { notify: false }),
  },
  fail: { label: 'Fail', act: (bank, code) => bank.fail(code) },
};

const escaped = (text) => text.replace(/[&<>"]/g, (mark) => `&#${mark.codePointAt(0)};`);

function tradeCard({ request, state }) {
  const buttons = Object.entries(CHOICES).map(
    ([choice, { label }]) =>
      `<button formaction="/codes/${request.out_trade_no}/${choice}">${label}</button>`,
  );
  return `<form method="post">
    <h2>¥${(request.total_fee / 100).toFixed(2)}</h2>
    <p>${escaped(request.body)} · ${state}</p>
    ${state === 'SUCCESS' ? '' : buttons.join(' ')}
  </form>`;
}

const page = (trades) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Bank stand-in</title>
<style>
  body { font: 1rem/1.4 system-ui; max-width: 36rem; margin: auto; padding: 1rem }
  form { border-top: 1px solid gray; padding-bottom: 1rem }
  button { font: inherit; min-height: 44px; padding: 0 1rem }
</style>
<h1>Bank stand-in</h1>
<p>Play the resident. No money moves. <a href="/">Show the latest codes</a></p>
${trades.map(tradeCard).join('') || '<p>No code yet. As a steward, charge an unpaid order.</p>'}
</html>`;

/** The pages on which someone who tries the demo pays a code. */
export function walletPages(bank) {
  const router = express.Router();
  router.param('tradeNo', (request, response, next, tradeNo) => {
    request.trade = bank.trades.get(tradeNo);
    return request.trade ? next() : response.sendStatus(404);
  });

  router.get('/', (_request, response) => response.send(page([...bank.trades.values()].reverse())));
  router.get('/codes/:tradeNo', ({ trade }, response) => response.send(page([trade])));
  for (const [choice, { act }] of Object.entries(CHOICES)) {
    router.post(`/codes/:tradeNo/${choice}`, async ({ trade }, response) => {
      await act(bank, trade.code);
      response.redirect(303, '/');
    });
  }
  return router;
}
