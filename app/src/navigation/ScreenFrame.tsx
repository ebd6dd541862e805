import { useRoute } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenName } from '~/common/routes';
import { CrashBoundary, EmptyState, Screen } from '~/common/ui';
import { useSession } from '~/services';
import { LinkParams } from './LinkParams';
import { places } from './places';

/** What surrounds every stack screen: link params, the referents' door and a crash boundary. */
export function ScreenFrame({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation(['common', 'contract']);
  const { name, params } = useRoute();
  const { active } = useSession();
  const { path, audience } = places[name as ScreenName];
  const framed = (content: ReactElement): ReactElement => (
    <Screen title={t('appName')}>{content}</Screen>
  );

  // A screen starts afresh for another record or community, so no typed text crosses over.
  const subject = Object.entries(params ?? {}).filter(([param]) =>
    path.includes(`:${param}`),
  );
  const community =
    audience === 'members' || audience === 'referents'
      ? active?.community.id
      : null;
  const key = name === 'Tabs' ? name : JSON.stringify([subject, community]);

  return (
    <CrashBoundary frame={framed}>
      <LinkParams>
        {audience === 'referents' && active?.membership.role !== 'referent' ? (
          framed(
            <EmptyState
              icon="lock-outline"
              title={t('contract:errors.referents_only')}
            />,
          )
        ) : (
          <Fragment key={key}>{children}</Fragment>
        )}
      </LinkParams>
    </CrashBoundary>
  );
}
