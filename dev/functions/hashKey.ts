export const DEV_HASH_KEY = 'development-only-hash-key';
