/** Keys may hold only letters, digits, `.`, `-` and `_`. Keep a value under 2,048 bytes. */
export type SecureStorage = {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
};
