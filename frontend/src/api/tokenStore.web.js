// A browser has no keychain. The server's content security policy keeps other scripts out.
const KEY = 'dropcare.token';

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
