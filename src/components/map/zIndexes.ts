/** Drawing order on the map. The strictest zones lie on top of the others. */
export const Z_INDEXES = {
  notice: 1,
  approvalRequired: 2,
  prohibited: 3,
  area: 10,
  cluster: 11,
  userPosition: 12,
  dragHandle: 13,
} as const;
