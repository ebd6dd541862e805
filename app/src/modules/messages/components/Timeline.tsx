import type { Message } from '@doorstep/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Cell, CrashBoundary, useQuickOpening } from '~/common/ui';
import { useGlance } from '../hooks/useGlance';
import type { RowActions } from '../hooks/useRowActions';
import { useScrollFollower } from '../hooks/useScrollFollower';
import {
  isFrom,
  isOnLaterDay,
  isSameRun,
  keyOf,
  placeEntries,
  type Entry,
  type Placed,
} from '../utils/entries';
import { LatestButton } from './LatestButton';
import { TimelineRow } from './TimelineRow';

export interface TimelineHandle {
  goToEnd(): void;
}

interface Props {
  entries: readonly Entry[];
  otherId: string;
  otherName: string;
  /** What the unread marker stands above. */
  missed: readonly Message[];
  unreadCount: number;
  isBeingRead: boolean;
  /** Tells of the other person's latest message that has been on screen. */
  onSeen: (message: Message) => void;
  /** Stands above the first row while there are earlier ones to load. */
  earlier: ReactElement | null;
  onNearStart: () => void;
  actions: RowActions;
  ref: Ref<TimelineHandle>;
}

const fromBottom = { startRenderingFromBottom: true };

export function Timeline({
  entries,
  otherId,
  otherName,
  missed,
  unreadCount,
  isBeingRead,
  onSeen,
  earlier,
  onNearStart,
  actions,
  ref,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Placed>>(null);
  const [firstMissed] = missed;
  const indexOfMarker = (): number | undefined =>
    firstMissed && entries.lastIndexOf(firstMissed);
  const [openingIndex] = useState(indexOfMarker);

  const glance = useGlance(() => {
    if (!isBeingRead || !list.current || isPassing()) return;
    // A list too short to scroll misjudges its own offset.
    const endIndex = isFollowing
      ? entries.length
      : list.current.computeVisibleIndices().endIndex;
    const seen = entries.findLast(
      (entry, index): entry is Message =>
        index <= endIndex && isFrom(entry, otherId),
    );
    if (seen) onSeen(seen);
  });
  useEffect(glance, [glance, entries, isBeingRead]);

  const { isFollowing, handlers, goToEnd, stopAt, isPassing } =
    useScrollFollower(list, openingIndex === undefined, glance);
  useImperativeHandle(ref, () => ({ goToEnd }), [goToEnd]);

  // What was missed may load after the thread has opened, or come while the app was away.
  const markerShown = useRef(firstMissed?.id);
  const showMarker = useEffectEvent(() => {
    const index = indexOfMarker();
    if (index !== undefined && markerShown.current !== firstMissed?.id)
      stopAt(index);
    markerShown.current = firstMissed?.id;
  });
  useEffect(() => showMarker(), [firstMissed?.id]);

  const rows = useMemo(() => placeEntries(entries), [entries]);
  const opening = useQuickOpening(true);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const hasEarlier = earlier !== null;
  const missedCount = missed.length;
  // A new function would have the list go over every row again.
  const renderItem = useCallback(
    ({ item: { entry, previous, next } }: { item: Placed }) => (
      <CrashBoundary row resetOn={entry}>
        <TimelineRow
          entry={entry}
          isMine={!isFrom(entry, otherId)}
          otherName={otherName}
          startsDay={previous ? isOnLaterDay(entry, previous) : !hasEarlier}
          missedCount={entry === firstMissed ? missedCount : 0}
          endsRun={!next || !isSameRun(entry, next, otherId)}
          actions={actions}
        />
      </CrashBoundary>
    ),
    [otherId, otherName, hasEarlier, firstMissed, missedCount, actions],
  );
  const keyExtractor = useCallback(
    ({ entry }: Placed) => keyOf(entry, otherId),
    [otherId],
  );

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={rows}
        CellRendererComponent={Cell}
        keyExtractor={keyExtractor}
        renderItem={renderItem}
        initialScrollIndex={openingIndex}
        maintainVisibleContentPosition={fromBottom}
        ListHeaderComponent={earlier}
        onStartReached={onNearStart}
        onStartReachedThreshold={1.5}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...opening}
        {...handlers}
        // Each report costs a browser a measuring, and it gives none unless asked from the start.
        onContentSizeChange={
          isFollowing || !isLaidOut ? handlers.onContentSizeChange : undefined
        }
        // Opened at its end, the list lays out the last row alone. A second pass fills the same frame.
        extraData={isLaidOut}
        onCommitLayoutEffect={() => {
          setIsLaidOut(true);
          handlers.onCommitLayoutEffect();
        }}
      />
      {!isFollowing && (
        <LatestButton unreadCount={unreadCount} onPress={goToEnd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
