import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, from which uuid takes its randomness.
globalThis.crypto ??= {};
globalThis.crypto.getRandomValues ??= getRandomValues;
