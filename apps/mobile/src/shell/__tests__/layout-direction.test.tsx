import { screen, waitFor } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { closeApp, pressControl, renderScreen } from '../../../../../test/app/component';
import arabic from '../../i18n/locales/ar/common.json';
import english from '../../i18n/locales/en/common.json';
import { deviceLayoutDirection } from '../../platform/layout-direction';
import { writeRecords } from '../../sync/record-storage';

const restartApp = jest.fn(async () => undefined);
jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

function startApp(isRtl: boolean) {
  const layoutDirection = { ...deviceLayoutDirection, isRtl: () => isRtl, restartApp };
  return renderScreen('welcome', { user: null, services: { layoutDirection } });
}

async function switchToArabic() {
  await startApp(false);
  await pressControl(/^Language/);
  await pressControl('العربية');
  await pressControl(arabic.restart.confirm);
  await waitFor(() => expect(restartApp).toHaveBeenCalledTimes(1));
}

test('choosing Arabic forces right to left and offers a restart', async () => {
  await switchToArabic();
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(true);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
});

test('after that restart the app is in Arabic and asks for no second one', async () => {
  await switchToArabic();
  await closeApp();
  await startApp(true);
  expect(screen.getByLabelText(arabic.helpNow)).toBeOnTheScreen();
  expect(screen.queryByText(arabic.restart.title)).toBeNull();
});

test('English on a right-to-left phone disallows right to left and offers a restart', async () => {
  await writeRecords([['device/preferences', { language: 'en' }]]);
  await startApp(true);
  expect(await screen.findByText(english.restart.title)).toBeOnTheScreen();
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
});
