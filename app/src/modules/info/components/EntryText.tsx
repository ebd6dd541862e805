import { shorten } from '@doorstep/contract';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkedText } from '~/common/ui';

const openingLength = 300;

/** A long text shows its opening until asked, so the sections below stay in reach. */
export function EntryText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('info');
  const [whole, setWhole] = useRecyclingState(false, [text]);
  const opening = shorten(text, openingLength);
  return (
    <>
      <LinkedText selectable>{whole ? text : opening}</LinkedText>
      {opening !== text && (
        <Button
          compact
          variant="outlined"
          tone="neutral"
          label={t(whole ? 'less' : 'more')}
          onPress={() => setWhole(!whole)}
        />
      )}
    </>
  );
}
