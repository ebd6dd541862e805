import { limits } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  defineStyles,
  radius,
  size,
  space,
  typography,
  useColors,
} from '~/styles';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { bareInput } from './textInput';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.capsule, focused && styles.focused]}>
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={limits.search}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[typography.body, bareInput, styles.input]}
        {...input}
      />
      {input.value ? (
        <IconButton
          icon="close"
          label={t('clear')}
          color="muted"
          onPress={() => input.onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: size.gutter,
    marginVertical: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, minHeight: size.target, color: colors.text },
}));
