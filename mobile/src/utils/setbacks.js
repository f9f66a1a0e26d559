/** What has gone wrong for some outbox items: the first `failure`, and the latest `unseenEvent`. */
export const setbacksOf = (items) => ({
  failure: items.find((item) => item.failure)?.failure,
  unseenEvent: items.flatMap((item) => item.unseenEvents ?? []).at(-1),
});
