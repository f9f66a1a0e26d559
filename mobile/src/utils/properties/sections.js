/**
 * The catalogue with the properties of `leadingIds` moved to the front, in that order. Where that
 * makes two groups, the first row of each gets its `heading`.
 */
export function leadWith(catalogue, leadingIds, headings) {
  const places = new Map([...new Set(leadingIds)].map((id, place) => [id, place]));
  const placeOf = ({ property }) => places.get(property.id);
  const groups = [[], []];
  for (const entry of catalogue) groups[places.has(entry.property.id) ? 0 : 1].push(entry);
  groups[0].sort((a, b) => placeOf(a) - placeOf(b));

  if (groups.every((group) => group.length > 0)) {
    groups.forEach((group, index) => (group[0] = { ...group[0], heading: headings[index] }));
  }
  return groups[0].concat(groups[1]);
}
