import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Count, Icon, Text, useSheets } from '~/common/ui';
import { useActiveCommunity, useMemberships, useServices } from '~/services';
import { space } from '~/styles';

interface Picker {
  subtitle: ReactElement;
  titleAction: { label: string; onPress: () => void };
}

/** The parts of a title bar that name the active community and switch to another. */
export function useCommunityPicker(unread: Record<string, number>): Picker {
  const { t, i18n } = useTranslation('communities');
  const { session } = useServices();
  const { showMenu } = useSheets();
  const navigation = useNavigation();
  const memberships = useMemberships();
  const active = useActiveCommunity().community;
  const unreadElsewhere = memberships.reduce(
    (sum, { community }) =>
      sum + (community.id === active.id ? 0 : (unread[community.id] ?? 0)),
    0,
  );

  function open(): void {
    const { compare } = new Intl.Collator(i18n.language, { numeric: true });
    const choices = memberships
      .map(({ community }) => community)
      .sort((a, b) => compare(a.name, b.name))
      .map(({ id, name, type, city }) => {
        const count = unread[id] ?? 0;
        return {
          label: name,
          'aria-label': [
            name,
            id === active.id && t('picker.current'),
            count > 0 && t('picker.unread', { count }),
          ]
            .filter(Boolean)
            .join(', '),
          subtitle: `${t(`types.${type}`)} · ${city}`,
          leading: <Avatar icon="apartment" />,
          trailing: (
            <>
              <Count value={count} />
              {id === active.id && <Icon name="check" color="accent" />}
            </>
          ),
          onPress: () => session.selectCommunity(id),
        };
      });
    showMenu({
      title: t('picker.title'),
      actions: [
        ...choices,
        {
          label: t('picker.joinAnother'),
          leading: <Avatar icon="add" />,
          onPress: () => navigation.navigate('Join'),
        },
      ],
    });
  }

  const label = t('picker.open', { name: active.name });
  return {
    subtitle: (
      <View aria-hidden style={styles.line}>
        <Text
          variant="smallStrong"
          color="accent"
          capped
          numberOfLines={1}
          style={styles.name}>
          {active.name}
        </Text>
        <Icon name="expand-more" size={18} color="accent" />
        <Count value={unreadElsewhere} />
      </View>
    ),
    titleAction: {
      label:
        unreadElsewhere > 0
          ? `${label}, ${t('picker.unreadElsewhere', { count: unreadElsewhere })}`
          : label,
      onPress: open,
    },
  };
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
