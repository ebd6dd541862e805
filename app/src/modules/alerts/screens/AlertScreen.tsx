import type { Alert } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '~/common/routes';
import {
  Banner,
  Button,
  Divider,
  LinkedText,
  Photo,
  QueryView,
  ScrollScreen,
  Stack,
} from '~/common/ui';
import { useQuietAbout } from '~/modules/notifications';
import { useMe, useMemberships } from '~/services';
import { AlertSummary } from '../components/AlertSummary';
import { ReferentNote } from '../components/ReferentNote';
import { ResponseForm } from '../components/ResponseForm';
import { UnsentParts } from '../components/UnsentParts';
import { useAlert } from '../hooks/useAlert';

function MessageAuthor({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const name = alert.author.displayName;
  return (
    <Button
      compact
      variant="outlined"
      icon="chat-bubble-outline"
      label={t('detail.message', { name })}
      onPress={() =>
        navigation.navigate('Thread', {
          communityId: alert.communityId,
          userId: alert.authorId,
          name,
          aboutType: 'alert',
          aboutId: alert.id,
          aboutText: t(`category.${alert.category}`),
        })
      }
    />
  );
}

export function AlertScreen({ route }: ScreenProps<'Alert'>): ReactElement {
  const { t } = useTranslation('alerts');
  const me = useMe();
  useQuietAbout(route.params.alertId);
  const query = useAlert(route.params.alertId);
  const residence = useMemberships().find(
    ({ community }) => community.id === query.data?.communityId,
  );
  return (
    <ScrollScreen
      title={t('detail.title')}
      subtitle={residence?.community.name}>
      <QueryView query={query}>
        {alert => (
          <>
            <Stack padded>
              <AlertSummary alert={alert} />
              {alert.description ? (
                <LinkedText>{alert.description}</LinkedText>
              ) : null}
              {alert.photoUrl ? (
                <Photo
                  url={alert.photoUrl}
                  label={t('detail.photo')}
                  style={styles.photo}
                />
              ) : null}
              {alert.note ? <ReferentNote note={alert.note} /> : null}
              {alert.authorId !== me.id && !alert.author.deleted && (
                <MessageAuthor alert={alert} />
              )}
            </Stack>
            {residence?.community.referentCount === 0 &&
              alert.status !== 'resolved' && (
                <Banner
                  tone="neutral"
                  title={t('noReferent.title')}
                  message={t('noReferent.message')}
                />
              )}
            <UnsentParts alertId={alert.id} />
            {residence?.membership.role === 'referent' && (
              <>
                <Divider band />
                <ResponseForm key={alert.id} alert={alert} />
              </>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

// Low enough to leave a referent's buttons in view. A tap enlarges it.
const styles = StyleSheet.create({ photo: { width: 200 } });
