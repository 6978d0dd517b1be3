import {
  findFocusedRoute,
  getStateFromPath,
  useLinkTo,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { isTabName } from '../ui/navigation';
import { SCREENS } from './features';

const LINK_PREFIX = 'steadykin://';

export function createLinking(): LinkingOptions<ParamListBase> {
  const paths = SCREENS.map(([name, screen]) => [name, screen.path] as const);
  return {
    prefixes: [LINK_PREFIX],
    // The default drops the link after 150 ms, which a cold start on a slow phone exceeds.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(paths.filter(([name]) => isTabName(name))) },
        ...Object.fromEntries(paths.filter(([name]) => !isTabName(name))),
      },
    },
  } as LinkingOptions<ParamListBase>;
}

/** Returns the path of `url` if its screen opens only after sign-in. */
function findMemberPath(url: string | null): string | undefined {
  if (!url?.startsWith(LINK_PREFIX)) return undefined;
  const path = `/${url.slice(LINK_PREFIX.length)}`;
  const state = getStateFromPath(path, createLinking().config);
  const routeName = state && findFocusedRoute(state)?.name;
  const screen = SCREENS.find(([name]) => name === routeName)?.[1];
  return screen && ['member', 'staff'].includes(screen.access ?? 'member') ? path : undefined;
}

/** Holds a link that arrives before sign-in or during onboarding, and opens it afterwards. */
export function useDeferredLink(isMember: boolean): void {
  const linkTo = useLinkTo();
  const deferredPath = useRef<string>(undefined);
  const isLaunchLinkHandled = useRef(isMember);

  useEffect(() => {
    if (isMember) {
      if (deferredPath.current) linkTo(deferredPath.current);
      deferredPath.current = undefined;
      return undefined;
    }
    function deferLink(url: string | null): void {
      deferredPath.current = findMemberPath(url) ?? deferredPath.current;
    }
    if (!isLaunchLinkHandled.current) void Linking.getInitialURL().then(deferLink);
    isLaunchLinkHandled.current = true;
    const subscription = Linking.addEventListener('url', ({ url }) => deferLink(url));
    return () => subscription.remove();
  }, [isMember, linkTo]);
}
