import { memo, type ReactElement } from 'react';
import { Text } from '~/common/ui';
import { useDates, useRowTranslation } from '~/i18n';
import { defineStyles, size, space } from '~/styles';
import type { RowActions } from '../hooks/useRowActions';
import { isUnsent, timeOf, type Entry } from '../utils/entries';
import { Bubble } from './Bubble';
import { MessageLine } from './MessageLine';
import { UnsentNotice } from './UnsentNotice';

interface Props {
  entry: Entry;
  isMine: boolean;
  otherName: string;
  startsDay: boolean;
  /** Above zero, the unread marker stands over this row. */
  missedCount: number;
  endsRun: boolean;
  actions: RowActions;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  isMine,
  otherName,
  startsDay,
  missedCount,
  endsRun,
  actions,
}: Props): ReactElement {
  const t = useRowTranslation('messages');
  const styles = useStyles();
  const dates = useDates();
  const sender = isMine ? t('you') : otherName;
  const time = dates.time(timeOf(entry));
  const hasOptions = isUnsent(entry) || !entry.removed;
  const showOptions = hasOptions ? () => actions.showOptions(entry) : undefined;

  return (
    <>
      {startsDay && (
        <Text
          variant="captionStrong"
          color="muted"
          heading={2}
          centered
          style={styles.day}>
          {dates.day(timeOf(entry))}
        </Text>
      )}
      {missedCount > 0 && (
        <Text
          variant="smallStrong"
          color="accent"
          heading={2}
          centered
          style={styles.marker}>
          {t('thread.unreadMarker', { count: missedCount })}
        </Text>
      )}
      <MessageLine
        sender={sender}
        isMine={isMine}
        endsRun={endsRun}
        optionsLabel={t('message.options', { sender, time })}
        onOptions={showOptions}
        notice={isUnsent(entry) && <UnsentNotice item={entry} />}>
        <Bubble
          entry={entry}
          isMine={isMine}
          sender={sender}
          time={time}
          endsRun={endsRun}
          onLongPress={showOptions}
          onOpenCited={actions.openCited}
        />
      </MessageLine>
    </>
  );
});

const useStyles = defineStyles(colors => ({
  day: {
    paddingHorizontal: size.gutter,
    paddingTop: space.m,
    paddingBottom: space.m,
  },
  marker: {
    marginBottom: space.m,
    paddingHorizontal: size.gutter,
    paddingVertical: 6,
    backgroundColor: colors.accentWash,
  },
}));
