const TIME = /^\d{14}$/;

const EVERY_REQUEST = {
  version: /^2\.0$/,
  charset: /^UTF-8$/,
  nonce_str: /^.{1,32}$/,
  out_trade_no: /^\w{5,32}$/,
  sign: /./,
};

const SERVICES = {
  'unified.trade.native': {
    body: /^.{1,127}$/,
    total_fee: /^[1-9]\d*$/,
    mch_create_ip: /^\d{1,3}(\.\d{1,3}){3}$/,
    notify_url: /^https?:\/\/.{1,247}$/,
    time_start: TIME,
    time_expire: TIME,
  },
  'unified.trade.query': {},
  'unified.trade.close': {},
};

/** The name of the first field that breaks the protocol, if any. */
export function badFieldOf(request) {
  if (!Object.hasOwn(SERVICES, request.service)) return 'service';
  const forms = { ...EVERY_REQUEST, ...SERVICES[request.service] };
  return Object.keys(forms).find((name) => !forms[name].test(request[name] ?? ''));
}
