rules_version = '2';

// Collections that are not listed here are read and written only by the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUserPath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    // An ID token outlives a deleted account, so access requires the user document.
    function hasAccount() {
      return request.auth != null && exists(getUserPath(request.auth.uid));
    }

    function isUser(userId) {
      return hasAccount()
        && request.auth.uid == userId;
    }

    function ownsStore(storeId) {
      return storeId is string
        && get(getUserPath(request.auth.uid)).data.storeId == storeId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value.trim().size() >= minLength
        && value.size() <= maxLength;
    }

    function isInteger(value, minimum, maximum) {
      return value is int
        && value >= minimum
        && value <= maximum;
    }

    function isPhone(value) {
      return value.matches('[6-9][0-9]{9}');
    }

    function hasCoordinates(data) {
      return math.abs(data.lat) <= 90
        && math.abs(data.lng) <= 180;
    }

    match /users/{userId} {
      // Readable after deletion, so that the user's other devices see it disappear.
      allow get: if request.auth.uid == userId;
      allow update: if isUser(userId)
        && changesOnly(['name', 'largeText', 'language'])
        && (request.resource.data.name == resource.data.name || isText(request.resource.data.name, 1, 60))
        && request.resource.data.largeText is bool
        && request.resource.data.language in ['en', 'hi'];
    }

    match /addresses/{addressId} {
      function isOwnValidAddress(data) {
        return isUser(data.userId)
          && data.keys().hasOnly(['userId', 'label', 'text', 'landmark', 'contactName', 'contactPhone', 'lat', 'lng', 'isDefault'])
          && isText(data.label, 1, 30)
          && isText(data.text, 1, 200)
          && isText(data.landmark, 0, 100)
          && isText(data.contactName, 0, 60)
          && (data.contactPhone == '' || isPhone(data.contactPhone))
          && hasCoordinates(data)
          && data.isDefault is bool;
      }

      allow read, delete: if isUser(resource.data.userId);
      allow create: if isOwnValidAddress(request.resource.data);
      allow update: if isUser(resource.data.userId)
        && isOwnValidAddress(request.resource.data);
    }

    match /deviceTokens/{tokenId} {
      allow read, delete: if isUser(resource.data.userId);
    }

    match /stores/{storeId} {
      function areOpeningTimes(times) {
        return times.keys().hasOnly(['openMinute', 'closeMinute'])
          && isInteger(times.openMinute, 0, 1439)
          && isInteger(times.closeMinute, 0, 1439);
      }

      function isValidStore(data) {
        return isText(data.name, 2, 60)
          && data.type in ['general', 'vegetable', 'meat', 'restaurant']
          && isPhone(data.phone)
          && isText(data.addressText, 1, 200)
          && hasCoordinates(data)
          && data.isOnline is bool
          && (data.offlineUntil == null || isInteger(data.offlineUntil, 0, request.time.toMillis() + 604800000))
          && isText(data.hours, 0, 60)
          && (data.openingTimes == null || areOpeningTimes(data.openingTimes))
          && (data.weeklyDayOff == null || isInteger(data.weeklyDayOff, 0, 6));
      }

      allow read: if hasAccount();
      allow update: if ownsStore(storeId)
        && changesOnly(['name', 'type', 'phone', 'addressText', 'lat', 'lng', 'isOnline', 'offlineUntil', 'hours', 'openingTimes', 'weeklyDayOff'])
        && isValidStore(request.resource.data);
    }

    // Catalogue sync reads items by updatedAt, so it must be server time and deletion is a tombstone.
    match /items/{itemId} {
      function isValidItem(data) {
        return isText(data.name, 1, 120)
          && isText(data.category, 0, 40)
          && isInteger(data.price, 1, 1000000)
          && isText(data.unit, 1, 30)
          && data.isLoose is bool
          && data.inStock is bool
          && data.isDeleted is bool
          && data.updatedAt == request.time;
      }

      allow read: if hasAccount();
      allow create: if ownsStore(request.resource.data.storeId)
        && itemId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
        && request.resource.data.keys().hasOnly(['storeId', 'name', 'category', 'price', 'unit', 'photoId', 'isLoose', 'inStock', 'isDeleted', 'updatedAt'])
        && request.resource.data.photoId == null
        && isValidItem(request.resource.data);
      allow update: if ownsStore(resource.data.storeId)
        && changesOnly(['name', 'category', 'price', 'unit', 'isLoose', 'inStock', 'isDeleted', 'updatedAt'])
        && isValidItem(request.resource.data);
    }

    match /blockedCustomers/{blockId} {
      allow read, delete: if ownsStore(resource.data.storeId);
      allow create, update: if ownsStore(request.resource.data.storeId)
        && request.resource.data.keys().hasOnly(['storeId', 'customerId', 'customerName'])
        && blockId == request.resource.data.storeId + '_' + request.resource.data.customerId
        && exists(getUserPath(request.resource.data.customerId))
        && isText(request.resource.data.customerName, 1, 60);
    }

    match /orders/{orderId} {
      allow read: if isUser(resource.data.customerId) || isUser(resource.data.ownerId);
    }

    match /reviews/{reviewId} {
      allow read: if hasAccount();
    }

    match /notificationRequests/{requestId} {
      allow read: if isUser(resource.data.recipientId);
    }
  }
}
