import type { AppFeature } from '../../ui/feature';
import { HomeScreen } from './HomeScreen';
import { LearnScreen } from './LearnScreen';
import { ToolsScreen } from './ToolsScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Tools: undefined;
  }
}

export const homeFeature: AppFeature = {
  screens: {
    Home: { path: '', getComponent: () => HomeScreen },
    Learn: { path: 'learn', getComponent: () => LearnScreen },
    Tools: { path: 'tools', getComponent: () => ToolsScreen },
  },
};
