import {
  createContext,
  use,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../motion/motion';
import {
  MenuContent,
  QuestionContent,
  type Action,
  type Menu,
  type Question,
} from './SheetContents';
import { useFailureToast } from './Toasts';

interface Sheets {
  /** Resolves true on the confirming button, and false on any way of closing. */
  confirm(question: Question): Promise<boolean>;
  /** Runs the action that is picked. If that fails, a toast says why. */
  showMenu(menu: Menu): void;
  /** Any content. Resolves with what it passes to `close`, or null when dismissed. */
  present<Result>(
    label: string,
    render: (close: (result: Result | null) => void) => ReactNode,
  ): Promise<Result | null>;
  dismiss(): void;
}

interface OpenSheet {
  id: number;
  label: string;
  content: ReactNode;
  dismiss: () => void;
}

const SheetsContext = createContext<Sheets | null>(null);

export function useSheets(): Sheets {
  const sheets = use(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a KitRoot above it');
  return sheets;
}

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const showFailure = useFailureToast();
  const [open, setOpen] = useState<OpenSheet | null>(null);
  const latest = useRef<OpenSheet | null>(null);

  const sheets = useMemo<Sheets>(() => {
    const present: Sheets['present'] = (label, render) =>
      new Promise(resolve => {
        latest.current?.dismiss();
        const id = (latest.current?.id ?? 0) + 1;
        const close: typeof resolve = result => {
          setOpen(current => (current?.id === id ? null : current));
          resolve(result);
        };
        latest.current = {
          id,
          label,
          content: render(close),
          dismiss: () => close(null),
        };
        setOpen(latest.current);
      });
    return {
      present,
      dismiss: () => latest.current?.dismiss(),
      confirm: async question =>
        (await present<boolean>(question.title, close => (
          <QuestionContent question={question} onAnswer={close} />
        ))) === true,
      showMenu: menu =>
        void present<Action>(menu.title, close => (
          <MenuContent menu={menu} onPick={close} />
        ))
          .then(action => action?.onPress())
          .catch(showFailure),
    };
  }, [showFailure]);

  return (
    <SheetsContext value={sheets}>
      <View aria-hidden={open !== null} style={styles.fill}>
        {children}
      </View>
      {open && (
        <Sheet key={open.id} label={open.label} onClose={open.dismiss}>
          {open.content}
        </Sheet>
      )}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
