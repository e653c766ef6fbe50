rules_version = '2';

// Whatever no rule allows is denied, including signInCodes and rateLimits.
// The functions use the Admin SDK, which these rules do not restrict.
service cloud.firestore {
  match /databases/{database}/documents {
    function isVerifiedOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && request.auth.token.get('email_verified', false) == true;
    }

    // The length limit equals MAX_DISPLAY_NAME_LENGTH in src/domain/account.ts.
    function isDisplayNameUpdate() {
      let profile = request.resource.data;
      return profile.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && profile.displayName is string
        && profile.displayName.size() <= 80;
    }

    match /users/{userId} {
      allow update: if isVerifiedOwner(userId) && isDisplayNameUpdate();
    }

    match /users/{userId}/{descendantPath=**} {
      allow read: if isVerifiedOwner(userId);
    }
  }
}
