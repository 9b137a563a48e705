import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { FormScroll } from './FormScroll';
import { Meta, Text } from './Text';
import { PageToast } from './ToastHost';

export interface PageProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  /** At the right of the header, usually an IconButton. */
  action?: ReactNode;
  /** Pinned beneath the content and above the keyboard: the one large next action. */
  footer?: ReactNode;
  /** Turn off for a List or a map that fills the screen. */
  scroll?: boolean;
  /** Follows `scroll` unless given, since a List pads itself. */
  padded?: boolean;
  wide?: boolean;
  /** A short form in the middle of the screen. */
  centered?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

interface FrameProps extends PageProps {
  leading: ReactNode;
  banner: ReactNode;
  /** A tab bar beneath already keeps clear of the home bar. */
  aboveTabBar: boolean;
}

/** The layout that Screen and Sheet share. */
export function Page({
  title,
  subtitle,
  action,
  footer,
  scroll = true,
  padded = scroll,
  wide,
  centered,
  scrollRef,
  children,
  leading,
  banner,
  aboveTabBar,
}: FrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, wide && styles.wide];
  const content = [column, styles.content, padded && styles.padded, centered && styles.centered];
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  return (
    // Android is drawn edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safe.paddingBottom}
      style={styles.page}
    >
      <View style={[styles.fill, safe]}>
        {title !== undefined && (
          <View style={styles.rule}>
            <View style={[column, styles.header]}>
              {leading}
              <View style={[styles.titles, !leading && styles.titlesFirst]}>
                <Text role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                  {title}
                </Text>
                <Meta numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </Meta>
              </View>
              {action ? <View style={styles.action}>{action}</View> : null}
            </View>
          </View>
        )}
        {banner}
        <View style={styles.fill}>
          {scroll ? (
            <FormScroll scrollRef={scrollRef} contentStyle={content}>
              {children}
            </FormScroll>
          ) : (
            <View style={[content, styles.fill]}>{children}</View>
          )}
          <PageToast />
        </View>
        {footer ? (
          <View style={styles.footerRule}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  wide: { maxWidth: size.wideColumn },
  content: { flexGrow: 1 },
  padded: { padding: space.lg, gap: space.lg },
  centered: { justifyContent: 'center', maxWidth: size.dialog },
  rule: { borderBottomWidth: 2, borderBottomColor: colors.ink },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    minHeight: size.header,
    padding: space.xs,
  },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center', paddingRight: space.sm },
  titlesFirst: { paddingLeft: space.md },
  action: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
  },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
