/** The old value if the new one says the same, so that screens can tell a change by identity. */
export function kept<Value>(old: Value, next: Value): Value {
  return JSON.stringify(old) === JSON.stringify(next) ? old : next;
}
