import { fitsCharacters } from '@doorstep/contract';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import type { LocalFile } from '~/services';
import {
  defineStyles,
  radius,
  size,
  space,
  typography,
  useColors,
} from '~/styles';
import { IconButton } from '../buttons/IconButton';
import { useFailureToast } from '../overlays/Toasts';
import { AttachedPhoto } from '../photos/AttachedPhoto';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { CharacterCount } from './CharacterCount';
import { FieldError } from './FieldError';
import { bareInput, leavesFocus, sendOnEnter, useGrowth } from './textInput';

interface Props {
  label: string;
  placeholder?: string;
  sendLabel?: string;
  value: string;
  onChangeText: (text: string) => void;
  maxCharacters: number;
  photo?: LocalFile | null;
  /** Offers to attach a photo. */
  onChangePhoto?: (photo: LocalFile | null) => void;
  /** Takes the trimmed text. The composer empties at once, and fills again if this throws. */
  onSend: (text: string, photo: LocalFile | null) => unknown;
  /** Above the capsule: what is being quoted or edited. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The capsule at the foot of a thread or of replies. Pass it as a Screen's footer. */
export function Composer({
  label,
  placeholder = label,
  sendLabel,
  value,
  onChangeText,
  maxCharacters,
  photo = null,
  onChangePhoto,
  onSend,
  children,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation(['common', 'contract']);
  const styles = useStyles();
  const colors = useColors();
  const showFailure = useFailureToast();
  const pick = usePhotoPicker();
  const { height } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useGrowth(input, value);

  const text = value.trim();
  const fits = fitsCharacters(text, maxCharacters);
  const sendable = fits && (text !== '' || photo !== null);

  async function send(): Promise<void> {
    if (!sendable) return;
    onChangeText('');
    if (photo) onChangePhoto?.(null);
    input.current?.focus();
    try {
      await onSend(text, photo);
    } catch (error) {
      onChangeText(value);
      onChangePhoto?.(photo);
      showFailure(error);
    }
  }

  return (
    <View style={styles.dock}>
      {children}
      {photo && (
        <AttachedPhoto
          localUri={photo.uri}
          height={72}
          onRemove={() => onChangePhoto?.(null)}
        />
      )}
      {!fits && (
        <FieldError
          message={t('contract:fields.tooLong', { max: maxCharacters })}
        />
      )}
      <View style={styles.count}>
        <CharacterCount text={value} max={maxCharacters} />
      </View>
      <View
        style={[
          styles.capsule,
          focused && styles.focused,
          !onChangePhoto && styles.withoutPhoto,
        ]}>
        {onChangePhoto && (
          <IconButton
            icon="add-photo-alternate"
            label={t('photo.add')}
            color="muted"
            onPress={() => pick(onChangePhoto)}
          />
        )}
        <TextInput
          ref={input}
          multiline
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            typography.body,
            bareInput,
            styles.input,
            { maxHeight: Math.max(height / 5, 88) },
          ]}
          {...sendOnEnter(() => void send())}
        />
        <View {...leavesFocus}>
          <IconButton
            icon="send"
            label={sendLabel ?? t('send')}
            color={sendable ? 'accent' : 'muted'}
            disabled={!sendable}
            onPress={() => void send()}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  dock: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingTop: space.xs,
    paddingBottom: space.s,
    backgroundColor: colors.page,
  },
  count: { alignItems: 'flex-end', paddingHorizontal: space.m },
  capsule: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  withoutPhoto: { paddingLeft: space.l },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minHeight: size.target,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.text,
  },
}));
