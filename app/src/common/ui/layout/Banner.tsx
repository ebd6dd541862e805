import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space, useColors, useIsCramped } from '~/styles';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { Icon, type IconName } from '../icons/Icon';
import { tones, type Tone } from '../labels/tones';
import { spokenAtOnce, useAnnouncement } from '../states/useAnnouncement';
import { Text } from '../typography/Text';

interface Props {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Screen readers speak it when it appears. */
  announced?: boolean;
  /** Makes the whole banner one target, so it then takes no controls as children. */
  onPress?: () => void;
  onDismiss?: () => void;
  /** Buttons or further lines under the message. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'accent',
  icon,
  announced,
  onPress,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ink, wash } = tones[tone];
  const backgroundColor = useColors()[wash];
  const cramped = useIsCramped();
  useAnnouncement(announced ? message : null);
  const content = (
    <>
      {!cramped && (
        <Icon
          name={icon ?? (tone === 'danger' ? 'error-outline' : 'info-outline')}
          size={20}
          color={ink}
        />
      )}
      <View style={styles.body}>
        <View {...(announced && spokenAtOnce)}>
          {title ? (
            <Text variant="smallStrong" color={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </View>
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      {onPress ? (
        <Tappable onPress={onPress} feedback="dim" style={styles.content}>
          {content}
          <Icon name="chevron-right" size={20} color={ink} />
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('dismiss')}
          color="muted"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: size.gutter,
    paddingVertical: space.m,
  },
  body: { flex: 1, gap: space.s },
});
