import { AppError } from '../errors';

const INFINITY = /^([+-]?)inf(inity)?$/i;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/**
 * Returns `text` as ZADD accepts it, with its digits unchanged. Throws
 * `collections.invalidScore` or `collections.scoreOutOfRange`.
 */
export function parseScore(text: string): string {
  const score = text.trim();
  const infinity = INFINITY.exec(score);
  if (infinity) return infinity[1] === '-' ? '-inf' : 'inf';

  const mantissa = DECIMAL.exec(score)?.[1];
  if (mantissa === undefined) {
    throw new AppError(
      'collections.invalidScore',
      `Score "${score}" is not a number`,
    );
  }
  const number = Number(score);
  const hasUnderflow = number === 0 && /[1-9]/.test(mantissa);
  if (!Number.isFinite(number) || hasUnderflow) {
    throw new AppError(
      'collections.scoreOutOfRange',
      `Score ${score} does not fit a double`,
    );
  }
  return score;
}

/** For comparisons only: commands spell the same score differently. */
export function toScoreNumber(score: string): number {
  return Number(score.replace('inf', 'Infinity'));
}
