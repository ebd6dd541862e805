import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo, Stack, Text } from '~/common/ui';
import { space, useIsCramped } from '~/styles';

interface Props {
  title: string;
  body: string | null;
  photoUrl?: string | null;
  localUri?: string;
}

/** The words of a card, with a small photo beside them so that the list stays quick to scan. */
export function RequestPreview({
  title,
  body,
  photoUrl,
  localUri,
}: Props): ReactElement {
  const cramped = useIsCramped();
  const words = (
    <>
      <Text variant="subheading">{title}</Text>
      {body ? <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text> : null}
    </>
  );
  if (!photoUrl && !localUri) return <View style={styles.alone}>{words}</View>;
  return (
    <View style={[styles.frame, !cramped && styles.beside]}>
      <Stack gap="xs" style={!cramped && styles.words}>
        {words}
      </Stack>
      <Photo inert url={photoUrl} localUri={localUri} style={styles.photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  alone: { gap: space.xs, marginBottom: space.xs },
  frame: { gap: space.m, marginBottom: space.xs },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  photo: { width: 72, aspectRatio: 1 },
});
