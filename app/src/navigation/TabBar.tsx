import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '~/common/routes';
import { Count, Icon, Tappable, Text, type IconName } from '~/common/ui';
import { useHelpBadge } from '~/modules/help';
import { useUnreadHere } from '~/modules/messages';
import { defineStyles, size, type ColorName } from '~/styles';

const icons: Record<keyof TabParams, IconName> = {
  Feed: 'home',
  Help: 'volunteer-activism',
  Info: 'apartment',
  Messages: 'chat-bubble',
};

const inkOf = (selected: boolean): ColorName => (selected ? 'accent' : 'muted');

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = {
    Feed: 0,
    Help: useHelpBadge(),
    Info: 0,
    Messages: useUnreadHere(),
  };
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = inkOf(selected);
        const tab = t(`tabs.${name}`);
        const count = counts[name];
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? t('tabs.withCount', { tab, count }) : tab}
            style={styles.tab}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (!selected) navigation.navigate(name);
            }}>
            {selected && <View style={styles.strip} />}
            <View>
              <Icon name={icons[name]} color={color} />
              <View style={styles.count}>
                <Count value={count} overIcon />
              </View>
            </View>
            <Text
              variant="captionStrong"
              color={color}
              capped
              numberOfLines={1}>
              {tab}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: {
    flex: 1,
    minHeight: size.bar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  strip: {
    position: 'absolute',
    top: 0,
    width: 48,
    height: 4,
    backgroundColor: colors.accent,
  },
  count: {
    position: 'absolute',
    top: -5,
    left: 17,
    width: 48,
    alignItems: 'flex-start',
  },
}));
