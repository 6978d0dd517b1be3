import Share from 'react-native-share';

export async function shareMessage(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}

export async function shareLocalFile(uri: string, mimeType: string): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
