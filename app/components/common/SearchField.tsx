import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. */
export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton icon={X} iconSize={18} label={t('common.field.clearSearch')} onPress={() => props.onChangeText('')} />
  );
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      action={props.value !== '' && clearButton}
      {...props}
    />
  );
}
