export function ConnectionPrompts() {
  return null;
}
