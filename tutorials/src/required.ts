export function required<Value>(value: Value | null | undefined, name: string): Value {
  if (value === undefined || value === null) throw new Error(`The tutorials need ${name}, which is missing.`);
  return value;
}
