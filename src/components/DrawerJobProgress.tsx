export function DrawerJobProgress() {
  return null;
}
