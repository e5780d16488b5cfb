import { useEffect, useRef } from 'react';

/** Calls `onChange` after each render in which `value` changed, but not on mount. */
export function useOnChange<Value>(
  value: Value,
  onChange: (value: Value) => void,
): void {
  const previousValue = useRef(value);

  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      onChange(value);
    }
  }, [value, onChange]);
}
