import { Share } from 'react-native';

export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  // Android ignores `url`, so the link goes as the message.
  await Share.share({ message: url });
  return 'shared';
}
