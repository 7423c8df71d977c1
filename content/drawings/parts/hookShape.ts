/** A crane hook with the top of its shank at the origin and its saddle at y = 68. */
export const HOOK_SHAPE =
  'M-7,0 V12 C-7,24 -33,30 -33,55 C-33,74 -18,86 0,86 C18,86 30,73 31,57 Q31,46 33,37 C34,33 29,31 27,34 Q18,44 16,54 C15,63 8,68 0,68 C-9,68 -16,62 -16,53 C-16,36 7,32 7,14 V0Z';
