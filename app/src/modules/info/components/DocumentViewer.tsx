import {
  limits,
  viewerPath,
  type ViewerEvent,
  type ViewerFailure,
} from '@doorstep/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Loading } from '~/common/ui';
import { openExternal, useIsOffline, useServices } from '~/services';
import { defineStyles, useColors } from '~/styles';
import { ViewerFrame } from './ViewerFrame';

type Stage = 'opening' | 'loading' | 'shown' | ViewerFailure;

export function DocumentViewer({
  fileUrl,
  title,
}: {
  fileUrl: string;
  title: string;
}): ReactElement {
  const { t, i18n } = useTranslation(['info', 'common']);
  const { api, session } = useServices();
  const styles = useStyles();
  const { page, band, text, border } = useColors();
  const [stage, setStage] = useState<Stage>('opening');
  const offline = useIsOffline();

  // A page that fails to load says nothing, so silence counts as no connection.
  useEffect(() => {
    if (stage !== 'opening') return;
    const timer = setTimeout(
      () => setStage('offline'),
      offline ? 0 : limits.callTimeoutMs,
    );
    return () => clearTimeout(timer);
  }, [stage, offline]);

  function handle(event: ViewerEvent): void {
    if (event.type === 'link') void openExternal(event.url);
    else if (event.type === 'failed') setStage(event.reason);
    else setStage(event.type === 'ready' ? 'loading' : 'shown');
  }

  if (stage !== 'opening' && stage !== 'loading' && stage !== 'shown') {
    return (
      <EmptyState
        icon={stage === 'offline' ? 'cloud-off' : 'error-outline'}
        title={t('viewer.failed')}
        message={t(`viewer.${stage}`)}
        action={
          stage === 'offline' || stage === 'interrupted'
            ? { label: t('common:retry'), onPress: () => setStage('opening') }
            : undefined
        }
        announced
      />
    );
  }
  return (
    <View style={styles.area}>
      <ViewerFrame
        url={api.urlOf(viewerPath)}
        onEvent={handle}
        request={{
          fileUrl,
          title,
          token: session.token ?? '',
          language: i18n.language,
          labels: {
            zoomIn: t('viewer.zoomIn'),
            zoomOut: t('viewer.zoomOut'),
            page: t('viewer.page'),
          },
          colors: { page, ground: band, text, border },
        }}
      />
      {stage !== 'shown' && (
        <View style={styles.cover}>
          <Loading />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  area: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
