import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, radius, size, space } from '~/styles';
import { Tappable } from '../buttons/Tappable';
import { Icon, type IconName } from '../icons/Icon';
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

function readingTime(message: string): number {
  return Math.min(4000 + message.length * 50, 10_000);
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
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
  const content = toast && (
    <>
      {toast.icon && <Icon name={toast.icon} size={20} color={ink} />}
      <View style={styles.words}>
        {toast.title ? (
          <Text variant="smallStrong" color={ink} numberOfLines={2}>
            {toast.title}
          </Text>
        ) : null}
        <Text variant="small" color={ink} numberOfLines={6}>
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
        style={[styles.lane, { top: top + size.bar + space.s }]}>
        {toast?.onPress ? (
          <Tappable
            feedback="dim"
            style={look}
            onPress={() => {
              setToast(null);
              toast.onPress?.();
            }}>
            {content}
          </Tappable>
        ) : (
          toast && <View style={[look, styles.untouched]}>{content}</View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = defineStyles(colors => ({
  // At the top, where neither the keyboard nor a screen's main button is.
  lane: {
    position: 'absolute',
    left: size.gutter,
    right: size.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
  },
  danger: { backgroundColor: colors.danger },
  untouched: { pointerEvents: 'none' },
  words: { flexShrink: 1 },
}));
