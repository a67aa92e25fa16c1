import { useState } from 'react';
import { Linking } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { unreachable } from '@charity/rules/contract/errors';
import { usePalette } from '../../theme/ThemeProvider';
import { ErrorState } from '../common/EmptyState';
import { showError } from '../common/toast';

export interface ProofFrameProps {
  /** The server's viewer page: Android's web view cannot draw a PDF by itself. */
  url: string;
  title: string;
}

export function ProofFrame({ url, title }: ProofFrameProps) {
  const { page } = usePalette();
  const [failure, setFailure] = useState<unknown>(null);
  if (failure) return <ErrorState error={unreachable(failure)} onRetry={() => setFailure(null)} />;

  // The viewer's only link is its download, which the system's browser knows how to save.
  const keepOnViewer = (request: WebViewNavigation) => {
    const isViewer = !request.url.includes('download=1');
    if (!isViewer) Linking.openURL(request.url).catch(showError);
    return isViewer;
  };
  const fail = ({ nativeEvent }: { nativeEvent: object }) => setFailure(nativeEvent);
  return (
    <WebView
      testID="proof-frame"
      aria-label={title}
      source={{ uri: url }}
      style={{ backgroundColor: page }}
      onShouldStartLoadWithRequest={keepOnViewer}
      onError={fail}
      onHttpError={fail}
      // A long document can make the system end the web view's process.
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
