// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start an app session */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a refresh token for new tokens */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the session of a refresh token */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/console/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start an administrator's console session, with its refresh token in an HttpOnly cookie */
        post: operations["signInToConsole"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/console/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange the refresh token cookie for a new cookie and an access token */
        post: operations["refreshConsoleSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/console/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the session of the refresh token cookie */
        post: operations["signOutOfConsole"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-change": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change the caller's password and revoke their other sessions
         * @description Minimum role: reporter.
         */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a reset code. The response is the same for an unknown email */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a password with a reset code and revoke the user's sessions */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the caller's profile and organization
         * @description Minimum role: reporter.
         */
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Set the language of the caller's mail and push notifications
         * @description Minimum role: reporter.
         */
        patch: operations["updateCurrentUser"];
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the organization's users by name
         * @description Minimum role: manager.
         */
        get: operations["listUsers"];
        put?: never;
        /**
         * Create a user with a temporary password
         * @description Minimum role: admin.
         */
        post: operations["createUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a user, with the actions that the caller may take
         * @description Minimum role: manager.
         */
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change a user's profile, access or active state
         * @description Minimum role: admin.
         */
        patch: operations["updateUser"];
        trace?: never;
    };
    "/users/{userId}/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Replace a user's password with a temporary one and revoke their sessions
         * @description Minimum role: admin.
         */
        post: operations["resetUserPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{userId}/access": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change a user's role, scope or chosen listings
         * @description Minimum role: manager.
         */
        patch: operations["updateUserAccess"];
        trace?: never;
    };
    "/users/{userId}/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the caller's listings by name, marking those that are chosen for a user
         * @description Minimum role: manager.
         */
        get: operations["listUserListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{listingId}/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List active users by name, marking those who have access to a listing
         * @description Minimum role: manager.
         */
        get: operations["listListingUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/user-import/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Parse a CSV of people and report the errors of each row, without creating anyone
         * @description Minimum role: admin.
         */
        post: operations["previewUserImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/user-import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create every person of a CSV with a temporary password, or nobody if a row has an error
         * @description Minimum role: admin.
         */
        post: operations["importUsers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request the deletion of the caller's personal data
         * @description Minimum role: reporter.
         */
        post: operations["requestDataDeletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deletion-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List pending deletion requests, oldest first
         * @description Minimum role: admin.
         */
        get: operations["listDeletionRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deletion-requests/{userId}/completion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Delete a requester's personal data now
         * @description Minimum role: admin.
         */
        post: operations["completeDeletionRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/setup-link/verification": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check that a set-up link is valid, without using it */
        post: operations["verifySetupLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organization": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the caller's organization and its subscription status
         * @description Minimum role: reporter.
         */
        get: operations["getOrganization"];
        put?: never;
        /** Use a set-up link to create an organization and its administrator, and start a console session */
        post: operations["createOrganization"];
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Rename the organization
         * @description Minimum role: admin.
         */
        patch: operations["updateOrganization"];
        trace?: never;
    };
    "/organization/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel the subscription, or undo an administrator's cancellation
         * @description Minimum role: admin.
         */
        post: operations["updateSubscription"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the listings in scope, in natural name order
         * @description Minimum role: reporter.
         */
        get: operations["listListings"];
        put?: never;
        /**
         * Create a listing without rooms
         * @description Minimum role: manager.
         */
        post: operations["createListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listing-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count the listings in scope by turnover status
         * @description Minimum role: reporter.
         */
        get: operations["countListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{listingId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a listing with its current references and recent inspections
         * @description Minimum role: reporter.
         */
        get: operations["getListing"];
        /**
         * Replace a listing's name, address note and timezone
         * @description Minimum role: manager.
         */
        put: operations["updateListing"];
        post?: never;
        /**
         * Delete a listing and cancel its open retakes; its history stays
         * @description Minimum role: manager.
         */
        delete: operations["deleteListing"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listing-name-checks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Find which of the given names a listing of the organization already has
         * @description Minimum role: manager.
         */
        post: operations["findTakenListingNames"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{listingId}/copies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a job that copies a listing's rooms and reference shots to each of the names
         * @description Minimum role: manager.
         */
        post: operations["copyListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/copy-jobs/{copyJobId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the progress of a copy job
         * @description Minimum role: manager.
         */
        get: operations["getCopyJob"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timezones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the timezones that a listing can have, from west to east
         * @description Minimum role: manager.
         */
        get: operations["listTimezones"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{listingId}/rooms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Append a room; a listing has at most 40
         * @description Minimum role: manager.
         */
        post: operations["createRoom"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{listingId}/rooms/{roomId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Replace a room's name and type
         * @description Minimum role: manager.
         */
        put: operations["updateRoom"];
        post?: never;
        /**
         * Remove a room and its shots from future inspections
         * @description Minimum role: manager.
         */
        delete: operations["deleteRoom"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{listingId}/room-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set the order of all the rooms of a listing
         * @description Minimum role: manager.
         */
        put: operations["reorderRooms"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{listingId}/rooms/{roomId}/shots/{shotId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Add or replace a reference shot, idempotently on shotId; a room has at most 6
         * @description Minimum role: manager.
         */
        put: operations["uploadReferenceShot"];
        post?: never;
        /**
         * Remove a shot from future inspections
         * @description Minimum role: manager.
         */
        delete: operations["deleteReferenceShot"];
        options?: never;
        head?: never;
        /**
         * Change a shot's caption or ignore regions
         * @description Minimum role: manager.
         */
        patch: operations["updateReferenceShot"];
        trace?: never;
    };
    "/listings/{listingId}/additional-references/{additionalReferenceId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Stop comparing photos with an additional reference
         * @description Minimum role: manager.
         */
        delete: operations["deleteAdditionalReference"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get an inspection with its photos, findings and the actions that the caller may take
         * @description Minimum role: reporter.
         */
        get: operations["getInspection"];
        /**
         * Start an inspection against a reference snapshot
         * @description Minimum role: reporter.
         */
        put: operations["startInspection"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upload a photo of one shot and queue its comparison
         * @description Minimum role: reporter.
         */
        put: operations["uploadCheckPhoto"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/problem-reports/{problemReportId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Add a note or a problem report to a room
         * @description Minimum role: reporter.
         */
        put: operations["createProblemReport"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/submission": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Submit an inspection in which every shot has a photo
         * @description Minimum role: reporter.
         */
        post: operations["submitInspection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/discard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Discard an unsubmitted inspection, keeping its photos
         * @description Minimum role: reporter.
         */
        post: operations["discardInspection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/room-checks/{roomCheckId}/acceptance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept a room that is flagged or whose comparison failed
         * @description Minimum role: manager.
         */
        post: operations["acceptRoomCheck"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/approval": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Approve an inspection whose rooms are all passed or accepted
         * @description Minimum role: manager.
         */
        post: operations["approveInspection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/promotion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Replace a listing's references with photos of an approved inspection
         * @description Minimum role: manager.
         */
        post: operations["promoteCheckPhotos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the inspections of one review category, oldest first
         * @description Minimum role: manager.
         */
        get: operations["listReviewQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count the inspections in each review category
         * @description Minimum role: manager.
         */
        get: operations["getReviewQueueCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/passed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the approveInspections body for the oldest 1,000 inspections in all_passed
         * @description Minimum role: manager.
         */
        get: operations["listPassedInspections"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/approvals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Approve several passed inspections, and report those that changed
         * @description Minimum role: manager.
         */
        post: operations["approveInspections"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/room-checks/{roomCheckId}/retake-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request new photos of a room
         * @description Minimum role: manager.
         */
        post: operations["requestRetake"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/assignees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the users to whom a retake of this inspection can be assigned
         * @description Minimum role: manager.
         */
        get: operations["listRetakeAssignees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/retake-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the caller's open retake requests, newest first
         * @description Minimum role: reporter.
         */
        get: operations["listRetakeRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/retake-requests/{retakeRequestId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a retake request in any status
         * @description Minimum role: reporter.
         */
        get: operations["getRetakeRequest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/retake-requests/{retakeRequestId}/cancellation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel an open retake request
         * @description Minimum role: manager.
         */
        post: operations["cancelRetake"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/retake-requests/{retakeRequestId}/reassignment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Replace an open retake request with one for another user
         * @description Minimum role: manager.
         */
        post: operations["reassignRetake"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search the work history, newest first; a Reporter gets their own
         * @description Minimum role: reporter.
         */
        get: operations["listInspections"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspection-export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download the work history as CSV
         * @description Minimum role: admin.
         */
        get: operations["exportInspections"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the organization's inspection statistics for a date range
         * @description Minimum role: admin.
         */
        get: operations["getOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the report of a submitted inspection as printable HTML with inlined photos
         * @description Minimum role: manager.
         */
        get: operations["getReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{inspectionId}/report-shares": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the report's links that are neither expired nor revoked
         * @description Minimum role: manager.
         */
        get: operations["listReportShares"];
        put?: never;
        /**
         * Create a public link to the report, valid for 7 days
         * @description Minimum role: manager.
         */
        post: operations["createReportShare"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-shares/{reportShareId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Revoke a link
         * @description Minimum role: manager.
         */
        delete: operations["revokeReportShare"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{mediaKey}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download a photo of a listing in scope
         * @description Minimum role: reporter.
         */
        get: operations["getMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/registration": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Assign a push token to the caller
         * @description Minimum role: reporter.
         */
        post: operations["registerDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/unregistration": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Remove one of the caller's push tokens
         * @description Minimum role: reporter.
         */
        post: operations["unregisterDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List account, access and sharing changes, newest first
         * @description Minimum role: admin.
         */
        get: operations["listAuditEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        Locale: "en" | "es";
        /** @enum {string} */
        UserRole: "admin" | "manager" | "reporter";
        /** @enum {string} */
        TurnoverStatus: "retake" | "needs_review" | "in_progress" | "ready";
        /** @enum {string} */
        RoomType: "bedroom" | "bathroom" | "kitchen" | "living" | "outdoor" | "other";
        /** @enum {string} */
        ReviewCategory: "needs_decision" | "all_passed" | "waiting_for_retake";
        /** @enum {string} */
        AuditCategory: "organization" | "account" | "access" | "sharing";
        /** @description RFC 9457 problem details. `code` is stable. */
        Problem: {
            title: string;
            status: number;
            code: components["schemas"]["ErrorCode"];
            detail: string;
            errors?: {
                path: string;
                message: string;
            }[];
        };
        /** @enum {string} */
        ErrorCode: "access_token_invalid" | "access_token_stale" | "account_deactivated" | "additional_reference_limit_reached" | "admin_required" | "assignee_invalid" | "credentials_invalid" | "csv_column_duplicate" | "csv_empty" | "csv_encoding_invalid" | "csv_header_missing" | "csv_too_many_rows" | "current_password_incorrect" | "email_taken" | "forbidden" | "https_required" | "id_conflict" | "import_rows_invalid" | "inspection_approved" | "inspection_not_approved" | "inspection_not_submitted" | "inspection_submitted" | "internal_error" | "invalid_request" | "last_administrator" | "listing_deleted" | "listing_name_taken" | "not_found" | "password_change_required" | "password_unchanged" | "photo_corrupt" | "photo_empty" | "photo_not_eligible" | "photo_too_dark" | "photo_too_large" | "photo_too_many_pixels" | "photo_unsupported_format" | "rate_limited" | "references_incomplete" | "refresh_token_invalid" | "request_too_large" | "reset_code_invalid" | "retake_closed" | "revision_mismatch" | "room_limit_reached" | "room_order_outdated" | "room_status_invalid" | "rooms_incomplete" | "rooms_unresolved" | "setup_link_invalid" | "shot_limit_reached" | "subscription_canceled" | "subscription_not_resumable" | "successor_invalid" | "temporary_password_expired";
        Session: {
            accessToken: string;
            /** @description Lifetime of accessToken in seconds. */
            expiresIn: number;
            user: components["schemas"]["CurrentUser"];
            refreshToken: string;
        };
        CurrentUser: {
            /** Format: uuid */
            id: string;
            displayName: string;
            email: string;
            role: components["schemas"]["UserRole"];
            scopeAll: boolean;
            /** @description The user's chosen listings within the caller's scope. Ignore if scopeAll. */
            listingCount: number;
            locale: components["schemas"]["Locale"];
            deletionRequestedAt: string | null;
            mustChangePassword: boolean;
            deletionDueAt: string | null;
            /** @description If true, a deletion request should name a successor. */
            isLastAdministrator: boolean;
            organization: {
                /** Format: uuid */
                id: string;
                name: string;
                subscriptionStatus: components["schemas"]["SubscriptionStatus"];
            };
        };
        /** @enum {string} */
        SubscriptionStatus: "active" | "past_due" | "canceled";
        ConsoleSession: {
            accessToken: string;
            /** @description Lifetime of accessToken in seconds. */
            expiresIn: number;
            user: components["schemas"]["CurrentUser"];
        };
        User: {
            /** Format: uuid */
            id: string;
            displayName: string;
            email: string;
            role: components["schemas"]["UserRole"];
            scopeAll: boolean;
            /** @description The user's chosen listings within the caller's scope. Ignore if scopeAll. */
            listingCount: number;
            locale: components["schemas"]["Locale"];
            deletionRequestedAt: string | null;
            active: boolean;
            /** @description Null once the user has set a password. */
            temporaryPasswordExpiresAt: string | null;
            /** Format: date-time */
            createdAt: string;
            actions: components["schemas"]["UserActions"];
        };
        UserActions: {
            /** @description Set scopeAll, and set role to manager or reporter. */
            canChangeAccess: boolean;
            /** @description Add and remove chosen listings. */
            canAssignListings: boolean;
            /** @description Grant or remove the admin role. */
            canChangeAdminRole: boolean;
            /** @description Deactivate or reactivate. */
            canChangeActive: boolean;
            canResetPassword: boolean;
        };
        UserWithPassword: {
            user: components["schemas"]["User"];
            /** @description Returned only once. */
            temporaryPassword: string;
        };
        UserListing: {
            /** Format: uuid */
            id: string;
            name: string;
            isChosen: boolean;
        };
        ListingUser: {
            /** Format: uuid */
            id: string;
            displayName: string;
            email: string;
            role: components["schemas"]["UserRole"];
            scopeAll: boolean;
            hasAccess: boolean;
            /** @description The caller can add the user to this listing or remove them. */
            canChangeAccess: boolean;
        };
        UserImportPreview: {
            rows: components["schemas"]["UserImportRow"][];
            ignoredColumns: string[];
        };
        UserImportRow: {
            /** @description As a spreadsheet numbers it, counting title and blank rows. */
            rowNumber: number;
            displayName: string;
            email: string;
            role: components["schemas"]["UserRole"];
            scopeAll: boolean;
            listings: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
            locale: components["schemas"]["Locale"];
            errors: components["schemas"]["UserImportError"][];
        };
        UserImportError: {
            code: components["schemas"]["UserImportErrorCode"];
            /** @description The text that caused the error, or an empty string. */
            value: string;
        };
        /** @enum {string} */
        UserImportErrorCode: "quote_invalid" | "cell_without_header" | "name_missing" | "name_too_long" | "email_missing" | "email_invalid" | "email_duplicate" | "email_taken" | "role_invalid" | "language_invalid" | "listing_not_found" | "too_many_listings";
        DeletionRequest: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            email: string;
            role: components["schemas"]["UserRole"];
            /** Format: date-time */
            requestedAt: string;
            /** Format: date-time */
            dueAt: string;
            /** @description The user is the only active administrator. */
            cancelsSubscription: boolean;
        };
        Organization: {
            /** Format: uuid */
            id: string;
            name: string;
            subscriptionStatus: components["schemas"]["SubscriptionStatus"];
            /** Format: date-time */
            createdAt: string;
            actions: {
                canCancelSubscription: boolean;
                canResumeSubscription: boolean;
            };
        };
        ListingSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            timezone: string;
            coverPhoto: components["schemas"]["StoredPhoto"] | null;
            roomCount: number;
            isReferenceSetComplete: boolean;
            lastInspection: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "in_progress" | "submitted" | "needs_retake" | "approved";
                /** Format: date-time */
                startedAt: string;
                submittedAt: string | null;
            } | null;
            turnoverStatus: components["schemas"]["TurnoverStatus"] | null;
            /** @description Flagged rooms that await a Manager's decision. */
            flaggedRoomCount: number;
        };
        StoredPhoto: {
            mediaKey: string;
            width: number;
            height: number;
        };
        Listing: {
            /** Format: uuid */
            id: string;
            name: string;
            addressNote: string | null;
            timezone: string;
            snapshot: {
                /** Format: uuid */
                id: string;
                rooms: components["schemas"]["SnapshotRoom"][];
            };
            isReferenceSetComplete: boolean;
            additionalReferences: components["schemas"]["AdditionalReference"][];
            /** @description The newest five that were submitted. */
            recentInspections: components["schemas"]["ListingInspection"][];
            /** @description Those in progress, newest first. */
            runningInspections: components["schemas"]["ListingInspection"][];
            actions: {
                canStartInspection: boolean;
                canEdit: boolean;
                canCopy: boolean;
            };
        };
        SnapshotRoom: {
            /** Format: uuid */
            id: string;
            name: string;
            type: components["schemas"]["RoomType"];
            shots: components["schemas"]["SnapshotShot"][];
        };
        SnapshotShot: {
            mediaKey: string;
            width: number;
            height: number;
            /** Format: uuid */
            id: string;
            caption: string;
            ignoreRegions: components["schemas"]["Box"][];
        };
        /** @description A rectangle in 0-1 coordinates of a photo. */
        Box: {
            x: number;
            y: number;
            w: number;
            h: number;
        };
        AdditionalReference: {
            mediaKey: string;
            width: number;
            height: number;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            referenceShotId: string;
            /** Format: date-time */
            createdAt: string;
        };
        ListingInspection: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "in_progress" | "submitted" | "needs_retake" | "approved";
            /** Format: date-time */
            startedAt: string;
            submittedAt: string | null;
            reporter: components["schemas"]["Person"];
            canOpen: boolean;
        };
        Person: {
            /** Format: uuid */
            id: string;
            displayName: string;
        };
        ListingCounts: {
            all: number;
            retake: number;
            needs_review: number;
            in_progress: number;
            ready: number;
        };
        CopyJob: {
            /** Format: uuid */
            id: string;
            isFinished: boolean;
            createdCount: number;
            targets: {
                name: string;
                /** @enum {string} */
                status: "pending" | "created" | "name_taken" | "failed";
                createdListingId: string | null;
            }[];
        };
        Timezone: {
            /** @example Europe/Madrid */
            id: string;
            /** @example Central European Time */
            name: string;
            country: string;
            cities: string[];
            standardOffsetMinutes: number;
        };
        Inspection: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "in_progress" | "submitted" | "needs_retake" | "approved";
            revision: number;
            listing: components["schemas"]["InspectedListing"];
            reporter: components["schemas"]["Person"];
            /** Format: date */
            localDate: string;
            /** Format: date-time */
            startedAt: string;
            submittedAt: string | null;
            approvedAt: string | null;
            discardedAt: string | null;
            flaggedRoomCount: number;
            /** @description Rooms that are neither passed nor accepted. */
            unresolvedRoomCount: number;
            hasProblemReports: boolean;
            /** @description The listing's references have changed since the snapshot. */
            isSnapshotOutdated: boolean;
            /** Format: uuid */
            snapshotId: string;
            approvedBy: components["schemas"]["Person"] | null;
            /** @description The phone's clock minus the server's, if it exceeded 5 minutes in either direction. */
            clockOffsetMinutes: number | null;
            roomChecks: components["schemas"]["RoomCheck"][];
            problemReports: components["schemas"]["ProblemReport"][];
            actions: {
                canResume: boolean;
                canDiscard: boolean;
                canReview: boolean;
                canApprove: boolean;
                canShare: boolean;
            };
        };
        InspectedListing: {
            /** Format: uuid */
            id: string;
            name: string;
            timezone: string;
            deletedAt: string | null;
        };
        RoomCheck: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            roomId: string;
            name: string;
            /** @enum {string} */
            type: "bedroom" | "bathroom" | "kitchen" | "living" | "outdoor" | "other";
            /** @enum {string} */
            status: "pending" | "comparing" | "passed" | "flagged" | "accepted" | "retake_requested" | "error";
            score: number | null;
            shots: components["schemas"]["ShotCheck"][];
            acceptance: {
                acceptedBy: components["schemas"]["Person"];
                /** Format: date-time */
                acceptedAt: string;
                note: string | null;
            } | null;
            retakeRequests: components["schemas"]["RetakeSummary"][];
            actions: {
                canAccept: boolean;
                canRequestRetake: boolean;
                canChangeRetake: boolean;
            };
        };
        ShotCheck: {
            mediaKey: string;
            width: number;
            height: number;
            /** Format: uuid */
            id: string;
            caption: string;
            ignoreRegions: components["schemas"]["Box"][];
            /** @description The photo that counts. */
            latestPhoto: components["schemas"]["CheckPhoto"] | null;
            /** @description Every attempt, oldest first, late photos included. */
            photos: components["schemas"]["CheckPhoto"][];
            actions: {
                canRememberPhoto: boolean;
                canPromotePhoto: boolean;
            };
        };
        CheckPhoto: {
            /** Format: uuid */
            id: string;
            mediaKey: string;
            width: number;
            height: number;
            attempt: number;
            /** @description It arrived when its room no longer took photos, and changed no status. */
            isLate: boolean;
            retakeRequestId: string | null;
            capturedBy: components["schemas"]["Person"];
            /** Format: date-time */
            capturedAt: string;
            /** Format: date-time */
            uploadedAt: string;
            /** @enum {string} */
            comparisonStatus: "comparing" | "passed" | "flagged" | "error";
            /** @description The comparison failed and will run again. */
            isRetryPending: boolean;
            score: number | null;
            findings: components["schemas"]["Finding"][];
            /** @description Row-major 3x3 homography from 0-1 reference coordinates to 0-1 check photo coordinates. */
            transform: number[] | null;
            /** @description The additional reference that `score` and `findings` come from, if not the main one. */
            matchedReference: {
                mediaKey: string;
                width: number;
                height: number;
                /** Format: date-time */
                createdAt: string;
                /** @description Row-major 3x3 homography from 0-1 reference coordinates to 0-1 check photo coordinates. */
                transform: number[] | null;
            } | null;
        };
        /** @description A box in 0-1 coordinates of the check photo. */
        Finding: {
            /** Format: uuid */
            id: string;
            x: number;
            y: number;
            w: number;
            h: number;
            /** @enum {string} */
            severity: "minor" | "major";
            /** @enum {string} */
            label: "region_changed" | "view_mismatch";
        };
        RetakeSummary: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "open" | "fulfilled" | "canceled";
            reason: string;
            requestedBy: components["schemas"]["Person"];
            assignedTo: components["schemas"]["Person"];
            /** Format: date-time */
            createdAt: string;
            fulfilledAt: string | null;
        };
        ProblemReport: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            roomId: string;
            /** @enum {string} */
            kind: "note" | "damage" | "lost_item" | "low_supplies";
            note: string;
            photo: components["schemas"]["StoredPhoto"] | null;
            reportedBy: components["schemas"]["Person"];
            /** Format: date-time */
            reportedAt: string;
        };
        /** @description The record with this id is durable. Repeating the request is safe. */
        Acknowledgement: {
            /** Format: uuid */
            id: string;
        };
        InspectionSummary: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "in_progress" | "submitted" | "needs_retake" | "approved";
            revision: number;
            listing: components["schemas"]["InspectedListing"];
            reporter: components["schemas"]["Person"];
            /** Format: date */
            localDate: string;
            /** Format: date-time */
            startedAt: string;
            submittedAt: string | null;
            approvedAt: string | null;
            discardedAt: string | null;
            flaggedRoomCount: number;
            /** @description Rooms that are neither passed nor accepted. */
            unresolvedRoomCount: number;
            hasProblemReports: boolean;
            /** @description The listing's references have changed since the snapshot. */
            isSnapshotOutdated: boolean;
            coverMediaKey: string;
        };
        RetakeRequest: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "open" | "fulfilled" | "canceled";
            reason: string;
            requestedBy: components["schemas"]["Person"];
            assignedTo: components["schemas"]["Person"];
            /** Format: date-time */
            createdAt: string;
            fulfilledAt: string | null;
            /** Format: uuid */
            inspectionId: string;
            listing: components["schemas"]["InspectedListing"];
            room: components["schemas"]["SnapshotRoom"];
            /** @description Shots that already have a photo for this request. */
            retakenShotIds: string[];
            /** @description The lowest-scoring of the photos that the Manager sent back. */
            photo: {
                mediaKey: string;
                width: number;
                height: number;
                findings: components["schemas"]["Finding"][];
            };
        };
        Overview: {
            days: {
                /** Format: date */
                date: string;
                /** @description Submitted inspections with this localDate. */
                inspectionCount: number;
                /** @description Of those, the ones with no flag or retake after submission. */
                firstTimePassCount: number;
            }[];
            openRetakeCount: number;
            mostFlaggedRooms: {
                /** Format: uuid */
                roomId: string;
                roomName: string;
                listingName: string;
                flaggedCount: number;
            }[];
        };
        ReportShare: {
            /** Format: uuid */
            id: string;
            includeProblemReports: boolean;
            createdBy: components["schemas"]["Person"];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
        };
        AuditEvent: {
            id: number;
            action: components["schemas"]["AuditAction"];
            category: components["schemas"]["AuditCategory"];
            /** @description Null for a scheduled job or the system administrator. */
            actor: components["schemas"]["Person"] | null;
            targetUser: components["schemas"]["Person"] | null;
            listing: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            inspectionId: string | null;
            previousValue: components["schemas"]["AuditValue"] | null;
            newValue: components["schemas"]["AuditValue"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        AuditAction: "organization_created" | "organization_renamed" | "subscription_changed" | "user_created" | "user_renamed" | "email_changed" | "user_deactivated" | "user_reactivated" | "password_changed" | "password_reset" | "temporary_password_issued" | "deletion_requested" | "deletion_completed" | "role_changed" | "scope_changed" | "listing_access_granted" | "listing_access_revoked" | "report_shared" | "report_share_revoked" | "history_exported";
        /** @enum {string} */
        AuditValue: "admin" | "manager" | "reporter" | "active" | "past_due" | "canceled" | "all_listings" | "chosen_listings";
    };
    responses: {
        /** @description Error */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    refreshToken: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    refreshToken: string;
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    signInToConsole: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsoleSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    refreshConsoleSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsoleSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    signOutOfConsole: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Not required while mustChangePassword is true. */
                    currentPassword?: string;
                    newPassword: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    code: string;
                    newPassword: string;
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    locale: components["schemas"]["Locale"];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listUsers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                role?: components["schemas"]["UserRole"];
                active?: "true" | "false";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["User"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    displayName: string;
                    email: string;
                    role: components["schemas"]["UserRole"];
                    scopeAll: boolean;
                    listingIds?: string[];
                    locale?: components["schemas"]["Locale"];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserWithPassword"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    role?: components["schemas"]["UserRole"];
                    scopeAll?: boolean;
                    addListingIds?: string[];
                    removeListingIds?: string[];
                    displayName?: string;
                    email?: string;
                    locale?: components["schemas"]["Locale"];
                    active?: boolean;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    resetUserPassword: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserWithPassword"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateUserAccess: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    role?: components["schemas"]["UserRole"];
                    scopeAll?: boolean;
                    addListingIds?: string[];
                    removeListingIds?: string[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listUserListings: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                isChosen?: "true" | "false";
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["UserListing"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listListingUsers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                role?: components["schemas"]["UserRole"];
                hasAccess?: "true" | "false";
            };
            header?: never;
            path: {
                listingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ListingUser"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    previewUserImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Up to 500 rows. Required columns: Name (or First name and Last name), Email. Optional columns: Role (default Reporter), Listings ("All" or names separated by semicolons; default none), Language (default English). */
                    csv: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserImportPreview"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    importUsers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Up to 500 rows. Required columns: Name (or First name and Last name), Email. Optional columns: Role (default Reporter), Listings ("All" or names separated by semicolons; default none), Language (default English). */
                    csv: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["UserWithPassword"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    requestDataDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description For an administrator: an active user who becomes one at once.
                     */
                    successorId?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listDeletionRequests: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DeletionRequest"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    completeDeletionRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    verifySetupLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    setupToken: string;
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    setupToken: string;
                    organizationName: string;
                    displayName: string;
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsoleSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateSubscription: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    action: "cancel" | "resume";
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listListings: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                turnoverStatus?: components["schemas"]["TurnoverStatus"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ListingSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createListing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    addressNote?: string | null;
                    timezone: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    countListings: {
        parameters: {
            query?: {
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingCounts"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    addressNote?: string | null;
                    timezone: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    findTakenListingNames: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    names: string[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        takenNames: string[];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    copyListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    names: string[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CopyJob"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getCopyJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                copyJobId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CopyJob"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listTimezones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Timezone"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createRoom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    type: components["schemas"]["RoomType"];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SnapshotRoom"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateRoom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
                roomId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    type: components["schemas"]["RoomType"];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SnapshotRoom"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteRoom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
                roomId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    reorderRooms: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    roomIds: string[];
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadReferenceShot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
                roomId: string;
                shotId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    caption: string;
                    /** Format: date-time */
                    capturedAt: string;
                    /** Format: date-time */
                    deviceTime: string;
                    /** Format: uuid */
                    replacesShotId?: string;
                    /**
                     * Format: binary
                     * @description At most 25 MB and 64 megapixels.
                     */
                    photo: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SnapshotShot"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteReferenceShot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
                roomId: string;
                shotId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateReferenceShot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
                roomId: string;
                shotId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    caption?: string;
                    ignoreRegions?: {
                        x: number;
                        y: number;
                        w: number;
                        h: number;
                    }[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SnapshotShot"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteAdditionalReference: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: string;
                additionalReferenceId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getInspection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    startInspection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    listingId: string;
                    /** Format: uuid */
                    snapshotId: string;
                    /** Format: date-time */
                    startedAt: string;
                    /**
                     * Format: date-time
                     * @description The phone's clock when it sent the request.
                     */
                    deviceTime: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadCheckPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    referenceShotId: string;
                    /** Format: uuid */
                    retakeRequestId?: string;
                    /** Format: date-time */
                    capturedAt: string;
                    /**
                     * Format: date-time
                     * @description The phone's clock when it sent the request.
                     */
                    deviceTime: string;
                    /**
                     * Format: binary
                     * @description At most 25 MB and 64 megapixels.
                     */
                    photo: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createProblemReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
                problemReportId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    roomId: string;
                    /** @enum {string} */
                    kind: "note" | "damage" | "lost_item" | "low_supplies";
                    note: string;
                    /** Format: date-time */
                    reportedAt: string;
                    /**
                     * Format: date-time
                     * @description The phone's clock when it sent the request.
                     */
                    deviceTime: string;
                    /**
                     * Format: binary
                     * @description At most 25 MB and 64 megapixels.
                     */
                    photo?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    submitInspection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date-time */
                    submittedAt: string;
                    /**
                     * Format: date-time
                     * @description The phone's clock when it sent the request.
                     */
                    deviceTime: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    discardInspection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    acceptRoomCheck: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
                roomCheckId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The `revision` of the inspection that the Manager was viewing. */
                    expectedRevision: number;
                    note?: string;
                    /** @description Latest photos of the room to keep as additional references. */
                    rememberedPhotoIds?: string[];
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    approveInspection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The `revision` of the inspection that the Manager was viewing. */
                    expectedRevision: number;
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    promoteCheckPhotos: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    photoIds: string[];
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listReviewQueue: {
        parameters: {
            query: {
                cursor?: string;
                limit?: number;
                category: components["schemas"]["ReviewCategory"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InspectionSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getReviewQueueCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        needs_decision: number;
                        all_passed: number;
                        waiting_for_retake: number;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listPassedInspections: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        approvals: {
                            /** @description The `revision` of the inspection that the Manager was viewing. */
                            expectedRevision: number;
                            /** Format: uuid */
                            inspectionId: string;
                        }[];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    approveInspections: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    approvals: {
                        /** @description The `revision` of the inspection that the Manager was viewing. */
                        expectedRevision: number;
                        /** Format: uuid */
                        inspectionId: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        approvedCount: number;
                        /** @description Inspections that changed after they were listed, and still await approval. */
                        changedInspections: {
                            /** Format: uuid */
                            id: string;
                            listingName: string;
                        }[];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    requestRetake: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
                roomCheckId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The `revision` of the inspection that the Manager was viewing. */
                    expectedRevision: number;
                    reason: string;
                    /**
                     * Format: uuid
                     * @description Defaults to the inspection's Reporter.
                     */
                    assigneeId?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listRetakeAssignees: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Person"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listRetakeRequests: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RetakeRequest"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getRetakeRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                retakeRequestId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RetakeRequest"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    cancelRetake: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                retakeRequestId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    reassignRetake: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                retakeRequestId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    assigneeId: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listInspections: {
        parameters: {
            query?: {
                /** @description Part of a listing's or a Reporter's name. */
                search?: string;
                listingId?: string;
                reporterId?: string;
                status?: "in_progress" | "submitted" | "needs_retake" | "approved";
                fromDate?: string;
                toDate?: string;
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InspectionSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    exportInspections: {
        parameters: {
            query?: {
                /** @description Part of a listing's or a Reporter's name. */
                search?: string;
                listingId?: string;
                reporterId?: string;
                status?: "in_progress" | "submitted" | "needs_retake" | "approved";
                fromDate?: string;
                toDate?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getOverview: {
        parameters: {
            query: {
                /** @description A date in each listing's own timezone, inclusive. */
                fromDate: string;
                /** @description A date in each listing's own timezone, inclusive. */
                toDate: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Overview"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getReport: {
        parameters: {
            query?: {
                includeProblemReports?: "true" | "false";
            };
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        html: string;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listReportShares: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ReportShare"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createReportShare: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inspectionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default false */
                    includeProblemReports?: boolean;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        includeProblemReports: boolean;
                        createdBy: components["schemas"]["Person"];
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        expiresAt: string;
                        /**
                         * Format: uri
                         * @description Returned only here, because the server stores a hash of its token.
                         */
                        url: string;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    revokeReportShare: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reportShareId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getMedia: {
        parameters: {
            query?: {
                size?: "thumbnail" | "medium" | "full";
            };
            header?: never;
            path: {
                mediaKey: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The FCM registration token or the APNs device token. */
                    token: string;
                    /** @enum {string} */
                    platform: "ios" | "android";
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    unregisterDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The FCM registration token or the APNs device token. */
                    token: string;
                };
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listAuditEvents: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                category?: components["schemas"]["AuditCategory"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AuditEvent"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}
