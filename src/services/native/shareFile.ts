import Share from 'react-native-share';
import { toFileUri } from './fileUris';

export async function shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'> {
  const { success } = await Share.open({
    url: toFileUri(path),
    type: mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}
