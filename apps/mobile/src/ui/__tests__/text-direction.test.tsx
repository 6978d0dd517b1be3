import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ServicesContext } from '../../platform/services';
import { AppText, getTextDirection } from '../AppText';
import { TextField } from '../TextField';
import { ThemeProvider } from '../theme';

function renderInLayout(direction: 'ltr' | 'rtl', element: ReactElement) {
  render(
    <ServicesContext value={{ layoutDirection: { isRtl: () => direction === 'rtl' } }}>
      <ThemeProvider scheme="light">{element}</ThemeProvider>
    </ServicesContext>
  );
}

afterEach(() => screen.unmount());

test.each([
  ['rtl', 'Steadykin مستقل', '\u200F'],
  ['ltr', 'ليلى replied to your post', '\u200E'],
] as const)(
  'a %s sentence that starts in another script keeps its direction',
  (direction, text, mark) => {
    renderInLayout(direction, <AppText testID="text">{text}</AppText>);
    const element = screen.getByTestId('text');
    expect(element).toHaveStyle({ writingDirection: direction });
    expect(element.props.children).toBe(Platform.OS === 'android' ? `${mark}${text}` : text);
  }
);

test("a user's text sets its own layout direction, by which Android aligns it", () => {
  const text = 'She said مرحبا';
  renderInLayout('rtl', <AppText direction={getTextDirection(text)}>{text}</AppText>);
  expect(screen.getByText(text)).toHaveStyle({ direction: 'ltr' });
});

test.each(['email-address', 'phone-pad', 'number-pad', 'decimal-pad', 'url'] as const)(
  'a field with the %s keyboard stays left to right in a right-to-left layout',
  keyboardType => {
    renderInLayout('rtl', <TextField label="Field" keyboardType={keyboardType} />);
    expect(screen.getByLabelText('Field')).toHaveStyle({
      direction: 'ltr',
      writingDirection: 'ltr',
      textAlign: 'left',
    });
  }
);

test('a text field starts at the right in a right-to-left layout', () => {
  renderInLayout('rtl', <TextField label="Field" />);
  expect(screen.getByLabelText('Field')).toHaveStyle({ textAlign: 'right' });
});
