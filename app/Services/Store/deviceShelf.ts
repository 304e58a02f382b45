import { createMMKV } from 'react-native-mmkv';

import type { Shelf } from './types';

/** Left to itself, MMKV discards the whole file when its checksum fails. */
export const openDeviceShelf = (): Shelf =>
  createMMKV({ id: 'nap', recoveryStrategy: 'recover-on-error' });
