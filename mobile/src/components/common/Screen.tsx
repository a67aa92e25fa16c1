import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/ThemeProvider';
import { GUTTER, SPACE } from '../../theme/tokens';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';

/** Drawn under every screen's header: the offline and sync banner. */
export const BannerContext = createContext<ReactNode>(null);

export const PAGE_PADDING = { paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: SPACE.xxl };

interface Props extends Partial<HeaderProps> {
  /** No scrolling and no padding: for a list or a map that fills the screen. */
  bare?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, bare, onRefresh, footer, children, ...header }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: header.tab ? 0 : insets.bottom }]}>
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      {use(BannerContext)}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {bare ? (
          children
        ) : (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            // A keyboard can then scroll a page that holds no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  content: { ...PAGE_PADDING, flexGrow: 1, gap: SPACE.md },
  footer: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
}));
