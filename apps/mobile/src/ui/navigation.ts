import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

/** Route names and their parameters. A feature adds its own by declaration merging. */
export interface RouteParams {
  Home: undefined;
  Chat: undefined;
  Learn: undefined;
  Community: undefined;
  Resources: undefined;
}

export type RouteName = keyof RouteParams;

export const TAB_NAMES = ['Home', 'Chat', 'Learn', 'Community', 'Resources'] as const;
export type TabName = (typeof TAB_NAMES)[number];

type RouteArguments = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

export interface Navigator {
  navigate(...route: RouteArguments): void;
  replace(...route: RouteArguments): void;
  /** With no history, as after a deep link, opens the first screen. */
  goBack(): void;
}

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some(tabName => tabName === name);
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      navigate: (...[name, params]) =>
        navigation.dispatch(
          isTabName(name)
            ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
            : CommonActions.navigate(name, params)
        ),
      replace: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      goBack() {
        const firstRouteName = navigation.getState()?.routeNames[0];
        if (navigation.canGoBack() || !firstRouteName) navigation.goBack();
        else navigation.dispatch(StackActions.replace(firstRouteName));
      },
    }),
    [navigation]
  );
}

export function useRouteParams<Name extends RouteName>(): RouteParams[Name] {
  return useRoute().params as RouteParams[Name];
}
