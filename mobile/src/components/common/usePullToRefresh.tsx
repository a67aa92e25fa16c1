import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';
import { showError } from './toast';

/** The spinner shows for a pull only, not for refreshes in the background. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const { accent } = usePalette();
  const [pulling, setPulling] = useState(false);
  if (!refresh) return undefined;
  const pull = () => {
    setPulling(true);
    void refresh()
      .catch(showError)
      .finally(() => setPulling(false));
  };
  return <RefreshControl refreshing={pulling} onRefresh={pull} tintColor={accent} colors={[accent]} />;
}
