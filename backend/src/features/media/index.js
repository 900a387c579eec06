export const media = { routes: [] };
