/** Truncates `name` to `maxLength` code points, including the ellipsis, so that the sentence around it stays visible. */
export function shortenName(name: string, maxLength = 32): string {
  const characters = Array.from(name);
  if (characters.length <= maxLength) return name;
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
