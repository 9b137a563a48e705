import { dialString } from '@patrol/core';
import { Linking } from 'react-native';

export async function dial(phone: string): Promise<void> {
  await Linking.openURL(`tel:${dialString(phone)}`).catch((cause: unknown) => {
    throw new Error(`This device cannot make calls. Ring ${phone} from another.`, { cause });
  });
}
