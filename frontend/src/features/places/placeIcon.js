export const USUAL_PLACES = new Map([
  ['Home', 'home-outline'],
  ['Work', 'briefcase-outline'],
]);

export const placeIcon = (label) => USUAL_PLACES.get(label) ?? 'bookmark-outline';
