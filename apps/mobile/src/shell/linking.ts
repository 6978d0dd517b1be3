import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { isTabName } from '../ui/navigation';
import { SCREENS } from './features';

export function createLinking(): LinkingOptions<ParamListBase> {
  const paths = SCREENS.map(([name, screen]) => [name, screen.path] as const);
  return {
    prefixes: ['steadykin://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(paths.filter(([name]) => isTabName(name))) },
        ...Object.fromEntries(paths.filter(([name]) => !isTabName(name))),
      },
    },
  } as LinkingOptions<ParamListBase>;
}
