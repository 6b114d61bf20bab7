/** The import and export rows of Settings. */
export function TransferSettingsSection() {
  return null;
}
