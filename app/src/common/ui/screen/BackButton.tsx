import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Observable } from '~/services/core';
import { IconButton } from '../buttons/IconButton';

/** Above zero while the screen in front has one. A count, as the next screen may come before the last has gone. */
export const backButtonsShown = new Observable(0);

function countWhileShown(): () => void {
  backButtonsShown.set(backButtonsShown.get() + 1);
  return () => backButtonsShown.set(backButtonsShown.get() - 1);
}

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  useFocusEffect(countWhileShown);
  return <IconButton icon="arrow-back" label={t('back')} onPress={onPress} />;
}
