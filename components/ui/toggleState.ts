/** Says that a button is on or off: tablets call that "selected", and browsers "pressed". */
export const toggleState = (on: boolean | undefined) => ({
  accessibilityState: { selected: on },
  'aria-pressed': on,
});
