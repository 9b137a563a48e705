import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';

/** Drawn under the header of every screen, so that a live alarm is never out of sight. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends PageProps {
  /** Replaces going back in the stack. */
  onBack?: () => void;
}

function useStackBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!navigation || !route) return undefined;
  // canGoBack() is also true on a tab's first screen, where it would lead to another tab.
  const { type, routes } = navigation.getState();
  return type === 'stack' && routes[0]?.key !== route.key ? () => navigation.goBack() : undefined;
}

export function Screen({ onBack, ...page }: ScreenProps): ReactElement {
  const banner = useContext(ScreenBannerContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const stackBack = useStackBack();
  const back = onBack ?? stackBack;
  return (
    <Page
      {...page}
      leading={back && <IconButton icon="arrow-back" label="Back" onPress={back} />}
      banner={banner}
      aboveTabBar={Boolean(tabBarHeight)}
    />
  );
}
