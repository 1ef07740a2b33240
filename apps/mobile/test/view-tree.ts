/** Every value of the property `key` in a widget's serialized view tree, in drawing order. */
export function collectValues(tree: unknown, key: string): unknown[] {
  if (typeof tree !== 'object' || tree === null) return [];
  return Object.entries(tree).flatMap(([name, value]) =>
    name === key ? [value] : collectValues(value, key),
  );
}
