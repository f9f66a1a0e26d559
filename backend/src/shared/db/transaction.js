/**
 * Runs `work({ query })` between BEGIN and COMMIT, on a connection that the caller holds.
 * `onBroken` is called if a failure could not even be rolled back.
 */
export async function runTransaction(query, work, onBroken = () => {}) {
  try {
    await query('begin');
    const result = await work({ query });
    const { command } = await query('commit');
    if (command !== 'COMMIT') throw new Error('A failed statement rolled the transaction back.');
    return result;
  } catch (error) {
    await query('rollback').catch(onBroken);
    throw error;
  }
}
