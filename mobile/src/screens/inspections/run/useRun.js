import { missingItemIds } from '@lanetend/rules';
import { useState } from 'react';

import { hasUnsavedEntry, interruptedItemId } from '../../../stores/resultForms';
import { finishTask } from '../../../stores/taskActions';

/** The next item along the route that has no result, going round to any that was skipped. */
function nextMissingId(task, afterId) {
  const missing = new Set(missingItemIds(task));
  const ids = task.items.map(({ id }) => id);
  const place = ids.indexOf(afterId);
  return [...ids.slice(place + 1), ...ids.slice(0, place)].find((id) => missing.has(id));
}

/** Where the user is on a task. One item at a time is open, and shows its form. */
export default function useRun(task, onFinished) {
  // `shownId` is the item to scroll to, which happens each time that the place is set.
  const [place, setPlace] = useState(() => {
    const openId = interruptedItemId(task) ?? missingItemIds(task)[0];
    return { openId, shownId: openId !== task.items[0].id && openId };
  });
  const [onlyAbnormal, setOnlyAbnormal] = useState(false);
  const [triedToFinish, setTriedToFinish] = useState(false);

  const results = new Map(task.results.map((result) => [result.itemId, result]));
  const isUnsaved = (item) => !task.finishedAt && hasUnsavedEntry(task.id, item.id);
  const blocksFinish = (item) => !results.has(item.id) || isUnsaved(item);
  const open = (id) => setPlace({ openId: id, shownId: id });

  const stops = task.items
    .map((item, index) => ({
      item,
      number: index + 1,
      result: results.get(item.id),
      isOpen: !task.finishedAt && item.id === place.openId,
      isUnsaved: isUnsaved(item),
      isBlocking: triedToFinish && blocksFinish(item),
      scrollCue: item.id === place.shownId ? place : null,
    }))
    .filter(({ result }) => !onlyAbnormal || result?.outcome === 'abnormal');

  function moveOn({ itemId, outcome }) {
    const openId = nextMissingId(task, itemId);
    // A finding stays in sight, with the button that turns it into an order.
    setPlace({ openId, shownId: outcome === 'abnormal' ? itemId : openId });
  }

  function narrow(narrowed) {
    setOnlyAbnormal(narrowed);
    setPlace({ openId: place.openId });
  }

  async function finish() {
    const blocking = task.items.find(blocksFinish);
    if (blocking) {
      setTriedToFinish(true);
      setOnlyAbnormal(false);
      return open(blocking.id);
    }
    await finishTask(task);
    return onFinished();
  }

  return { stops, onlyAbnormal, narrow, open, moveOn, finish };
}
