import times from 'lodash/times';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useNativeModules } from '../contexts/NativeModulesContext';
import { useServerPage } from '../hooks/useServerPage';
import { useThemeColors } from '../styles/theme';
import { openLink } from '../utils/externalApps';
import QueryState from './QueryState';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

const EXTERNAL_LINK_PATTERN = /^(https?|mailto|tel):/;

// iOS also requests permission for the inline HTML itself, whose URL is about:blank.
function handleNavigationRequest({ url }) {
  if (EXTERNAL_LINK_PATTERN.test(url)) openLink(url);
  return url === 'about:blank';
}

function PageSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 py-5">
      <SkeletonBlock className="h-6 w-2/5" />
      {times(3, (index) => (
        <Fragment key={index}>
          <SkeletonBlock className="h-7 w-3/5" />
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="mb-4 h-3.5 w-4/5" />
        </Fragment>
      ))}
    </Skeleton>
  );
}

/** Shows the server's HTML page at `path`. It runs no script, and its links open in other apps. */
export default function ServerPage({ path, label }) {
  const { t } = useTranslation();
  const { WebView } = useNativeModules();
  const colors = useThemeColors();
  const pageQuery = useServerPage(path);

  return (
    <QueryState
      query={pageQuery}
      errorTitle={t('common.pageLoadFailed')}
      skeleton={<PageSkeleton />}
    >
      {(html) => (
        <WebView
          aria-label={label}
          source={{ html }}
          javaScriptEnabled={false}
          allowsLinkPreview={false}
          // The library opens a URL outside this list itself, whatever its scheme.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={handleNavigationRequest}
          style={{ backgroundColor: colors.background }}
        />
      )}
    </QueryState>
  );
}
