/** Returns the sum, or undefined if there is no value or one is unknown. */
export function sumKnown(
  values: readonly (number | undefined)[],
): number | undefined {
  const knownValues = values.filter((value) => value !== undefined);
  const isComplete = values.length > 0 && knownValues.length === values.length;
  return isComplete
    ? knownValues.reduce((sum, value) => sum + value)
    : undefined;
}
