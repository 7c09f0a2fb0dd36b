/** The choices of a `SelectInput` for an enum. */
export function createChoices<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): { id: Value; name: string }[] {
  return values.map((id) => ({ id, name: labels[id] }));
}
