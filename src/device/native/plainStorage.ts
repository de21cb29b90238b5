import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PlainStorage } from '../types';

export const plainStorage: PlainStorage = createAsyncStorage('fallnah');
