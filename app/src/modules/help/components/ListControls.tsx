import { helpTypes } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Chips,
  Divider,
  Icon,
  IconButton,
  SearchField,
  useSheets,
} from '~/common/ui';
import { space, useIsCramped } from '~/styles';
import { helpViews, type HelpFilter } from '../types';

interface Props {
  search: string;
  onSearch: (text: string) => void;
  filter: HelpFilter;
  onFilter: (filter: HelpFilter) => void;
}

export function ListControls({
  search,
  onSearch,
  filter,
  onFilter,
}: Props): ReactElement {
  const { t } = useTranslation('help');
  const { showMenu } = useSheets();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const views = helpViews.map(value => ({
    value,
    // A search also finds resolved requests.
    label: t(
      value === 'open' && search.trim() ? 'views.all' : `views.${value}`,
    ),
  }));

  function chooseType(): void {
    showMenu({
      title: t('typeFilter.title'),
      actions: [null, ...helpTypes].map(type => ({
        label: t(`typeFilter.${type ?? 'any'}`),
        trailing: type === filter.type && <Icon name="check" color="accent" />,
        onPress: () => onFilter({ ...filter, type }),
      })),
    });
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={search}
            onChangeText={onSearch}
          />
        </View>
        <IconButton
          icon="tune"
          label={t('typeFilter.title')}
          color={filter.type ? 'accent' : 'muted'}
          onPress={chooseType}
        />
        <Button
          compact
          style={cramped ? undefined : styles.services}
          variant="plain"
          icon="storefront"
          label={t('services.open')}
          onPress={() => navigation.navigate('Services')}
        />
      </View>
      <Chips
        label={t('views.label')}
        options={views}
        value={filter.view}
        onChange={view => onFilter({ ...filter, view })}
      />
      {filter.type && (
        <Banner
          icon="tune"
          message={t(`typeFilter.${filter.type}`)}
          onDismiss={() => onFilter({ ...filter, type: null })}
        />
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: 160, marginRight: -space.m },
  services: { alignSelf: 'center', paddingLeft: space.s },
});
