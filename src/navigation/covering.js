// On a phone the navigators keep a covered screen laid out and out of reach by themselves.
export const COVERING_OPTIONS = {};
export const coverableLayout = undefined;
