import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWatched } from '~/services';
import { defineStyles, radius, size, space, useIsCramped } from '~/styles';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { Icon, type IconName } from '../icons/Icon';
import { backButtonsShown } from '../screen/BackButton';
import { errorText } from '../states/errorText';
import { useAnnouncement } from '../states/useAnnouncement';
import { Text } from '../typography/Text';

interface ToastOptions {
  title?: string;
  tone?: 'neutral' | 'danger';
  icon?: IconName;
  onPress?: () => void;
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Shows a few words for a moment, and has screen readers speak them. */
export function useToast(): ShowToast {
  return use(ToastContext);
}

/** Says why an action failed. */
export function useFailureToast(): (error: unknown) => void {
  const toast = useToast();
  return useCallback(
    error => toast(errorText(error), { tone: 'danger' }),
    [toast],
  );
}

function readingTime(message: string): number {
  return Math.min(4000 + message.length * 50, 10_000);
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<
    (ToastOptions & { message: string }) | null
  >(null);
  const show = useCallback<ShowToast>(
    (message, options) => setToast({ message, ...options }),
    [],
  );
  useAnnouncement(
    toast && [toast.title, toast.message].filter(Boolean).join('. '),
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  const danger = toast?.tone === 'danger';
  const ink = danger ? 'onDanger' : 'page';
  const look = [styles.toast, danger && styles.danger];
  // A notice comes unasked, so it stays as low as the bar that it covers. A tap opens the whole.
  const noticeLines = useIsCramped() ? 1 : 2;
  const content = toast && (
    <>
      {toast.icon && <Icon name={toast.icon} size={20} color={ink} />}
      <View style={styles.words}>
        {toast.title ? (
          <Text variant="smallStrong" color={ink} capped numberOfLines={1}>
            {toast.title}
          </Text>
        ) : null}
        <Text
          variant="small"
          color={ink}
          capped={Boolean(toast.title)}
          numberOfLines={toast.title ? noticeLines : 6}>
          {toast.message}
        </Text>
      </View>
    </>
  );

  return (
    <ToastContext value={show}>
      {children}
      <View
        role="status"
        aria-live="polite"
        style={[styles.lane, { top: top + space.s }]}>
        {toast && (
          <BesideBack>
            {toast.onPress ? (
              <View style={[look, styles.withClose]}>
                <Tappable
                  feedback="dim"
                  style={styles.target}
                  onPress={() => {
                    setToast(null);
                    toast.onPress?.();
                  }}>
                  {content}
                </Tappable>
                <IconButton
                  icon="close"
                  label={t('close')}
                  color={ink}
                  onPress={() => setToast(null)}
                />
              </View>
            ) : (
              <View style={[look, styles.untouched]}>{content}</View>
            )}
          </BesideBack>
        )}
      </View>
    </ToastContext>
  );
}

function BesideBack({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasBack = useWatched(backButtonsShown) > 0;
  return (
    <View style={[styles.slot, hasBack && styles.besideBack]}>{children}</View>
  );
}

const useStyles = defineStyles(colors => ({
  // Over the title, where neither the keyboard nor Raise alert can be.
  lane: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  slot: {
    width: '100%',
    maxWidth: size.column - 2 * space.s,
    pointerEvents: 'box-none',
  },
  besideBack: { paddingLeft: size.target },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.target,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
  },
  withClose: { gap: 0, paddingRight: space.xs },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
  danger: { backgroundColor: colors.danger },
  untouched: { pointerEvents: 'none' },
  words: { flexShrink: 1 },
}));
