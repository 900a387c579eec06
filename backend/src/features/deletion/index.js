export const deletion = { routes: [] };
