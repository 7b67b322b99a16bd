import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { colors } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: ViewProps['style'];
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="times-circle"
      label={t('clear')}
      variant="plain"
      color={colors.textMuted}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={props.placeholder}
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value ? clearButton : undefined}
    />
  );
}
