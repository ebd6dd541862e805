import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';

type Handlers = Required<
  Pick<
    FlashListProps<unknown>,
    'onScroll' | 'onCommitLayoutEffect' | 'onContentSizeChange'
  >
>;

interface ScrollFollower {
  /** True while the end is kept in view. Otherwise nothing that arrives moves the list. */
  isFollowing: boolean;
  handlers: Handlers;
  goToEnd(): void;
  /** Puts a row at the top, unless the reader has scrolled away from the end. */
  stopAt(index: number): void;
  /** True on the way to such a row: what shows meanwhile is not being read. */
  isPassing(): boolean;
}

const endSlack = 32;

/** Keeps a list at its end as it grows or its window shrinks, until the reader scrolls up. */
export function useScrollFollower<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  startsAtEnd: boolean,
  onMove: () => void,
): ScrollFollower {
  const [isFollowing, setIsFollowing] = useState(startsAtEnd);
  const place = useRef({ following: startsAtEnd, offset: 0, hidden: 0 });
  const passing = useRef(false);

  const actions = useMemo(() => {
    function follow(following: boolean): void {
      place.current.following = following;
      setIsFollowing(following);
    }

    function keepEndInView(): void {
      if (place.current.following)
        list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }

    const handlers: Handlers = {
      onScroll({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }) {
        const remaining =
          contentSize.height - layoutMeasurement.height - contentOffset.y;
        // Growth also leaves room below, so only a move upwards lets go of the end.
        if (remaining <= endSlack) follow(true);
        else if (contentOffset.y < place.current.offset) follow(false);
        place.current.offset = contentOffset.y;
        onMove();
      },
      onCommitLayoutEffect() {
        if (!list.current) return;
        const hidden =
          list.current.getChildContainerDimensions().height -
          list.current.getWindowSize().height;
        if (hidden <= 0) follow(true);
        if (hidden !== place.current.hidden) keepEndInView();
        place.current.hidden = hidden;
        onMove();
      },
      onContentSizeChange: keepEndInView,
    };

    return {
      handlers,
      goToEnd(): void {
        follow(true);
        keepEndInView();
      },
      stopAt(index: number): void {
        if (!place.current.following) return;
        follow(false);
        passing.current = true;
        void Promise.resolve(
          list.current?.scrollToIndex({ index, animated: false }),
        ).then(() => {
          passing.current = false;
          onMove();
        });
      },
      isPassing: (): boolean => passing.current,
    };
  }, [list, onMove]);

  return { isFollowing, ...actions };
}
