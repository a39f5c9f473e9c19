import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';

/** Ids that rise with time keep the server's index of events compact. */
export const newId = () => v7({ random: getRandomBytes(16) });
