import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

// Hermes has no global `crypto` for uuid to read.
export const generateId = (): string => createUuid({ random: getRandomValues(new Uint8Array(16)) });
