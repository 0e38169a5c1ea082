import { useState } from 'react';

/** Keeps a deleted record on screen while its screen animates away. */
export function useLastDefined<Value>(value: Value | null | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value != null && value !== lastValue) setLastValue(value);
  return value ?? lastValue ?? undefined;
}
