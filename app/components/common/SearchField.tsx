import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

const ClearButton = memo(function ClearButton({ onChangeText }: Pick<SearchFieldProps, 'onChangeText'>) {
  const { t } = useTranslation();
  return <IconButton icon={X} iconSize={18} label={t('common.field.clearSearch')} onPress={() => onChangeText('')} />;
});

/** `label` is also the placeholder. */
export function SearchField(props: SearchFieldProps) {
  // The first keystroke's results are painted before the button mounts.
  const hasText = useDeferredValue(props.value !== '');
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
      action={hasText && <ClearButton onChangeText={props.onChangeText} />}
      {...props}
    />
  );
}
