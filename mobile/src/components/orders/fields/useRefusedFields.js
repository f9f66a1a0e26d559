import { useEffect } from 'react';

/** Opens a form with the server's complaints about a draft beside their fields. */
export default function useRefusedFields({ fields, setError }, failure) {
  useEffect(() => {
    const problems = failure?.fields ?? {};
    for (const [name, message] of Object.entries(problems)) {
      if (fields.has(name)) setError(name, { type: 'refusal', message });
    }
    fields.revealFirst((name) => name in problems);
  }, [failure, fields, setError]);
}
