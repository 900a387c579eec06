export const updates = { routes: [] };
