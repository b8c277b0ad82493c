/** Drawing order on the map. The strictest zones lie on top of the others. */
export const Z_INDEXES = {
  notice: 1,
  approvalRequired: 2,
  prohibited: 3,
  plan: 8,
  otherPlan: 9,
  area: 10,
  cluster: 11,
  userPosition: 12,
  planMarker: 13,
  dragHandle: 14,
} as const;
