import { useFocusEffect } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, type Ref, use, useCallback } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './button';
import { goBack, Header } from './header';
import { Later } from './later';
import { Loading } from './status';
import { makeStyles, useIsWide } from './theme';
import { size, space } from './tokens';

/** What the layouts around a screen tell it. */
export const ScreenFrame = createContext<{ isTab?: boolean; banner?: ReactNode }>({});

/** Lets the keyboard scroll a region that holds no control. */
export const keyboardScrollable = Platform.OS === 'web' ? { tabIndex: 0 as const } : {};

/** The padding and width of a page's content, for a screen that scrolls by itself. */
export function usePageStyle(width: ScreenProps['width'] = 'page'): ViewStyle & { padding: number } {
  const padding = useIsWide() ? space.xl : space.lg;
  return { width: '100%', maxWidth: size[width] + 2 * padding, alignSelf: 'center', padding };
}

/** Names the browser's tab while the screen is shown. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · Grain Tickets`;
    }, [title]),
  );
}

/** Following the focus draws a component again, so it is this one and not the whole screen. */
function PageTitle({ title }: { title: string }): null {
  usePageTitle(title);
  return null;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Tabs have no Back; other screens do, unless this is false. A function replaces what it does. */
  back?: false | (() => void);
  /** In the header: `<IconButton onSteel>` or `<Button kind="steel" size="small">`. */
  actions?: ReactNode;
  /** The main action of a list or detail: green and at the bottom on a phone, in the header on a wide screen. */
  mainAction?: Omit<ButtonProps, 'kind'>;
  /** Stays at the bottom, above the keyboard: a form's Save. */
  footer?: ReactNode;
  /** False where the content is a List or otherwise fills the screen; it then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  width?: 'form' | 'page';
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    title,
    subtitle,
    children,
    back,
    actions,
    mainAction,
    footer,
    scroll = true,
    scrollRef,
    width,
  } = props;
  const styles = useStyles();
  const { isTab, banner } = use(ScreenFrame);
  const isWide = useIsWide();
  const page = usePageStyle(width);
  const insets = useSafeAreaInsets();
  const homeBar = isTab && !isWide ? 0 : insets.bottom;
  const bottomAction = !isWide && mainAction && <Button kind="primary" {...mainAction} />;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} role="main">
      <Header
        title={title}
        subtitle={subtitle}
        gutter={page.padding}
        onBack={back === false || isTab ? undefined : (back ?? goBack)}
      >
        {actions}
        {isWide && mainAction && (
          <View style={styles.headerAction}>
            <Button kind="primary" {...mainAction} size="small" />
          </View>
        )}
      </Header>
      <PageTitle title={title} />
      {banner}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[page, styles.content]}
          {...keyboardScrollable}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer || bottomAction ? (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <View style={[page, styles.footerContent]}>
            {footer}
            {bottomAction}
          </View>
        </View>
      ) : (
        <View style={{ height: homeBar }} />
      )}
    </KeyboardAvoidingView>
  );
}

/** Stands in for a screen whose record is being read. Most answers come before the first paint, and then it is never drawn. */
export function LoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <Later>
      <Screen title={title}>
        <Loading />
      </Screen>
    </Later>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  content: { gap: space.lg },
  // Dark green on dark steel needs an edge to be seen.
  headerAction: { borderRadius: size.radius + 1, borderWidth: 1, borderColor: colors.onSteelMuted },
  footer: { backgroundColor: colors.panel, borderTopWidth: 1, borderColor: colors.seam },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
