import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

/** Phones have no global `crypto` for uuid to draw on. */
export const newId = () => uuid({ random: getRandomBytes(16) });
