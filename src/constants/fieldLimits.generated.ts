// Generated from server/openapi.json by `npm run generate:api`.
export const FIELD_LIMITS = {
  "CheckRequest": {
    "maxHeightM": {
      "maximum": 120,
      "minimum": 1
    }
  },
  "CircleArea": {
    "radiusM": {
      "maximum": 5000,
      "minimum": 50
    }
  }
} as const;
