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
    <Skeleton className="gap-4 px-4 py-6">
      <SkeletonBlock className="h-6 w-2/5" />
      <SkeletonBlock className="h-9 w-4/5" />
      <SkeletonBlock className="h-96" />
    </Skeleton>
  );
}

/** Shows the server's HTML page at `path`. It runs no script, and its links open in other apps. */
export default function ServerPage({ path, label }) {
  const { WebView } = useNativeModules();
  const colors = useThemeColors();
  const pageQuery = useServerPage(path);

  return (
    <QueryState query={pageQuery} skeleton={<PageSkeleton />}>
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
