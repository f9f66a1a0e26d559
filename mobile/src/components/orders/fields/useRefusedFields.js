import { useEffect } from 'react';

/** Opens a form with the server's complaints about a draft beside their fields, until those change. */
export default function useRefusedFields({ fields, setError, clearErrors, watch }, failure) {
  useEffect(() => {
    const problems = failure?.fields ?? {};
    for (const [name, message] of Object.entries(problems)) {
      if (fields.has(name)) setError(name, { type: 'refusal', message });
    }
    fields.revealFirst((name) => name in problems);
    return watch((_values, { name }) => name in problems && clearErrors(name)).unsubscribe;
  }, [clearErrors, failure, fields, setError, watch]);
}
