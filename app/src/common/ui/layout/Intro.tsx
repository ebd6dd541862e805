import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '~/styles';
import { Text } from '../typography/Text';
import { Stack } from './Stack';

/** The few words at the head of a form. */
export function Intro({
  title,
  message,
}: {
  title?: string;
  message: string;
}): ReactElement {
  return (
    <Stack padded gap="s" style={styles.intro}>
      {title ? (
        <Text variant="heading" heading={2}>
          {title}
        </Text>
      ) : null}
      <Text color="muted">{message}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: space.xl } });
