// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const OPERATIONS = {
  "signIn": {
    "method": "post",
    "path": "/api/v1/auth/sign-in",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "refreshSession": {
    "method": "post",
    "path": "/api/v1/auth/refresh",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "signOut": {
    "method": "post",
    "path": "/api/v1/auth/sign-out",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "signInToConsole": {
    "method": "post",
    "path": "/api/v1/auth/console/sign-in",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "refreshConsoleSession": {
    "method": "post",
    "path": "/api/v1/auth/console/refresh",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "signOutOfConsole": {
    "method": "post",
    "path": "/api/v1/auth/console/sign-out",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "changePassword": {
    "method": "post",
    "path": "/api/v1/auth/password-change",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "requestPasswordReset": {
    "method": "post",
    "path": "/api/v1/auth/password-reset-request",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "resetPassword": {
    "method": "post",
    "path": "/api/v1/auth/password-reset",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getCurrentUser": {
    "method": "get",
    "path": "/api/v1/me",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "updateCurrentUser": {
    "method": "patch",
    "path": "/api/v1/me",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listUsers": {
    "method": "get",
    "path": "/api/v1/users",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "createUser": {
    "method": "post",
    "path": "/api/v1/users",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getUser": {
    "method": "get",
    "path": "/api/v1/users/{userId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "updateUser": {
    "method": "patch",
    "path": "/api/v1/users/{userId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "resetUserPassword": {
    "method": "post",
    "path": "/api/v1/users/{userId}/password-reset",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "updateUserAccess": {
    "method": "patch",
    "path": "/api/v1/users/{userId}/access",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listUserListings": {
    "method": "get",
    "path": "/api/v1/users/{userId}/listings",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listListingUsers": {
    "method": "get",
    "path": "/api/v1/listings/{listingId}/users",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "previewUserImport": {
    "method": "post",
    "path": "/api/v1/user-import/preview",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "importUsers": {
    "method": "post",
    "path": "/api/v1/user-import",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "requestDataDeletion": {
    "method": "post",
    "path": "/api/v1/me/deletion-request",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listDeletionRequests": {
    "method": "get",
    "path": "/api/v1/deletion-requests",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "completeDeletionRequest": {
    "method": "post",
    "path": "/api/v1/deletion-requests/{userId}/completion",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "verifySetupLink": {
    "method": "post",
    "path": "/api/v1/setup-link/verification",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "createOrganization": {
    "method": "post",
    "path": "/api/v1/organization",
    "isPublic": true,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getOrganization": {
    "method": "get",
    "path": "/api/v1/organization",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "updateOrganization": {
    "method": "patch",
    "path": "/api/v1/organization",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "updateSubscription": {
    "method": "post",
    "path": "/api/v1/organization/subscription",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listListings": {
    "method": "get",
    "path": "/api/v1/listings",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "createListing": {
    "method": "post",
    "path": "/api/v1/listings",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "countListings": {
    "method": "get",
    "path": "/api/v1/listing-counts",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getListing": {
    "method": "get",
    "path": "/api/v1/listings/{listingId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "updateListing": {
    "method": "put",
    "path": "/api/v1/listings/{listingId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "deleteListing": {
    "method": "delete",
    "path": "/api/v1/listings/{listingId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "findTakenListingNames": {
    "method": "post",
    "path": "/api/v1/listing-name-checks",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "copyListing": {
    "method": "post",
    "path": "/api/v1/listings/{listingId}/copies",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getCopyJob": {
    "method": "get",
    "path": "/api/v1/copy-jobs/{copyJobId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listTimezones": {
    "method": "get",
    "path": "/api/v1/timezones",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "createRoom": {
    "method": "post",
    "path": "/api/v1/listings/{listingId}/rooms",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "updateRoom": {
    "method": "put",
    "path": "/api/v1/listings/{listingId}/rooms/{roomId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "deleteRoom": {
    "method": "delete",
    "path": "/api/v1/listings/{listingId}/rooms/{roomId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "reorderRooms": {
    "method": "put",
    "path": "/api/v1/listings/{listingId}/room-order",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "uploadReferenceShot": {
    "method": "put",
    "path": "/api/v1/listings/{listingId}/rooms/{roomId}/shots/{shotId}",
    "isPublic": false,
    "isMultipart": true,
    "isBinaryResponse": false
  },
  "updateReferenceShot": {
    "method": "patch",
    "path": "/api/v1/listings/{listingId}/rooms/{roomId}/shots/{shotId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "deleteReferenceShot": {
    "method": "delete",
    "path": "/api/v1/listings/{listingId}/rooms/{roomId}/shots/{shotId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "deleteAdditionalReference": {
    "method": "delete",
    "path": "/api/v1/listings/{listingId}/additional-references/{additionalReferenceId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getInspection": {
    "method": "get",
    "path": "/api/v1/inspections/{inspectionId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "startInspection": {
    "method": "put",
    "path": "/api/v1/inspections/{inspectionId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "uploadCheckPhoto": {
    "method": "put",
    "path": "/api/v1/inspections/{inspectionId}/photos/{photoId}",
    "isPublic": false,
    "isMultipart": true,
    "isBinaryResponse": false
  },
  "createProblemReport": {
    "method": "put",
    "path": "/api/v1/inspections/{inspectionId}/problem-reports/{problemReportId}",
    "isPublic": false,
    "isMultipart": true,
    "isBinaryResponse": false
  },
  "submitInspection": {
    "method": "post",
    "path": "/api/v1/inspections/{inspectionId}/submission",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "discardInspection": {
    "method": "post",
    "path": "/api/v1/inspections/{inspectionId}/discard",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "acceptRoomCheck": {
    "method": "post",
    "path": "/api/v1/inspections/{inspectionId}/room-checks/{roomCheckId}/acceptance",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "approveInspection": {
    "method": "post",
    "path": "/api/v1/inspections/{inspectionId}/approval",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "promoteCheckPhotos": {
    "method": "post",
    "path": "/api/v1/inspections/{inspectionId}/promotion",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listReviewQueue": {
    "method": "get",
    "path": "/api/v1/review-queue",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getReviewQueueCounts": {
    "method": "get",
    "path": "/api/v1/review-queue/counts",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listPassedInspections": {
    "method": "get",
    "path": "/api/v1/review-queue/passed",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "approveInspections": {
    "method": "post",
    "path": "/api/v1/review-queue/approvals",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "requestRetake": {
    "method": "post",
    "path": "/api/v1/inspections/{inspectionId}/room-checks/{roomCheckId}/retake-requests",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listRetakeAssignees": {
    "method": "get",
    "path": "/api/v1/inspections/{inspectionId}/assignees",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listRetakeRequests": {
    "method": "get",
    "path": "/api/v1/retake-requests",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getRetakeRequest": {
    "method": "get",
    "path": "/api/v1/retake-requests/{retakeRequestId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "cancelRetake": {
    "method": "post",
    "path": "/api/v1/retake-requests/{retakeRequestId}/cancellation",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "reassignRetake": {
    "method": "post",
    "path": "/api/v1/retake-requests/{retakeRequestId}/reassignment",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listInspections": {
    "method": "get",
    "path": "/api/v1/inspections",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "exportInspections": {
    "method": "get",
    "path": "/api/v1/inspection-export",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": true
  },
  "getOverview": {
    "method": "get",
    "path": "/api/v1/overview",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getReport": {
    "method": "get",
    "path": "/api/v1/inspections/{inspectionId}/report",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "createReportShare": {
    "method": "post",
    "path": "/api/v1/inspections/{inspectionId}/report-shares",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listReportShares": {
    "method": "get",
    "path": "/api/v1/inspections/{inspectionId}/report-shares",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "revokeReportShare": {
    "method": "delete",
    "path": "/api/v1/report-shares/{reportShareId}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "getMedia": {
    "method": "get",
    "path": "/api/v1/media/{mediaKey}",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": true
  },
  "registerDevice": {
    "method": "post",
    "path": "/api/v1/devices/registration",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "unregisterDevice": {
    "method": "post",
    "path": "/api/v1/devices/unregistration",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  },
  "listAuditEvents": {
    "method": "get",
    "path": "/api/v1/audit-events",
    "isPublic": false,
    "isMultipart": false,
    "isBinaryResponse": false
  }
};
