export function ProgressSection() {
  return null;
}
