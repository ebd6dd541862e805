import type { InfoSection } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '~/common/ui';
import { size, space } from '~/styles';
import { sectionLayouts } from '../utils/sections';

export function SectionHeading({
  section,
}: {
  section: InfoSection;
}): ReactElement {
  const { t } = useTranslation('info');
  return (
    <View style={styles.heading}>
      <Icon name={sectionLayouts[section].icon} color="accent" />
      <Text variant="heading" heading={2} style={styles.title}>
        {t(`sections.${section}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: size.gutter,
    paddingTop: space.l,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
});
