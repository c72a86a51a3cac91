export type Label = 'count' | 'time';

/** Words that usually come before a count. */
export const COUNT_LABELS =
  `january jan february feb march mar april apr may june jun july jul august
  aug september sept sep october oct november nov december dec room page pg p pp hymn part day week
  year lesson session point step item group table level grade unit question number no act age line
  team row bus gate floor phase vol ext`.split(/\s+/);

/** Words that usually come before a time of day. */
export const TIME_LABELS = `sunday sun monday mon tuesday tues tue wednesday wed thursday thurs thu
  friday fri saturday sat time at from by until till`.split(/\s+/);
