// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  "signIn": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "refreshSession": {
    "refreshToken": {
      "maxLength": 200
    }
  },
  "signOut": {
    "refreshToken": {
      "maxLength": 200
    }
  },
  "signInToConsole": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "changePassword": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 128
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "requestPasswordReset": {
    "email": {
      "maxLength": 254
    }
  },
  "resetPassword": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "minLength": 8,
      "maxLength": 8
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "listUsers": {
    "cursor": {
      "maxLength": 1000
    },
    "search": {
      "minLength": 0,
      "maxLength": 254
    }
  },
  "createUser": {
    "displayName": {
      "minLength": 1,
      "maxLength": 80
    },
    "email": {
      "maxLength": 254
    },
    "listingIds": {
      "maxItems": 1000
    }
  },
  "updateUser": {
    "addListingIds": {
      "maxItems": 1000
    },
    "removeListingIds": {
      "maxItems": 1000
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 80
    },
    "email": {
      "maxLength": 254
    }
  },
  "updateUserAccess": {
    "addListingIds": {
      "maxItems": 1000
    },
    "removeListingIds": {
      "maxItems": 1000
    }
  },
  "listUserListings": {
    "cursor": {
      "maxLength": 1000
    },
    "search": {
      "minLength": 0,
      "maxLength": 254
    }
  },
  "listListingUsers": {
    "cursor": {
      "maxLength": 1000
    },
    "search": {
      "minLength": 0,
      "maxLength": 254
    }
  },
  "listDeletionRequests": {
    "cursor": {
      "maxLength": 1000
    }
  },
  "verifySetupLink": {
    "setupToken": {
      "maxLength": 200
    }
  },
  "createOrganization": {
    "setupToken": {
      "maxLength": 200
    },
    "organizationName": {
      "minLength": 1,
      "maxLength": 80
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 80
    },
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "updateOrganization": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "listListings": {
    "cursor": {
      "maxLength": 1000
    },
    "search": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "createListing": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "addressNote": {
      "minLength": 0,
      "maxLength": 300
    },
    "timezone": {
      "maxLength": 64
    }
  },
  "countListings": {
    "search": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "updateListing": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "addressNote": {
      "minLength": 0,
      "maxLength": 300
    },
    "timezone": {
      "maxLength": 64
    }
  },
  "findTakenListingNames": {
    "names": {
      "maxItems": 200
    }
  },
  "copyListing": {
    "names": {
      "maxItems": 200
    }
  },
  "createRoom": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "updateRoom": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "reorderRooms": {
    "roomIds": {
      "maxItems": 40
    }
  },
  "uploadReferenceShot": {
    "caption": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "updateReferenceShot": {
    "caption": {
      "minLength": 1,
      "maxLength": 80
    },
    "ignoreRegions": {
      "maxItems": 8
    }
  },
  "createProblemReport": {
    "note": {
      "maxLength": 500
    }
  },
  "acceptRoomCheck": {
    "note": {
      "minLength": 0,
      "maxLength": 300
    },
    "rememberedPhotoIds": {
      "maxItems": 6
    }
  },
  "promoteCheckPhotos": {
    "photoIds": {
      "maxItems": 240
    }
  },
  "listReviewQueue": {
    "cursor": {
      "maxLength": 1000
    }
  },
  "approveInspections": {
    "approvals": {
      "maxItems": 1000
    }
  },
  "requestRetake": {
    "reason": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "listRetakeAssignees": {
    "cursor": {
      "maxLength": 1000
    },
    "search": {
      "minLength": 0,
      "maxLength": 80
    }
  },
  "listRetakeRequests": {
    "cursor": {
      "maxLength": 1000
    }
  },
  "listInspections": {
    "search": {
      "minLength": 0,
      "maxLength": 80
    },
    "cursor": {
      "maxLength": 1000
    }
  },
  "exportInspections": {
    "search": {
      "minLength": 0,
      "maxLength": 80
    }
  },
  "registerDevice": {
    "token": {
      "maxLength": 1024
    }
  },
  "unregisterDevice": {
    "token": {
      "maxLength": 1024
    }
  },
  "listAuditEvents": {
    "cursor": {
      "maxLength": 1000
    }
  },
  "SnapshotRoom": {
    "shots": {
      "maxItems": 6
    }
  }
};
