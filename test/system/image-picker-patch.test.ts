import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

test('the installed iOS picker checks the permission before it opens the camera', () => {
  const path = createRequire(import.meta.url).resolve(
    'react-native-image-picker/ios/ImagePickerManager.mm'
  );
  expect(readFileSync(path, 'utf8')).toMatch(
    /else if \(target == camera\) \{\s+\[self checkCameraPermissions:/
  );
});
