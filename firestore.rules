rules_version = '2';

// Whatever is not allowed here is denied; the functions use the Admin SDK, which bypasses these rules.
// The limits and enums repeat functions/domain/{limits,catalog,spots}.js, and tests/rules/ fails if they differ.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Caller

    function isCaller(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role;
    }

    // An ID token outlives a deletion request by up to an hour, so every write checks the user document.
    // A batch reads it once: repeated calls are cached and do not count towards the access-call limit.
    function canWriteAs(uid) {
      return isCaller(uid) && getData('users', uid).deletionRequestedAt == null;
    }

    function isParticipant(data) {
      return isCaller(data.riderId) || isCaller(data.providerId);
    }

    // A missing document has no owner field, so its id decides who may learn that it is missing.
    function isMissingWithCallerPrefix(id) {
      let prefix = request.auth.uid + '_';
      return resource == null && id[0:prefix.size()] == prefix;
    }

    function isMissingWithCallerSuffix(id) {
      let suffix = '_' + request.auth.uid;
      return resource == null && id[id.size() - suffix.size():id.size()] == suffix;
    }

    // Values

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function hasExactKeys(value, keys) {
      return value is map && value.keys().toSet() == keys.toSet();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntegerInRange(value, min, max) {
      return value is int && isNumberInRange(value, min, max);
    }

    function isSubset(value, allowedValues) {
      return value is list && value.hasOnly(allowedValues) && value.size() == value.toSet().size();
    }

    // A client-chosen id must pass the callables' idSchema, also as the prefix of a slot id.
    function isValidId(id) {
      return id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function getLanguages() {
      return ['en', 'ar', 'de', 'fr', 'es', 'it', 'ru', 'pl', 'nl', 'pt', 'cs', 'tr'];
    }

    function getSpotCodes() {
      return [
        'el-gouna', 'hurghada-magawish', 'soma-bay', 'abu-soma-bay', 'ras-soma-bay',
        'safaga', 'dahab', 'marsa-alam-tulip', 'marsa-alam-el-naaba', 'lahami-bay'
      ];
    }

    function isVerified(provider) {
      return provider.verificationStatus == 'verified';
    }

    // Accounts and providers

    match /users/{uid} {
      // Rules cannot iterate over a list, so the items are checked as one joined string.
      function isValidBlockList(userIds) {
        return userIds is list
          && userIds.size() <= 200
          && userIds.join('').matches('[A-Za-z0-9_-]*')
          && userIds.join('').size() <= userIds.size() * 128;
      }

      function isValidAccount(user) {
        return isText(user.name, 1, 80) && user.locale in getLanguages() && isValidBlockList(user.blockedUserIds);
      }

      allow get: if isCaller(uid);
      allow update: if canWriteAs(uid)
        && changesOnly(['name', 'locale', 'blockedUserIds'])
        && isValidAccount(request.resource.data);
    }

    match /providers/{uid} {
      function isValidProfile(provider) {
        return provider.type in ['instructor', 'school', 'station']
          && isText(provider.displayName, 1, 80)
          && isText(provider.bio, 0, 2000)
          && isSubset(provider.spots, getSpotCodes())
          && isSubset(provider.languages, getLanguages())
          && isIntegerInRange(provider.instructorCount, 1, 50);
      }

      allow get: if isCaller(uid);
      allow read: if hasRole('verifier') || isVerified(resource.data);
      allow update: if hasRole('pro')
        && canWriteAs(uid)
        && changesOnly(['type', 'displayName', 'bio', 'spots', 'languages', 'instructorCount'])
        && (resource.data.verificationStatus == 'none' || request.resource.data.type == resource.data.type)
        && isValidProfile(request.resource.data);
    }

    match /documents/{documentId} {
      allow read: if hasRole('verifier') || isCaller(resource.data.providerId);
    }

    match /auditLog/{entryId} {
      allow read: if hasRole('verifier');
    }

    // Supply

    function canReadSupply(providerId) {
      return isCaller(providerId) || isVerified(getData('providers', providerId));
    }

    match /spots/{code} {
      allow read: if true;
    }

    match /listings/{listingId} {
      allow read: if true;
    }

    match /offers/{offerId} {
      function isValidMeetingPoint(meetingPoint) {
        return hasExactKeys(meetingPoint, ['lat', 'lng', 'note'])
          && isNumberInRange(meetingPoint.lat, -90, 90)
          && isNumberInRange(meetingPoint.lng, -180, 180)
          && isText(meetingPoint.note, 0, 200);
      }

      function getEditableKeys() {
        return [
          'title', 'description', 'level', 'languages', 'priceEgp',
          'maxRiders', 'policy', 'gearIncluded', 'meetingPoint', 'active'
        ];
      }

      function isValidOffer(offer) {
        return hasExactKeys(offer, getEditableKeys().concat(['providerId', 'spotCode', 'durationMin']))
          && offer.spotCode in getSpotCodes()
          && isText(offer.title, 1, 80)
          && isText(offer.description, 0, 2000)
          && offer.level in ['beginner', 'intermediate', 'advanced']
          && isSubset(offer.languages, getLanguages())
          && offer.languages.size() > 0
          && isIntegerInRange(offer.durationMin, 30, 600)
          && isIntegerInRange(offer.priceEgp, 50, 200000)
          && isIntegerInRange(offer.maxRiders, 1, 20)
          && offer.policy in ['flexible', 'moderate', 'strict']
          && offer.gearIncluded is bool
          && isValidMeetingPoint(offer.meetingPoint)
          && offer.active is bool;
      }

      function canSaveOffer(offer) {
        return hasRole('pro') && canWriteAs(offer.providerId) && isValidOffer(offer);
      }

      allow read: if canReadSupply(resource.data.providerId);
      allow create: if isValidId(offerId) && canSaveOffer(request.resource.data);
      allow update: if changesOnly(getEditableKeys()) && canSaveOffer(request.resource.data);
    }

    match /slots/{slotId} {
      allow read: if canReadSupply(resource.data.providerId);
    }

    // Bookings and money

    match /bookings/{bookingId} {
      allow read: if isParticipant(resource.data);
    }

    match /rescheduleRequests/{requestId} {
      allow read: if isParticipant(resource.data);
    }

    // The provider must not read these: a scan has to prove that the rider came.
    match /checkInCredentials/{bookingId} {
      allow get: if resource == null && isCaller(getData('bookings', bookingId).riderId);
      allow read: if isCaller(resource.data.riderId);
    }

    match /payments/{paymentId} {
      allow read: if isCaller(resource.data.riderId);
    }

    match /refunds/{refundId} {
      allow read: if isCaller(resource.data.riderId);
    }

    match /monthlySummaries/{summaryId} {
      allow get: if isMissingWithCallerPrefix(summaryId);
      allow read: if isCaller(resource.data.providerId);
    }

    match /reviews/{bookingId} {
      allow read: if true;
    }

    // Communication and safety

    match /messages/{messageId} {
      function hasBlocked(uid, otherUid) {
        return otherUid in getData('users', uid).blockedUserIds;
      }

      function canSendMessage(booking) {
        return isParticipant(booking)
          && booking.chatClosesAt != null
          && request.time <= booking.chatClosesAt
          && !hasBlocked(booking.riderId, booking.providerId)
          && !hasBlocked(booking.providerId, booking.riderId);
      }

      function isValidMessage(message) {
        return hasExactKeys(message, ['bookingId', 'senderId', 'text', 'sentAt'])
          && isValidId(message.bookingId)
          && isText(message.text, 1, 2000)
          && message.sentAt == request.time;
      }

      allow read: if isParticipant(getData('bookings', resource.data.bookingId));
      allow create: if isValidId(messageId)
        && isValidMessage(request.resource.data)
        && canWriteAs(request.resource.data.senderId)
        && canSendMessage(getData('bookings', request.resource.data.bookingId));
    }

    match /chatThreads/{threadId} {
      allow get: if isMissingWithCallerPrefix(threadId);
      allow read: if isCaller(resource.data.userId);
      allow update: if canWriteAs(resource.data.userId)
        && changesOnly(['unreadCount', 'readUntil'])
        && isIntegerInRange(request.resource.data.unreadCount, 0, 0)
        && (request.resource.data.get('readUntil', null) == null || request.resource.data.readUntil is timestamp);
    }

    match /notices/{noticeId} {
      allow read: if isCaller(resource.data.userId);
      allow update: if canWriteAs(resource.data.userId) && changesOnly(['read']) && request.resource.data.read is bool;
    }

    match /waitlist/{entryId} {
      // An away period that has not started yet counts: a search for those dates shows the provider as away.
      function hasWaitlist(provider) {
        return isVerified(provider) && provider.awayUntil != null;
      }

      function isValidEntry(entry) {
        return hasExactKeys(entry, ['providerId', 'riderId', 'createdAt', 'notifiedAt'])
          && entryId == entry.providerId + '_' + entry.riderId
          && entry.createdAt == request.time
          && entry.notifiedAt == null;
      }

      function isOwnEntry() {
        return isMissingWithCallerSuffix(entryId) || isCaller(resource.data.riderId);
      }

      allow get: if isOwnEntry();
      allow list: if isCaller(resource.data.riderId);
      allow create, update: if hasRole('rider')
        && isOwnEntry()
        && isValidEntry(request.resource.data)
        && canWriteAs(request.resource.data.riderId)
        && hasWaitlist(getData('providers', request.resource.data.providerId));
      allow delete: if isOwnEntry() && canWriteAs(request.auth.uid);
    }

    match /reports/{reportId} {
      allow read: if hasRole('verifier');
    }
  }
}
