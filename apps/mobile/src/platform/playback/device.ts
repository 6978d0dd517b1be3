import { createElement } from 'react';
import type { PlaybackServices } from '.';
import { DeviceVideoSurface } from './DeviceVideoSurface';
import { DeviceWebPageView } from './DeviceWebPageView';

// The wrappers let inline requires load the native libraries on first use and not at startup.
export const devicePlaybackServices: PlaybackServices = {
  VideoSurface: props => createElement(DeviceVideoSurface, props),
  WebPageView: props => createElement(DeviceWebPageView, props),
};
