import { foldText } from '@lanetend/rules';

import { oncePerObject } from '../oncePerObject';

/** What to call each property, by id: its name, and its code too where another has that name. */
export const labelsOf = oncePerObject((properties) => {
  const names = properties.map(({ name }) => foldText(name));
  const shared = new Map();
  for (const name of names) shared.set(name, shared.has(name));
  return new Map(
    properties.map(({ id, name, code }, index) => [
      id,
      shared.get(names[index]) ? `${name} · ${code}` : name,
    ]),
  );
});
