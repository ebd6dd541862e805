import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '~/services';
import { Banner } from '../layout/Banner';
import { EmptyState } from './EmptyState';

interface Props {
  /** A row fails in one line; anything larger offers to try again. */
  row?: boolean;
  /** The boundary recovers when this changes, as a recycled row's item does. */
  resetOn?: unknown;
  /** Wraps the failure's message, to keep a way back on screen. */
  frame?: (failure: ReactElement) => ReactElement;
  children: ReactNode;
}

function Failure({
  row,
  onRetry,
}: {
  row?: boolean;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return row ? (
    <Banner tone="neutral" message={t('crash.row')} />
  ) : (
    <EmptyState
      icon="error-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override componentDidUpdate(previous: Props): void {
    if (this.state.crashed && previous.resetOn !== this.props.resetOn)
      this.recover();
  }

  private recover = (): void => this.setState({ crashed: false });

  override render(): ReactNode {
    const { row, frame, children } = this.props;
    if (!this.state.crashed) return children;
    const failure = <Failure row={row} onRetry={this.recover} />;
    return frame ? frame(failure) : failure;
  }
}
