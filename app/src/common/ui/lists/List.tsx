import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { floatingButtonClearance } from '../buttons/FloatingButton';
import { Banner } from '../layout/Banner';
import { CrashBoundary } from '../states/CrashBoundary';
import { ErrorState } from '../states/ErrorState';
import { errorCode, errorText } from '../states/errorText';
import { Loading } from '../states/Loading';
import { useFailure, type FailingQuery } from '../states/useFailure';
import { Cell } from './Cell';
import { useQuickOpening } from './useQuickOpening';

/** What the list needs of useQuery's or useInfiniteQuery's result. */
interface ListQuery extends FailingQuery {
  refetch: () => Promise<unknown>;
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

type Passed<Item> = Omit<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
>;

interface Props<Item> extends Passed<Item> {
  query: ListQuery;
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactElement | null;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Leaves room at the foot for a FloatingButton. */
  underFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** The items of every page that an infinite query has loaded. */
export function usePageItems<Item>({
  data,
}: {
  data: { pages: { items: Item[] }[] } | undefined;
}): Item[] {
  return useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
}

/** A query's rows, with its loading, empty, error and offline states, paging and pull to refresh. */
export function List<Item>({
  query,
  items,
  renderItem,
  empty,
  header,
  footer,
  underFloatingButton,
  ...list
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [pulling, setPulling] = useState(false);
  const { error, retry } = useFailure(query);
  const opening = useQuickOpening(items.length > 0);
  const loaded = query.data !== undefined;

  function pull(): void {
    setPulling(true);
    void query.refetch().finally(() => setPulling(false));
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage?.();
  }

  function failure(onRetry: () => void): ReactElement {
    return (
      <Banner tone="warning" message={errorText(error)} announced>
        <Button
          compact
          variant="outlined"
          tone="neutral"
          label={t('retry')}
          busy={query.isFetching}
          onPress={onRetry}
        />
      </Banner>
    );
  }

  // Offline, the bar above already says why the rows may be old.
  const stale =
    Boolean(error) &&
    (loaded || items.length > 0) &&
    !query.isFetchNextPageError &&
    errorCode(error) !== 'offline';
  const waiting = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <Loading />
  );

  return (
    <FlashList
      data={items}
      CellRendererComponent={Cell}
      renderItem={({ item, index }) => (
        <CrashBoundary row resetOn={item}>
          <Row item={item} index={index} render={renderItem} />
        </CrashBoundary>
      )}
      ListHeaderComponent={
        <>
          {header}
          {stale && failure(query.refetch)}
        </>
      }
      ListEmptyComponent={loaded ? empty : waiting}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage ? (
            <Loading />
          ) : (
            query.isFetchNextPageError && failure(loadMore)
          )}
          {footer}
        </>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pulling}
      onRefresh={pull}
      keyboardShouldPersistTaps="handled"
      // New rows belong in view at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={
        underFloatingButton
          ? { paddingBottom: floatingButtonClearance }
          : undefined
      }
      {...opening}
      {...list}
    />
  );
}

/** Calls renderItem inside the row's boundary. */
function Row<Item>({
  item,
  index,
  render,
}: {
  item: Item;
  index: number;
  render: Props<Item>['renderItem'];
}): ReactElement | null {
  return render(item, index);
}
