import { tzOffset } from '@date-fns/tz';
import { isOverdue, MINUTE, ORDER_WORDS } from '@lanetend/rules';

const SHEET_WORDS = {
  zh: {
    sheet: '工单',
    yes: '是',
    no: '否',
    property: '项目',
    amountCents: '金额（元）',
    paymentStatus: '收款状态',
    late: '是否超时',
    createdAt: '建单时间',
    dispatchedAt: '派单时间',
    acceptedAt: '接单时间',
    completedAt: '完工时间',
    closedAt: '关单时间',
    cancelReason: '取消原因',
  },
  en: {
    sheet: 'Orders',
    yes: 'Yes',
    no: 'No',
    property: 'Property',
    amountCents: 'Amount (yuan)',
    paymentStatus: 'Payment',
    late: 'Late',
    createdAt: 'Raised',
    dispatchedAt: 'Dispatched',
    acceptedAt: 'Accepted',
    completedAt: 'Completed',
    closedAt: 'Closed',
    cancelReason: 'Reason for cancelling',
  },
};

// The library looks texts up in a plain object, where `constructor` is always found. It leaves
// control characters out of the file, so one makes such a text an ordinary key.
const textCell = (text) => (text in Object.prototype ? `\u0001${text}` : text);

const isLate = (order, now) =>
  order.completedAt ? order.completedAt > order.dueAt : isOverdue(order, now);

/** The export's sheet: its name, and each column's heading, width and cell. */
export function orderSheet({ locale, now, timeZone, propertyNames }) {
  const { orderField, ...values } = ORDER_WORDS[locale];
  const words = { ...orderField, ...SHEET_WORDS[locale] };

  const column = (name, width, cellOf) => ({ heading: words[name], width, cellOf });
  const ofField = (name, width, toCell) =>
    column(name, width, (order) => (order[name] === null ? null : toCell(order[name])));
  const text = (name, width) => ofField(name, width, textCell);
  const choice = (name, width, names) => ofField(name, width, (value) => names[value]);
  // A date cell has no zone, so it holds what the site's clock showed.
  const time = (name) =>
    ofField(name, 18, (instant) => ({
      value: new Date(Date.parse(instant) + tzOffset(timeZone, new Date(instant)) * MINUTE),
      format: 'yyyy-mm-dd hh:mm',
    }));

  const columns = [
    text('number', 14),
    column('property', 30, (order) => textCell(propertyNames.get(order.propertyId))),
    choice('type', 18, values.orderType),
    choice('status', 12, values.status),
    choice('priority', 10, values.priority),
    text('location', 24),
    text('description', 48),
    text('customerName', 12),
    text('customerUnit', 12),
    text('customerPhone', 16),
    column('creator', 12, (order) => textCell(order.creatorName)),
    column('assignee', 12, (order) => textCell(order.assigneeName)),
    ofField('amountCents', 14, (cents) => ({ value: cents / 100, format: '#,##0.00' })),
    choice('paymentStatus', 10, values.paymentStatus),
    ...['createdAt', 'dueAt', 'dispatchedAt', 'acceptedAt', 'completedAt', 'closedAt'].map(time),
    column('late', 10, (order) => (isLate(order, now) ? words.yes : words.no)),
    text('result', 36),
    text('cancelReason', 24),
  ];
  return { name: words.sheet, columns };
}
