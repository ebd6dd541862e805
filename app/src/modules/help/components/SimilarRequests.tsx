import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListRow, Text } from '~/common/ui';
import { useDates } from '~/i18n';
import { defineStyles, size, space } from '~/styles';
import { useSimilarRequests } from '../hooks/useSimilarRequests';

interface Props {
  communityId: string;
  title: string;
}

export function SimilarRequests({
  communityId,
  title,
}: Props): ReactElement | null {
  const { t } = useTranslation('help');
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const requests = useSimilarRequests(communityId, title);
  if (requests.length === 0) return null;
  return (
    <View role="group" aria-label={t('ask.similar')} style={styles.panel}>
      <Text
        variant="smallStrong"
        color="accent"
        aria-live="polite"
        style={styles.heading}>
        {t('ask.similar')}
      </Text>
      {requests.map(request => (
        <ListRow
          key={request.id}
          leading={
            request.status === 'resolved' ? (
              <Icon name="check-circle" color="success" />
            ) : (
              <Icon name="chat-bubble-outline" />
            )
          }
          title={request.title}
          subtitle={[
            t(request.status === 'open' ? 'status.open' : 'status.resolved'),
            t('replyCount', { count: request.replyCount }),
            dates.recent(request.createdAt),
          ].join(' · ')}
          chevron
          onPress={() =>
            navigation.navigate('HelpRequest', { requestId: request.id })
          }
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  panel: { backgroundColor: colors.accentWash, paddingBottom: space.xs },
  heading: { paddingHorizontal: size.gutter, paddingTop: space.m },
}));
