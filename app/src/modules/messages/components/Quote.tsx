import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable, Text } from '~/common/ui';
import { defineStyles, radius, space } from '~/styles';
import type { Citation } from '../utils/entries';

interface Props {
  citation: Citation;
  onOpen?: ((citation: Citation) => void) | null;
  style?: StyleProp<ViewStyle>;
}

/** The post that a message is about. */
export function Quote({ citation, onOpen, style }: Props): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const content = (
    <>
      <Text variant="captionStrong" color="accent" capped>
        {t(`quote.${citation.type}`)}
      </Text>
      {citation.excerpt ? (
        <Text variant="small" numberOfLines={2} capped>
          {citation.excerpt}
        </Text>
      ) : null}
    </>
  );
  // A reply has no screen of its own.
  return onOpen && citation.type !== 'reply' ? (
    <Tappable
      feedback="dim"
      onPress={() => onOpen(citation)}
      style={[styles.quote, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.quote, style]}>{content}</View>
  );
}

const useStyles = defineStyles(colors => ({
  quote: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.s,
    borderRadius: radius.bubble - 3,
    backgroundColor: colors.accentWash,
  },
}));
