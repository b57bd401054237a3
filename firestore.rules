rules_version = '2';

// Whatever no rule allows is denied. A client writes only documents that it owns; statuses, roles,
// counters and Premium are written by Cloud Functions. See docs/data-model.md.
// The numbers repeat domain/src/limits.ts, and tests/rules checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- The caller

    // Custom tokens are issued only for a verified e-mail code.
    function isSignedIn() {
      return request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isOwner(userId) {
      return isSignedIn()
        && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, so every write checks for a tombstone.
    function isActiveOwner(userId) {
      return isOwner(userId)
        && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
    }

    // These getters fail on a missing document, and a condition that fails grants nothing.
    function getOwnProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getOwnParticipation(activityId) {
      return get(/databases/$(database)/documents/activities/$(activityId)/participations/$(request.auth.uid)).data;
    }

    function getOwnMembership(groupId) {
      return get(/databases/$(database)/documents/groups/$(groupId)/members/$(request.auth.uid)).data;
    }

    // Includes the organiser, whose participation is always accepted.
    function isAccepted(activityId) {
      return isSignedIn()
        && getOwnParticipation(activityId).status == 'accepted';
    }

    function isGroupMember(groupId) {
      return isSignedIn()
        && getOwnMembership(groupId).status == 'active';
    }

    // ---- Field values

    // White space and zero-width characters only.
    function getBlankPattern() {
      return '[\\s\\v\\p{Z}\\x{200B}-\\x{200D}\\x{2060}\\x{FEFF}]*';
    }

    // Counts code points, as the input schemas do; `size()` alone counts an emoji twice.
    // It fails on any type but a string.
    function getLength(text) {
      return text.replace('(?s).', '.').size();
    }

    function isText(value, maxLength) {
      return getLength(value) <= maxLength
        && !value.matches(getBlankPattern());
    }

    function isAlias(value) {
      return isText(value, 30)
        && getLength(value) >= 2;
    }

    function isCoordinate(value, maxDegrees) {
      return value >= -maxDegrees
        && value <= maxDegrees;
    }

    function isEmailAddress(value) {
      return value.size() <= 254
        && value.matches('[^@\\s]+@[^@\\s]+');
    }

    function isUnset(data, field) {
      return data.get(field, null) == null;
    }

    // Rules have no loop, so the elements are joined and checked as lines. Splitting gives the
    // list back only if every element is a string of one line.
    function isSportList(sports) {
      let lines = sports.join('\n');
      return sports.size() <= 20
        && lines.split('\n') == sports
        && !lines.matches('(?s).*[^\\n]{31}.*')
        && !lines.matches('(?ms).*^' + getBlankPattern() + '$.*');
    }

    function isCategoryList(categories) {
      let allCategories = ['requests', 'changes', 'reminders', 'messages', 'carpool', 'groups'];
      return categories.hasOnly(allCategories)
        && categories.size() <= allCategories.size();
    }

    // The id follows `idSchema`: a report could not name a message with any other id.
    function isOwnNewMessage(messageId, message) {
      return isActiveOwner(message.senderId)
        && messageId.matches('[A-Za-z0-9][\\w-]{0,127}')
        && message.keys().hasOnly(['senderId', 'senderAlias', 'body', 'sentAt'])
        && message.senderAlias == getOwnProfile().alias
        && isText(message.body, 2000)
        && message.sentAt == request.time;
    }

    // ---- A member's own data

    match /users/{userId} {
      function getEditableFields() {
        return [
          'id', 'alias', 'sports', 'level', 'homeLat', 'homeLon', 'homeLabel', 'phone',
          'contactEmail', 'locale', 'mutedCategories'
        ];
      }

      function isValidProfile(user) {
        return user.get('id', userId) == userId
          && isAlias(user.alias)
          && (user.sports == [] || isSportList(user.sports))
          && user.level in ['beginner', 'intermediate', 'advanced', 'expert']
          && (isUnset(user, 'homeLat') || isCoordinate(user.homeLat, 90))
          && (isUnset(user, 'homeLon') || isCoordinate(user.homeLon, 180))
          && (isUnset(user, 'homeLabel') || isText(user.homeLabel, 200))
          && (isUnset(user, 'phone') || user.phone.matches('[+][0-9]{6,15}'))
          && (isUnset(user, 'contactEmail') || isEmailAddress(user.contactEmail))
          && user.get('locale', 'fr') in ['fr', 'en']
          && isCategoryList(user.get('mutedCategories', []));
      }

      allow get: if isOwner(userId);
      allow create: if isActiveOwner(userId)
        && request.resource.data.keys().hasOnly(getEditableFields().concat(['createdAt']))
        && request.resource.data.createdAt == request.time
        && isValidProfile(request.resource.data);
      allow update: if isActiveOwner(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(getEditableFields())
        && isValidProfile(request.resource.data);

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
        allow update: if isActiveOwner(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
          && request.resource.data.readAt is timestamp;
      }

      match /blockedUsers/{blockedUserId} {
        allow read: if isOwner(userId);
        // `update` lets a repeated block succeed.
        allow create, update: if isActiveOwner(userId)
          && blockedUserId != userId
          && request.resource.data.keys().hasOnly(['blockedUserId', 'alias', 'createdAt'])
          && request.resource.data.blockedUserId == blockedUserId
          && isAlias(request.resource.data.alias)
          && request.resource.data.createdAt == request.time;
        allow delete: if isActiveOwner(userId);
      }

      match /threadStates/{threadId} {
        function isValidThreadState(state) {
          return state.keys().hasOnly(['lastReadAt', 'isMuted'])
            && (isUnset(state, 'lastReadAt') || state.lastReadAt is timestamp)
            && state.get('isMuted', false) is bool;
        }

        allow read: if isOwner(userId);
        allow create, update: if isActiveOwner(userId)
          && isValidThreadState(request.resource.data);
      }
    }

    match /subscriptions/{userId} {
      allow get: if isOwner(userId);
    }

    match /{path=**}/participations/{userId} {
      allow list: if isOwner(resource.data.userId);
    }

    match /{path=**}/members/{userId} {
      allow list: if isOwner(resource.data.userId);
    }

    match /{path=**}/seats/{userId} {
      allow list: if isOwner(resource.data.userId);
    }

    // ---- Activities

    match /activities/{activityId} {
      function isChatWritable() {
        let activity = get(/databases/$(database)/documents/activities/$(activityId)).data;
        return request.time < activity.endAt + duration.value(7, 'd');
      }

      // A missing activity is readable, so that the app can tell it from a members-only one.
      function isVisibleToCaller() {
        return resource == null
          || resource.data.visibility == 'public'
          || getOwnParticipation(activityId).status in ['pending', 'accepted']
          || isGroupMember(resource.data.groupId);
      }

      allow get: if isSignedIn()
        && isVisibleToCaller();
      // Equality only: `!=` or a default value would let a query return members-only outings.
      allow list: if isSignedIn()
        && (resource.data.isListed == true || isGroupMember(resource.data.groupId));

      match /private/details {
        allow get: if isAccepted(activityId);
      }

      // Other members get the same denial for a missing document as for one that is hidden.
      match /participations/{userId} {
        allow get: if isOwner(userId);
        allow read: if isAccepted(activityId)
          && (getOwnParticipation(activityId).role == 'organiser' || resource.data.status == 'accepted');
      }

      match /messages/{messageId} {
        allow read: if isAccepted(activityId);
        allow create: if isAccepted(activityId)
          && isChatWritable()
          && isOwnNewMessage(messageId, request.resource.data);
      }

      match /carpoolOffers/{offerId} {
        allow read: if isAccepted(activityId);

        match /seats/{userId} {
          allow read: if isAccepted(activityId);
        }
      }
    }

    // ---- Groups

    match /groups/{groupId} {
      allow read: if isSignedIn();

      match /members/{userId} {
        allow get: if isOwner(userId);
        allow read: if isGroupMember(groupId)
          && (getOwnMembership(groupId).role == 'admin' || resource.data.status == 'active');
      }

      match /messages/{messageId} {
        allow read: if isGroupMember(groupId);
        allow create: if isGroupMember(groupId)
          && isOwnNewMessage(messageId, request.resource.data);
      }
    }
  }
}
