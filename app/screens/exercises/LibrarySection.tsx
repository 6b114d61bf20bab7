export function LibrarySection() {
  return null;
}
