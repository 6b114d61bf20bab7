import { nameSchema } from '../common/field-schemas';

/** Shortens `name` as far as `suffix` requires. */
export function appendToName(name: string, suffix: string): string {
  const characters = [...name];
  while (characters.length > 0 && !nameSchema.safeParse(characters.join('') + suffix).success) characters.pop();
  return characters.join('') + suffix;
}

/** Returns `name`, numbered when a routine already has it. */
export function createUniqueName(name: string, routines: readonly { name: string }[]): string {
  const usedNames = new Set(routines.map((routine) => routine.name));
  let uniqueName = name;
  for (let copyNumber = 2; usedNames.has(uniqueName); copyNumber++) {
    uniqueName = appendToName(name.replace(/ \(\d+\)$/, ''), ` (${copyNumber})`);
  }
  return uniqueName;
}

export function sortRoutines<Named extends { name: string }>(routines: Iterable<Named>): Named[] {
  return [...routines].sort((left, right) => left.name.localeCompare(right.name));
}
