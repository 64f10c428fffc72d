export const LIGHT_MAP_COLORS = {
  land: '#F4EBD7',
  shallows: '#C9EEF0',
  water: '#A6DCEF',
  road: '#FFFFFF',
  pin: '#2B6CB0',
  onPin: '#FFFFFF',
  label: '#FFFFFF',
  onLabel: '#1A202C',
};

export const DARK_MAP_COLORS = {
  land: '#2B3444',
  shallows: '#1F5068',
  water: '#163A57',
  road: '#46536A',
  pin: '#7CBDF5',
  onPin: '#0E1622',
  label: '#0E1622',
  onLabel: '#F1F5FA',
};
