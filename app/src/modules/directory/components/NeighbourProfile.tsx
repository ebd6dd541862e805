import type { DirectoryEntry } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Divider,
  Inline,
  ListRow,
  Stack,
  Text,
} from '~/common/ui';
import { useMe } from '~/services';
import { defineStyles, radius, size, space } from '~/styles';
import { useIsBlocked } from '../hooks/useBlockedPeople';
import { useBlocking } from '../hooks/useBlocking';

interface Props {
  communityId: string;
  entry: DirectoryEntry;
}

export function NeighbourProfile({ communityId, entry }: Props): ReactElement {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { userId, displayName, photoUrl, unitLabel, role, skills } = entry;
  const isMe = useMe().id === userId;
  const blocked = useIsBlocked(userId);
  const { block, unblock } = useBlocking();
  const person = { id: userId, displayName, photoUrl, deleted: false };

  return (
    <>
      {blocked && (
        <Banner tone="neutral" icon="block" message={t('block.notice')} />
      )}
      <View style={styles.identity}>
        <Avatar name={displayName} photoUrl={photoUrl} size={112} />
        <Text variant="title" heading={2} centered style={styles.words}>
          {displayName}
        </Text>
        {unitLabel ? (
          <Text color="muted" centered style={styles.words}>
            {unitLabel}
          </Text>
        ) : null}
        <Badge
          label={t(`role.${role}`)}
          tone={role === 'referent' ? 'accent' : 'neutral'}
        />
      </View>
      <Stack padded>
        {isMe ? (
          <Button
            variant="outlined"
            icon="edit"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('Profile')}
          />
        ) : (
          <Button
            icon="chat-bubble"
            label={t('profile.message')}
            onPress={() =>
              navigation.navigate(
                'Thread',
                { communityId, userId },
                { pop: true },
              )
            }
          />
        )}
      </Stack>
      {skills.length > 0 && (
        <>
          <Divider band />
          <Stack padded>
            <Text variant="subheading" heading={3}>
              {t('profile.skills')}
            </Text>
            <Inline>
              {skills.map(skill => (
                <SkillTag key={skill} skill={skill} />
              ))}
            </Inline>
          </Stack>
        </>
      )}
      <Divider band />
      {isMe ? (
        <ListRow
          icon="handyman"
          title={t('profile.editSkills')}
          chevron
          onPress={() => navigation.navigate('Skills')}
        />
      ) : (
        <ListRow
          icon="block"
          danger={!blocked}
          title={t(blocked ? 'block.undo' : 'block.action')}
          onPress={() => void (blocked ? unblock : block)(person)}
        />
      )}
    </>
  );
}

function SkillTag({ skill }: { skill: string }): ReactElement {
  const tagStyles = useTagStyles();
  return (
    <View style={tagStyles.tag}>
      <Text variant="smallStrong">{skill}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: size.gutter,
    paddingTop: space.xl,
  },
  words: { maxWidth: '100%' },
});

const useTagStyles = defineStyles(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
}));
