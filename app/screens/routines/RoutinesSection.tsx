export function RoutinesSection() {
  return null;
}
