import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { ErrorState, IconButton, Screen, showToast } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { useDevice } from '../../services/device/DeviceContext';
import { colors } from '../../styles/theme';

export function ArticleScreen(): ReactElement {
  const { url, title } = useRoute<StaffScreenProps<'Article'>['route']>().params;
  const { t } = useTranslation(['feeds', 'common']);
  const { WebView } = useDevice();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  // Android's web view cannot display the PDF files that government feeds often link to.
  function openInBrowser(): void {
    Linking.openURL(url).catch(() => showToast({ message: t('article.browserUnavailable'), tone: 'danger' }));
  }

  return (
    <Screen
      title={title}
      actions={
        <IconButton icon="external-link-alt" label={t('article.openInBrowser')} onPress={openInBrowser} />
      }
    >
      {status === 'failed' ? (
        <ErrorState
          title={t('article.failed')}
          message={t('article.failedHint')}
          onRetry={() => setStatus('loading')}
        />
      ) : (
        <WebView
          url={url}
          title={title}
          // An HTTP error is followed by a load event for the error page.
          onLoad={() => setStatus((current) => (current === 'failed' ? current : 'loaded'))}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common:loading')} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
