/** Leaving a field validates it, unless it is empty: a missing value is reported on submit. */
export function getBlurHandler(field: {
  value: string;
  onBlur: () => void;
}): (() => void) | undefined {
  return field.value === '' ? undefined : field.onBlur;
}
