import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  OutboxNotice,
  ToggleRow,
  useFailureToast,
  type IconName,
} from '~/common/ui';
import { useActiveCommunity, useOutboxItems, useServices } from '~/services';
import { size, space } from '~/styles';
import { changeToggles, type Toggles } from '../service/toggles';

interface Props {
  name: keyof Toggles;
  label: string;
  hint?: string;
  icon: IconName;
}

/** Flips at once, offline too, and says so while the server has yet to hear of it. */
export function MembershipToggle({ name, ...row }: Props): ReactElement {
  const { outbox } = useServices();
  const showFailure = useFailureToast();
  const { membership } = useActiveCommunity();
  const { communityId } = membership;
  const unsent = useOutboxItems(changeToggles).filter(
    ({ payload }) =>
      payload.communityId === communityId && name in payload.change,
  );
  const latest = unsent.filter(item => item.state !== 'refused').pop();
  const stuck = unsent
    .filter(item => item.state === 'waiting' || item.state === 'refused')
    .pop();

  function change(value: boolean): void {
    outbox
      .add(changeToggles, { communityId, change: { [name]: value } })
      .catch(showFailure);
  }

  return (
    <>
      <ToggleRow
        {...row}
        value={latest?.payload.change[name] ?? membership[name]}
        onChange={change}
      />
      {stuck && (
        <View style={styles.notice}>
          <OutboxNotice item={stuck} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: size.gutter, paddingBottom: space.m },
});
