export const pins = {
  tile: 'Pins',
};

export const pinErrors = {
  too_many_pins: 'This chat already has 50 pins. Unpin a message first.',
};
