export const messages = { routes: [] };
