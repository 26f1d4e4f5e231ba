/** The numeric settings and the values that each accepts. */
export const LIMIT_RANGES = {
  scanPageSize: { min: 10, max: 5000 },
  cliHistorySize: { min: 10, max: 5000 },
  feedCap: { min: 10, max: 10_000 },
};

export type LimitName = keyof typeof LIMIT_RANGES;

const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/** Accepts thousands separators. Returns undefined unless `text` is a whole number in range. */
export function parseLimit(name: LimitName, text: string): number | undefined {
  if (!WHOLE_NUMBER.test(text.trim())) return undefined;
  const value = Number(text.replace(/\D/g, ''));
  const { min, max } = LIMIT_RANGES[name];
  return value >= min && value <= max ? value : undefined;
}
