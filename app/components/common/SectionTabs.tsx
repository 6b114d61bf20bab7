import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SegmentedControl } from './SegmentedControl';

interface SectionTabsProps<Name> {
  label: string;
  sections: readonly Name[];
  getLabel: (section: Name) => string;
  value: Name;
  onChange: (section: NoInfer<Name>) => void;
}

/** The tabs below a screen's header. */
export function SectionTabs<Name extends string>({ sections, getLabel, ...props }: SectionTabsProps<Name>) {
  const options = sections.map((value) => ({ value, label: getLabel(value) }));
  return <SegmentedControl role="tab" options={options} style={styles.tabs} {...props} />;
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
