/** The coaching rows of the Profile tab. */
export function CoachProfileSection() {
  return null;
}
