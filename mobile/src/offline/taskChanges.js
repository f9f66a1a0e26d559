/** A result replaces the item's earlier one, and inherits the order raised from it. */
export function withResult(task, result) {
  const earlier = task.results.find(({ itemId }) => itemId === result.itemId);
  const others = task.results.filter((other) => other !== earlier);
  const linkedOrderId = earlier?.linkedOrderId ?? null;
  return { ...task, results: [...others, { ...result, linkedOrderId }] };
}

export const withLinkedOrder = (task, itemId, linkedOrderId) => ({
  ...task,
  results: task.results.map((result) =>
    result.itemId === itemId ? { ...result, linkedOrderId } : result,
  ),
});
