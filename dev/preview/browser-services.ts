import type { LocationResult } from '@steadykin/mobile/src/platform/location';
import type { PhotoResult, PhotoSource } from '@steadykin/mobile/src/platform/photo-picker';
import type { AppServices } from '@steadykin/mobile/src/platform/services';
import type { TextFile } from '@steadykin/mobile/src/platform/sharing';
import { deviceTextToSpeech } from '@steadykin/mobile/src/platform/text-to-speech';
import { browserDocuments } from './documents';
import { browserNotificationServices } from './notifications';
import { browserPlaybackServices } from './playback';
import { browserVoiceServices } from './voice';

const RTL_KEY = 'preview/isRtl';

function getCurrentLocation(): Promise<LocationResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude }),
      error =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: 10_000 }
    )
  );
}

async function downloadFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function printHtml(html: string): Promise<void> {
  document.querySelector('iframe#print')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print',
    srcdoc: html,
    hidden: true,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

async function resizePhoto(file: File, maxEdgePx: number): Promise<PhotoResult> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return { status: 'picked', dataUri: canvas.toDataURL('image/jpeg', 0.7) };
}

function pickPhoto(_source: PhotoSource, maxEdgePx: number): Promise<PhotoResult> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files?.[0];
      if (file) resizePhoto(file, maxEdgePx).then(resolve, () => resolve({ status: 'failed' }));
    };
    input.click();
  });
}

export function createBrowserServices(apiUrl: string): AppServices {
  const isRtl = localStorage.getItem(RTL_KEY) === 'true';
  return {
    apiUrl,
    secureStorage: {
      getItem: async key => localStorage.getItem(`secure/${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
      removeItem: async key => localStorage.removeItem(`secure/${key}`),
    },
    layoutDirection: {
      isRtl: () => isRtl,
      setRtlAtNextStart: value => localStorage.setItem(RTL_KEY, String(value)),
      restartApp: async () => location.reload(),
    },
    location: { getCurrentLocation },
    sharing: {
      shareText: text =>
        downloadFile({ fileName: 'steadykin.txt', mimeType: 'text/plain', content: text }),
      shareTextFile: downloadFile,
      deleteCachedFiles: async () => undefined,
    },
    printer: { printHtml, shareHtmlAsPdf: printHtml },
    photoPicker: { pickPhoto },
    documents: browserDocuments,
    textToSpeech: deviceTextToSpeech,
    ...browserNotificationServices,
    ...browserPlaybackServices,
    ...browserVoiceServices,
  };
}
