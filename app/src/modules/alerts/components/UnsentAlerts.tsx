import type { ReactElement } from 'react';
import { useOutboxItems } from '~/services';
import { raiseAlert } from '../service/alertsSync';
import { UnsentAlertNotice } from './UnsentAlertNotice';

/** Those of every community: switching must not hide that nobody was told. */
export function UnsentAlerts(): ReactElement {
  return (
    <>
      {useOutboxItems(raiseAlert).map(item => (
        <UnsentAlertNotice key={item.clientId} item={item} />
      ))}
    </>
  );
}
