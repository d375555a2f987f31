import { Share } from 'react-native';

/** `offered`: the system's sheet opened, whatever the person then did. */
export type ShareOutcome = 'offered' | 'copied';

export async function share(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}
