import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

const PHONE_WIDTH = 430;

/** Centers the app at phone width. React Native for Web takes the direction from `dir`. */
export function createPhoneFrame(App: ComponentType, isRtl: boolean): ComponentType {
  const maxWidth = localStorage.getItem('preview/isFullWidth') ? undefined : PHONE_WIDTH;
  document.title = 'Steadykin';
  document.body.style.background = '#8A93AD33';
  // A multiline field grows with its text on a phone.
  document.head.append(
    Object.assign(document.createElement('style'), {
      textContent: 'textarea { field-sizing: content }',
    })
  );
  return function PhoneFrame(): ReactElement {
    return (
      <View
        {...{ dir: isRtl ? 'rtl' : 'ltr' }}
        style={{ flex: 1, width: '100%', maxWidth, marginHorizontal: 'auto', overflow: 'hidden' }}
      >
        <App />
      </View>
    );
  };
}
