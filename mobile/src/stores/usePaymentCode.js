import { PERIODS, SECOND } from '@lanetend/rules';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useReducer, useState } from 'react';

import { fetchPayment, listLivePayments, postPayment } from '../lib/paymentsClient';
import { newId } from '../utils/ids';
import { onChanceOfContact } from './connectionStore';
import { refreshWork } from './refreshStore';
import { ask, useRequest } from './requests';

async function makeCode(orderId) {
  try {
    return await ask(postPayment, { input: { id: newId(), orderId } });
  } catch (failure) {
    // The order has been paid, or its charge removed, and this phone has yet to hear.
    if (failure.code === 'wrong_status') await refreshWork();
    throw failure;
  }
}

/**
 * Opens the order's live code, or a new one. `skew` leads from `performance.now()`, which no change
 * of the phone's clock moves, to the server's time.
 */
function useOpenedCode({ id: orderId, paymentStatus }) {
  const [skew, setSkew] = useState(0);
  const findLive = useCallback(async () => {
    const { items, serverTime } = await ask(listLivePayments, { orderId });
    setSkew(Date.parse(serverTime) - performance.now());
    return items[0];
  }, [orderId]);

  const { mutateAsync, data, error } = useMutation({
    networkMode: 'always',
    async mutationFn(unwantedId) {
      const live = await findLive();
      return live && live.id !== unwantedId ? live : makeCode(orderId);
    },
  });

  // A failure is shown as `failure`, and not thrown at the button.
  const open = useCallback(
    (unwantedId) => Promise.allSettled([mutateAsync(unwantedId)]),
    [mutateAsync],
  );

  useEffect(() => {
    if (paymentStatus === 'unpaid') open();
  }, [paymentStatus, open]);
  // `performance.now()` stands still while a phone sleeps.
  useEffect(() => onChanceOfContact(() => Promise.allSettled([findLive()])), [findLive]);

  return { opened: data, failure: error, skew, open };
}

function useRepeat(work, interval, isOn) {
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setInterval(work, interval);
    return () => clearInterval(timer);
  }, [interval, isOn, work]);
}

/** An unpaid order's payment, polled while its code is live and `isOnScreen`. */
export function usePaymentCode(order, isOnScreen) {
  const { opened, failure, skew, open } = useOpenedCode(order);
  const id = opened?.id;
  const { data, error, refetch } = useRequest(fetchPayment, { id }, { enabled: false, gcTime: 0 });
  const payment = data ?? opened;

  const left = payment ? Date.parse(payment.expiresAt) - skew - performance.now() : 0;
  const hasTime = left > 0;
  const isLive = hasTime && payment.status === 'pending';

  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  const poll = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);
  useRepeat(tick, SECOND, isLive && isOnScreen);
  useRepeat(poll, PERIODS.paymentPoll, isLive && isOnScreen);

  // A change to the order may have paid or closed the code, and so may its last second.
  useEffect(() => {
    if (id) refetch();
  }, [id, hasTime, order.updatedAt, refetch]);

  const isAhead = payment?.status === 'paid' && order.paymentStatus === 'unpaid';
  useEffect(() => {
    if (isAhead) refreshWork();
  }, [isAhead]);

  return {
    payment,
    failure,
    isLive,
    isOutOfTouch: isLive && Boolean(error),
    secondsLeft: Math.ceil(Math.min(left, PERIODS.paymentCode) / SECOND),
    regenerate: () => open(id),
  };
}
