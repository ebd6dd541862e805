import {
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { defineStyles, size, space, typography, useColors } from '~/styles';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../typography/Text';
import { CharacterCount } from './CharacterCount';
import { FieldError } from './FieldError';
import { bareInput, useGrowth } from './textInput';

export interface FieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Writes "Optional" beside the label. */
  optional?: boolean;
  maxCharacters?: number;
  ref?: Ref<TextInput>;
}

/** An edge-to-edge band: the label above the value, and the error inside. */
export function Field({
  label,
  value,
  hint,
  error,
  optional,
  maxCharacters,
  secureTextEntry,
  style,
  ref,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useGrowth(inputRef, value);
  const ink = error ? 'danger' : focused ? 'accent' : 'muted';

  return (
    <View style={styles.band}>
      {(focused || Boolean(error)) && (
        <View
          style={[
            styles.marker,
            focused && styles.focusedMarker,
            { backgroundColor: colors[ink] },
          ]}
        />
      )}
      <View
        style={styles.labelLine}
        onTouchEnd={() => inputRef.current?.focus()}>
        <Text variant="smallStrong" color={ink} style={styles.label}>
          {label}
        </Text>
        {optional && !value && (
          <Text variant="caption" color="muted">
            {t('optional')}
          </Text>
        )}
        {maxCharacters !== undefined && (
          <CharacterCount text={value} max={maxCharacters} />
        )}
      </View>
      <View style={styles.valueLine}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          {...{
            'aria-invalid': Boolean(error),
            'aria-describedby': error || hint ? noteId : undefined,
          }}
          value={value}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            typography.body,
            bareInput,
            styles.input,
            input.multiline && styles.multiline,
            style,
          ]}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={t(revealed ? 'hideTyping' : 'showTyping')}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error || hint ? (
        <View id={noteId} style={styles.note}>
          <FieldError message={error} />
          {!error && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  band: {
    paddingHorizontal: size.gutter,
    paddingTop: space.m,
    // Neighbouring bands share one line.
    marginTop: -StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  marker: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
  // An error takes the colour, so the width tells the focus.
  focusedMarker: { width: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  valueLine: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minHeight: size.target,
    paddingVertical: 10,
    color: colors.text,
  },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
  note: { paddingBottom: space.m },
}));
