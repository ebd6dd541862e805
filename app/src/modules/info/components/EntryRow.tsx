import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Inline, OutboxNotice, Text, useToast } from '~/common/ui';
import { useDates } from '~/i18n';
import { openExternal } from '~/services';
import { size, space } from '~/styles';
import type { ShownEntry } from '../hooks/useShownEntries';
import { dialLink } from '../utils/dialLink';
import { AccessCode } from './AccessCode';
import { EntryControl } from './EntryControl';
import { EntryMenu } from './EntryMenu';
import { EntryText } from './EntryText';
import { UploadProgress } from './UploadProgress';

interface Props {
  entry: ShownEntry;
  editable: boolean;
  revealed: boolean;
  onReveal: (id: string | null) => void;
}

export function EntryRow({
  entry,
  editable,
  revealed,
  onReveal,
}: Props): ReactElement {
  const { t } = useTranslation('info');
  const navigation = useNavigation();
  const dates = useDates();
  const toast = useToast();
  const { id, fileName, stored, unsent } = entry;
  const { section, title, body, phone, weekday } = entry.values;
  const progress =
    unsent?.item.state === 'sending' ? unsent.item.progress : null;

  async function call(number: string): Promise<void> {
    if (!(await openExternal(dialLink(number)))) toast(t('cannotCall'));
  }

  return (
    <View style={styles.row}>
      <Inline style={editable && styles.besideMenu}>
        <Text variant="bodyStrong" heading={3} style={styles.title}>
          {title}
        </Text>
        {weekday ? (
          <Badge tone="accent" label={dates.weekday(weekday)} />
        ) : null}
        {unsent?.change === 'delete' && (
          <Badge tone="danger" label={t('deleting')} />
        )}
      </Inline>
      {editable && stored && !unsent && (
        <View style={styles.menu}>
          <EntryMenu entry={stored} />
        </View>
      )}
      {body && section === 'codes' ? (
        <AccessCode
          title={title}
          code={body}
          revealed={revealed}
          onToggle={() => onReveal(revealed ? null : id)}
        />
      ) : null}
      {body && section !== 'codes' ? <EntryText text={body} /> : null}
      {phone ? (
        <EntryControl
          icon="call"
          text={phone}
          aria-label={t('call', { title, phone })}
          onPress={() => void call(phone)}
        />
      ) : null}
      {fileName ? (
        <EntryControl
          icon="description"
          text={fileName}
          aria-label={t('open', { name: fileName })}
          disabled={Boolean(unsent?.item.attachment)}
          onPress={() => navigation.navigate('Document', { entryId: id })}
        />
      ) : null}
      {progress !== null && <UploadProgress fraction={progress} />}
      {unsent && progress === null && (
        <OutboxNotice
          item={unsent.item}
          onEdit={
            unsent.change === 'delete'
              ? undefined
              : () => navigation.navigate('InfoForm', { entryId: id })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: size.gutter,
    paddingTop: space.m,
    paddingBottom: space.l,
    gap: space.s,
  },
  besideMenu: { marginRight: size.target - space.s, marginBottom: 2 },
  title: { flexShrink: 1 },
  menu: { position: 'absolute', top: 1, right: space.xs },
});
