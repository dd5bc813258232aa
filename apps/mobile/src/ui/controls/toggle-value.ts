/** Removes `value` from a multiple selection that contains it, and otherwise adds it. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((candidate) => candidate !== value) : [...values, value];
}
