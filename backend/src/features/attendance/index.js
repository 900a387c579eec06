export const attendance = { routes: [] };
