/** Returns an identifier that is unique in practice. It is not a secret. */
export function createId(): string {
  const createRandomPart = () => Math.random().toString(36).slice(2);
  return Date.now().toString(36) + createRandomPart() + createRandomPart();
}
