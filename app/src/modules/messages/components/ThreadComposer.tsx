import { limits } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Composer, IconButton } from '~/common/ui';
import type { LocalFile } from '~/services';
import { useMessaging } from '../hooks/useMessaging';
import { useThreadDraft, useThreadPhoto } from '../hooks/useThreadDraft';
import type { Peer } from '../service';
import type { Citation } from '../utils/entries';
import { Quote } from './Quote';

interface Props {
  peer: Peer;
  recipientName: string;
  /** What the next message is about. */
  citation: Citation | null;
  /** Null where the quote must stay: a first message to a hidden member needs it. */
  onRemoveCitation: (() => void) | null;
  onQueued: () => void;
}

export function ThreadComposer({
  peer,
  recipientName,
  citation,
  onRemoveCitation,
  onQueued,
}: Props): ReactElement {
  const { t } = useTranslation('messages');
  const messaging = useMessaging();
  const [draft, setDraft] = useThreadDraft(peer);
  const [photo, setPhoto] = useThreadPhoto(peer);

  async function send(text: string, photo: LocalFile | null): Promise<void> {
    const about = citation && { type: citation.type, id: citation.id };
    await messaging.send(
      {
        ...peer,
        recipientName,
        text: text || null,
        about,
        aboutText: citation?.excerpt,
      },
      photo,
    );
    onQueued();
  }

  return (
    <Composer
      label={t('thread.composer')}
      value={draft}
      onChangeText={setDraft}
      maxCharacters={limits.message}
      photo={photo}
      onChangePhoto={setPhoto}
      onSend={send}>
      {citation && (
        <View style={styles.quoting}>
          <Quote citation={citation} style={styles.quote} />
          {onRemoveCitation && (
            <IconButton
              icon="close"
              label={t('quote.remove')}
              color="muted"
              onPress={onRemoveCitation}
            />
          )}
        </View>
      )}
    </Composer>
  );
}

const styles = StyleSheet.create({
  quoting: { flexDirection: 'row', alignItems: 'center' },
  quote: { flex: 1 },
});
