rules_version = '2';

// A client writes only its own cart. Everything else is written by functions, and whatever is not
// listed here cannot be read either.
service cloud.firestore {
  match /databases/{database}/documents/orgs/{orgId} {
    function record(collection, id) {
      return get(/databases/$(database)/documents/orgs/$(orgId)/$(collection)/$(id)).data;
    }

    function me() {
      return record('users', request.auth.uid);
    }

    // A token outlives a change by up to an hour, so the live user document must agree with it.
    function isActiveHere() {
      return request.auth != null
        && request.auth.token.get('orgId', null) == orgId
        && request.auth.token.active == true
        && me().active == true;
    }

    function isMember() {
      return isActiveHere() && me().role == request.auth.token.role;
    }

    function isAdmin() {
      return isMember() && request.auth.token.role == 'admin';
    }

    function isApprover() {
      return isMember() && request.auth.token.role == 'approver';
    }

    function isMe(userId) {
      return isMember() && request.auth.uid == userId;
    }

    function coversFor(approverId) {
      let delegation = record('delegations', approverId);
      return delegation.delegateId == request.auth.uid
        && delegation.startsAt <= request.time.toMillis()
        && delegation.endsAt > request.time.toMillis();
    }

    function readsOrder(order) {
      return isMe(order.userId)
        || (isApprover() && (request.auth.uid in order.readerIds || coversFor(order.holder)));
    }

    function readsOrderNamed(orderId) {
      return isAdmin() || (isMember() && readsOrder(record('orders', orderId)));
    }

    allow get: if isMember();

    match /{collection}/{id} {
      allow read: if isAdmin() && collection in [
        'users',
        'departments',
        'locations',
        'items',
        'stockEntries',
        'stockAlerts',
        'orders',
        'topUps',
        'topUpRequests',
        'delegations',
        'campaigns',
        'storeShares',
        'costCentres',
        'invoices',
        'creditNotes',
        'templates',
        'templateVersions',
        'dataLists',
        'printFiles',
        'imports',
        'reportTotals',
        'adminSettings',
        'emailLogs',
        'jobs'
      ];

      allow read: if collection in ['invoices', 'creditNotes', 'topUpRequests']
        && isMe(resource.data.userId);

      allow read: if collection in ['activity', 'approvalActions', 'shipments', 'deliveryProblems']
        && (isAdmin() || readsOrderNamed(resource.data.orderId));
    }

    match /users/{userId} {
      // Readable with an outdated role in the token: this is how the app learns to refresh it.
      allow get: if isActiveHere() && request.auth.uid == userId;

      match /cart/{lineId} {
        function isShortText(value) {
          return value is string && value.size() > 0 && value.size() <= 200;
        }

        function isCartEntry(line) {
          let fields = [
            'id', 'itemId', 'itemName', 'qty', 'personalisation', 'dataRunId', 'addedAt', 'removed'
          ];
          return line.keys().hasAll(fields) && line.keys().hasOnly(fields)
            && line.id == lineId && isShortText(lineId)
            && isShortText(line.itemId)
            && isShortText(line.itemName)
            && line.qty is int && line.qty >= 1 && line.qty <= 10000000
            && line.personalisation is map && line.personalisation.size() <= 100
            && line.personalisation.keys().join('').size() <= 12800
            && line.personalisation.values().join('').size() <= 40000
            && (line.dataRunId == null || isShortText(line.dataRunId))
            && line.addedAt is int
            && line.removed is bool;
        }

        allow read: if isMe(userId);
        allow create: if isMe(userId) && isCartEntry(request.resource.data);
        allow update: if isMe(userId) && isCartEntry(request.resource.data)
          && (!resource.data.removed || request.resource.data.removed);
      }
    }

    match /departments/{departmentId} {
      function isMine() {
        return isMember() && me().departmentId == departmentId;
      }

      allow read: if isMine() || (isApprover() && request.auth.uid in resource.data.approvalChain);

      match /spend/{month} {
        allow read: if isAdmin() || isMine()
          || (isApprover() && request.auth.uid in record('departments', departmentId).approvalChain);
      }
    }

    match /locations/{locationId} {
      allow get: if isMember() && me().locationId == locationId;
      allow read: if isMember() && me().departmentId != null
        && resource.data.departmentId == me().departmentId;
    }

    match /items/{itemId} {
      allow read: if isMember() && resource.data.active == true
        && request.auth.token.role in resource.data.visibleToRoles;
    }

    // Only ids and times: how a device learns to drop an item that it may no longer read.
    match /withdrawals/{itemId} {
      allow read: if isMember();
    }

    match /costCentres/{costCentreId} {
      allow read: if isMember() && resource.data.active == true;
    }

    match /delegations/{approverId} {
      allow read: if isMe(approverId) || isMe(resource.data.delegateId);
    }

    // What one store gets of a campaign.
    match /storeShares/{shareId} {
      allow read: if isMember() && resource.data.locationId == me().locationId;
    }

    match /orders/{orderId} {
      allow read: if readsOrder(resource.data);

      match /destinations/{locationId} {
        allow read: if readsOrderNamed(orderId);
      }
    }
  }
}
