// Generated from server/openapi.json by `npm run generate:api`.
export const FIELD_LIMITS = {
  "ApprovalRequest": {
    "expectedVersion": {
      "maximum": 2147483647,
      "minimum": 1
    },
    "conditions": {
      "maxLength": 1000
    }
  },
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
  },
  "ClearanceRequest": {
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    },
    "accuracyM": {
      "minimum": 0
    },
    "positionAgeS": {
      "minimum": 0
    }
  },
  "DocumentRequest": {
    "file": {
      "maxLength": 10485760
    },
    "fileName": {
      "maxLength": 255
    }
  },
  "DroneRequest": {
    "name": {
      "maxLength": 60
    },
    "manufacturer": {
      "maxLength": 60
    },
    "model": {
      "maxLength": 60
    },
    "serial": {
      "maxLength": 40
    },
    "massG": {
      "maximum": 1000000,
      "minimum": 1
    },
    "remoteId": {
      "maxLength": 40
    }
  },
  "FlightLogRequest": {
    "maxHeightM": {
      "maximum": 10000,
      "minimum": 0
    },
    "notes": {
      "maxLength": 2000
    },
    "purpose": {
      "maxLength": 120
    }
  },
  "InvitationRequest": {
    "inviteEmail": {
      "maxLength": 254
    },
    "name": {
      "maxLength": 120
    }
  },
  "LandingOrderRequest": {
    "reason": {
      "maxLength": 1000
    }
  },
  "MessageRequest": {
    "body": {
      "maxLength": 2000
    }
  },
  "OperatorDecisionRequest": {
    "expectedVersion": {
      "maximum": 2147483647,
      "minimum": 1
    },
    "reason": {
      "maxLength": 1000
    }
  },
  "OperatorRequest": {
    "legalName": {
      "maxLength": 120
    },
    "registrationNo": {
      "maxLength": 40
    },
    "country": {
      "maxLength": 2
    }
  },
  "PilotRequest": {
    "name": {
      "maxLength": 120
    },
    "phone": {
      "maxLength": 30
    },
    "certNo": {
      "maxLength": 40
    }
  },
  "PlanRequest": {
    "maxHeightM": {
      "maximum": 120,
      "minimum": 1
    },
    "purpose": {
      "maxLength": 120
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "PreflightRequest": {
    "maxHeightM": {
      "maximum": 120,
      "minimum": 1
    },
    "purpose": {
      "maxLength": 120
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "PushTokenRequest": {
    "token": {
      "maxLength": 1024
    }
  },
  "ReasonRequest": {
    "reason": {
      "maxLength": 1000
    }
  },
  "RejectionRequest": {
    "expectedVersion": {
      "maximum": 2147483647,
      "minimum": 1
    },
    "reason": {
      "maxLength": 1000
    }
  },
  "SignInCodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "maxLength": 6
    }
  },
  "SiteRequest": {
    "name": {
      "maxLength": 60
    },
    "maxHeightM": {
      "maximum": 120,
      "minimum": 1
    }
  },
  "TemporaryZone": {
    "name": {
      "maxLength": 120
    },
    "lowerM": {
      "maximum": 10000,
      "minimum": 0
    },
    "upperM": {
      "maximum": 10000,
      "minimum": 1
    },
    "reason": {
      "maxLength": 1000
    }
  },
  "TemporaryZoneRequest": {
    "name": {
      "maxLength": 120
    },
    "lowerM": {
      "maximum": 10000,
      "minimum": 0
    },
    "upperM": {
      "maximum": 10000,
      "minimum": 1
    },
    "reason": {
      "maxLength": 1000
    }
  }
} as const;
