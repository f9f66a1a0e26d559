import { isOverdue } from '@lanetend/rules';

const between = (earlier, later) => Date.parse(later) - Date.parse(earlier);

function medianOf(values) {
  if (values.length === 0) return null;
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** What an order adds to the report of the day on which it was raised. */
export const raisedShare = (order, now) => ({
  sums: {
    raised: 1,
    cancelled: Number(order.status === 'cancelled'),
    overdue: Number(isOverdue(order, now)),
  },
  times: {
    medianToDispatch: order.firstDispatchedAt && between(order.createdAt, order.firstDispatchedAt),
    medianToAccept: order.acceptedAt && between(order.dispatchedAt, order.acceptedAt),
  },
});

/** What an order adds to the report of the day on which it was completed. */
export const completedShare = (order) => ({
  sums: {
    completed: 1,
    onTime: Number(order.completedAt <= order.dueAt),
    chargedCents: order.amountCents ?? 0,
    collectedCents: order.paymentStatus === 'paid' ? order.amountCents : 0,
  },
  times: { medianToComplete: between(order.createdAt, order.completedAt) },
});

/** The figures of one row of the report. */
export class Tally {
  #sums = {
    raised: 0,
    cancelled: 0,
    overdue: 0,
    completed: 0,
    onTime: 0,
    chargedCents: 0,
    collectedCents: 0,
  };
  #times = { medianToDispatch: [], medianToAccept: [], medianToComplete: [] };

  add({ sums, times }) {
    for (const name in sums) this.#sums[name] += sums[name];
    for (const name in times) if (times[name] !== null) this.#times[name].push(times[name]);
  }

  get figures() {
    const { completed, onTime } = this.#sums;
    const medians = Object.entries(this.#times).map(([name, times]) => [name, medianOf(times)]);
    return {
      ...this.#sums,
      ...Object.fromEntries(medians),
      onTimeRate: completed > 0 ? onTime / completed : null,
    };
  }
}
