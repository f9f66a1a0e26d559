/** Remembers what `derive` made of each object, for as long as that object lives. */
export function oncePerObject(derive) {
  const made = new WeakMap();
  return (source) => {
    if (!made.has(source)) made.set(source, derive(source));
    return made.get(source);
  };
}
