/** Each type of update: its name when it is chosen, its title in the feed, and its icon. */
export const UPDATE_KINDS = {
  nap_start: { label: 'Nap start', title: 'Nap started', icon: 'moon-outline' },
  nap_end: { label: 'Nap end', title: 'Nap ended', icon: 'sunny-outline' },
  meal: { label: 'Meal', title: 'Meal', icon: 'restaurant-outline' },
  diaper: { label: 'Diaper', title: 'Diaper', icon: 'water-outline' },
  activity: { label: 'Activity', title: 'Activity', icon: 'color-palette-outline' },
  photo: { label: 'Photo', title: 'Photo', icon: 'camera-outline' },
  note: { label: 'Note', title: 'Note', icon: 'document-text-outline' },
};
