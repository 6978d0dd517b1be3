import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pressControl, renderScreen } from '../../../../../test/app/component';
import { devicePhotoPicker } from '../photo-picker';

const deleteFile = jest.spyOn(File.prototype, 'delete').mockReturnValue(undefined);

async function pickPhotoAt(uri: string) {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ uri, base64: 'UEhPVE8=' }] });
  return devicePhotoPicker.pickPhoto('library', 512);
}

test.each([
  'file:///data/user/0/com.steadykin.app/cache/rn_image_picker_lib_temp_1.jpg',
  'file:///var/mobile/Containers/Data/Application/1/tmp/1.jpg',
])("the picker's copy %s is deleted", async uri => {
  await pickPhotoAt(uri);
  expect(deleteFile).toHaveBeenCalledTimes(1);
});

test("the user's own file is not deleted", async () => {
  await pickPhotoAt('file:///storage/emulated/0/DCIM/Camera/1.jpg');
  expect(deleteFile).not.toHaveBeenCalled();
});

test('a denied camera offers Settings', async () => {
  await renderScreen('new-post');
  await pressControl('I agree');
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'permission' });
  await pressControl('Take photo');
  await screen.findByText(/^Allow the camera/);
  await pressControl('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
