rules_version = '2';

// Clients write only their own reports, positions, messages and contact details. The server writes everything
// else, and a collection without a match block is closed. Business rules live in domain/; the sizes here repeat
// domain/src/limits.ts. Reading a missing field or document is an error, which denies the request.
service cloud.firestore {
  match /databases/{database}/documents {

    // A report costs three lookups (profile, transport, principal), and repeats within a commit are free.
    function getDocument(collectionName, id) {
      return get(/databases/$(database)/documents/$(collectionName)/$(id)).data;
    }

    function getProfile() {
      return getDocument('users', request.auth.uid);
    }

    function getTransport(transportId) {
      return getDocument('transports', transportId);
    }

    function getFlags(principalId) {
      return getDocument('principals', principalId).licence_flags;
    }

    // Access. These mirror domain/src/access.

    function isActive() {
      return getProfile().status == 'active';
    }

    function hasCarrierRole(carrierId, roles) {
      let profile = getProfile();
      return profile.status == 'active' && profile.role in roles && profile.carrier_id == carrierId;
    }

    function isCarrierMember(carrierId) {
      return hasCarrierRole(carrierId, ['driver', 'dispatcher']);
    }

    function isCarrierDispatcher(carrierId) {
      return hasCarrierRole(carrierId, ['dispatcher']);
    }

    function isAssignedDriver(transport) {
      return transport.driver_id == request.auth.uid && isCarrierMember(transport.carrier_id);
    }

    function isStakeholder(principalId) {
      let profile = getProfile();
      return profile.status == 'active' && profile.role == 'stakeholder' && profile.principal_id == principalId;
    }

    function canTrack(principalId) {
      return isStakeholder(principalId) && getFlags(principalId).tracking;
    }

    function canViewTransport(transport) {
      return isCarrierDispatcher(transport.carrier_id)
        || isAssignedDriver(transport)
        || canTrack(transport.principal_id);
    }

    function canViewReport() {
      return canViewTransport(getTransport(resource.data.transport_id));
    }

    // Lets the queue find out whether an unacknowledged write arrived, even after its author lost access.
    function isOwnOrMissing() {
      return request.auth != null && (resource == null || resource.data.user_id == request.auth.uid);
    }

    function isSupportChannel(channelId) {
      return channelId.matches('support_.+');
    }

    function canUseSupportChat(ownerId) {
      let carrierId = getDocument('users', ownerId).carrier_id;
      return ownerId == request.auth.uid ? isCarrierMember(carrierId) : isCarrierDispatcher(carrierId);
    }

    function canUseTransportChat(transport) {
      return canViewTransport(transport) && getFlags(transport.principal_id).chat;
    }

    function canUseChat(channelId) {
      return (isSupportChannel(channelId) && canUseSupportChat(channelId.replace('^support_', '')))
        || canUseTransportChat(getTransport(channelId));
    }

    // Values

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]*') && value.size() <= 128;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isInteger(value, minValue) {
      return value is int && value >= minValue;
    }

    // The form of Date.toISOString().
    function isTime(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][.][0-9]{3}Z');
    }

    function isOwnRemoteKey(value) {
      return value.matches('[^/]+/[0-9a-f]{64}') && value.split('/')[0] == request.auth.uid;
    }

    function hasPosition(data) {
      return math.abs(data.lat) <= 90 && math.abs(data.lng) <= 180 && data.accuracy_m >= 0;
    }

    // Each rule reads every field that it allows, so `fieldCount` leaves no room for another one.
    function isOwnDocument(data, id, fieldCount) {
      return data.user_id == request.auth.uid && data.id == id && isId(id) && data.size() == fieldCount;
    }

    // Reports

    function isReportPart(data, id, fieldCount) {
      return isOwnDocument(data, id, fieldCount) && data.client_id == id && isId(data.report_id);
    }

    // The 16 fields that events, incidents and proofs share.
    function isValidReport(data, id, fieldCount, transport, flags) {
      return isReportPart(data, id, fieldCount)
        && ((data.channel == 'app' && isAssignedDriver(transport))
          || (data.channel == 'dispatcher' && isCarrierDispatcher(transport.carrier_id)))
        && data.carrier_id == transport.carrier_id
        && (data.stop_id == null || data.stop_id in transport.stop_ids)
        && ([data.lat, data.lng, data.accuracy_m] == [null, null, null] || (flags.gps && hasPosition(data)))
        && isInteger(data.client_seq, 0)
        && isTime(data.occurred_at)
        && data.received_at == null
        && data.failure_reason == null
        && data.author_name == null;
    }

    match /events/{id} {
      function isValidEvent(data) {
        let transport = getTransport(data.transport_id);
        let flags = getFlags(transport.principal_id);
        return isValidReport(data, id, 22, transport, flags)
          && transport.is_open
          && ((data.type in ['arrived', 'loaded', 'pickup', 'delivery', 'departed'] && flags.events)
            || data.type in ['accepted', 'rejected']
            || (data.type == 'deviation' && flags.deviations)
            || (data.type == 'position' && flags.gps))
          && (data.note == null || isText(data.note, 0, 1100))
          && isList(data.qty_changes, 200)
          && data.is_out_of_order is bool
          && data.is_detected is bool
          && data.sync_state == 'sent';
      }

      allow get: if isOwnOrMissing();
      allow read: if canViewReport();
      allow list: if isCarrierDispatcher(resource.data.carrier_id);
      allow create: if isValidEvent(request.resource.data);
    }

    match /incidents/{id} {
      // The server checks how long ago a completed transport was completed.
      function isValidIncident(data) {
        let transport = getTransport(data.transport_id);
        let flags = getFlags(transport.principal_id);
        return isValidReport(data, id, 21, transport, flags)
          && flags.incidents
          && (transport.is_open || transport.status == 'completed')
          && data.type in ['damage', 'delay', 'refused', 'other']
          && isText(data.description, 5, 1000)
          && isList(data.line_ids, 200)
          && (data.new_eta == null || isTime(data.new_eta))
          && data.stop_failure_reason in [null, 'closed', 'refused', 'address_not_found', 'goods_not_ready', 'other'];
      }

      allow get: if isOwnOrMissing();
      allow read: if canViewReport();
      allow list: if isCarrierDispatcher(resource.data.carrier_id);
      allow create: if isValidIncident(request.resource.data);
    }

    match /proofs/{id} {
      function isValidProof(data) {
        let transport = getTransport(data.transport_id);
        let flags = getFlags(transport.principal_id);
        return isValidReport(data, id, 24, transport, flags)
          && flags.proof
          && transport.is_open
          && data.stop_id != null
          && data.kind in ['pop', 'pod']
          && isText(data.signer_name, 2, 80)
          && data.signer_role in ['site', 'driver', 'dispatcher']
          && (data.remarks == null || isText(data.remarks, 0, 1000))
          && isId(data.signature_file_id)
          && isInteger(data.signature_point_count, 20)
          && isTime(data.signed_at)
          && data.status == 'signed';
      }

      allow get: if isOwnOrMissing();
      allow read: if canViewReport();
      allow list: if isCarrierDispatcher(resource.data.carrier_id);
      allow create: if isValidProof(request.resource.data);
    }

    match /attachments/{id} {
      function hasValidUploadState(data) {
        return (data.remote_key == null && data.upload_state in ['pending', 'failed'])
          || (data.upload_state == 'uploaded' && isOwnRemoteKey(data.remote_key));
      }

      function isAllowedKind(data, flags) {
        return (data.kind == 'photo' && flags.photos && data.owner_type in ['event', 'incident', 'proof']
            && data.size_bytes <= 2097152)
          || (data.kind in ['signature', 'document'] && flags.proof && data.owner_type == 'proof')
          || (data.kind == 'scan' && flags.scan_intake && data.owner_type == 'transport'
            && data.owner_id == data.transport_id);
      }

      function isValidAttachment(data) {
        let transport = getTransport(data.transport_id);
        return isReportPart(data, id, 16)
          && (isAssignedDriver(transport) || isCarrierDispatcher(transport.carrier_id))
          && (transport.is_open
            || data.kind in ['document', 'scan']
            || (data.owner_type == 'incident' && transport.status == 'completed'))
          && isAllowedKind(data, getFlags(transport.principal_id))
          && isId(data.owner_id)
          && data.is_summary is bool
          && isInteger(data.seq, 0)
          && isText(data.local_uri, 0, 300)
          && data.mime in ['image/jpeg', 'image/png', 'application/pdf']
          && isInteger(data.size_bytes, 1)
          && data.size_bytes <= 10485760
          && isTime(data.created_at)
          && hasValidUploadState(data);
      }

      allow get: if isOwnOrMissing();
      allow read: if canViewReport();
      allow create: if isValidAttachment(request.resource.data);
      // Independent of the transport, so that a stored report gets its files after completion or reassignment.
      allow update: if resource.data.user_id == request.auth.uid
        && isActive()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['upload_state', 'remote_key'])
        && resource.data.remote_key in [null, request.resource.data.remote_key]
        && hasValidUploadState(request.resource.data);
    }

    match /deviations/{id} {
      allow read: if canViewReport();
    }

    match /failedReports/{id} {
      allow get: if isOwnOrMissing();
      allow read: if isCarrierDispatcher(resource.data.carrier_id)
        || (resource.data.user_id == request.auth.uid && isActive());
    }

    // Positions

    // The app counts `expires_at` from its token's issue time, so a wrong device clock causes no refusal.
    function isValidPosition(data, transport) {
      return isAssignedDriver(transport)
        && getFlags(transport.principal_id).gps
        && (transport.is_open || data.recorded_at <= transport.closed_at)
        && hasPosition(data)
        && isTime(data.recorded_at)
        && data.expires_at < request.time + duration.value(91, 'd');
    }

    match /positionPings/{id} {
      allow get: if isOwnOrMissing();
      allow read: if canViewReport() && getFlags(getTransport(resource.data.transport_id).principal_id).map;
      allow create: if isOwnDocument(request.resource.data, id, 8)
        && isValidPosition(request.resource.data, getTransport(request.resource.data.transport_id));
    }

    match /latestPositions/{id} {
      function isValidLatestPosition(data) {
        let transport = getTransport(data.transport_id);
        return isOwnDocument(data, id, 11)
          && data.shard in [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]
          && id == data.transport_id + '_' + request.auth.uid
          && data.carrier_id == transport.carrier_id
          && data.principal_id == transport.principal_id
          && isValidPosition(data, transport);
      }

      allow get: if isOwnOrMissing();
      allow read: if isCarrierDispatcher(resource.data.carrier_id)
        || canTrack(resource.data.principal_id)
        || canViewReport();
      allow create, update: if isValidLatestPosition(request.resource.data)
        && (resource == null || request.resource.data.recorded_at >= resource.data.recorded_at);
    }

    // Transports, companies and users

    match /transports/{transportId} {
      allow read: if canViewTransport(resource.data);

      match /stops/{id} {
        allow read: if canViewTransport(getTransport(transportId));
      }

      match /lines/{id} {
        allow read: if canViewTransport(getTransport(transportId));
      }
    }

    match /carriers/{id} {
      allow get: if isCarrierMember(id);
    }

    match /principals/{id} {
      function isLinkedCarrierMember(carrierId) {
        return isCarrierMember(carrierId) && id in getDocument('carriers', carrierId).principal_ids;
      }

      allow get: if isStakeholder(id) || isLinkedCarrierMember(getProfile().carrier_id);
    }

    match /users/{id} {
      function isValidProfileUpdate(data) {
        return data.diff(resource.data).affectedKeys().hasOnly(['display_name', 'phone', 'language', 'device_id'])
          && isText(data.display_name, 1, 120)
          && data.display_name.trim() != ''
          && (data.phone == null || isText(data.phone, 0, 40))
          && data.language in ['en', 'de', 'nl', 'fr', 'pl', 'ro', 'es', 'uk']
          && isText(data.device_id, 0, 128);
      }

      allow get: if id == request.auth.uid;
      allow read: if isCarrierDispatcher(resource.data.carrier_id);
      allow update: if id == request.auth.uid && isValidProfileUpdate(request.resource.data);
    }

    // Chat

    match /chats/{channelId} {
      allow get: if canUseChat(channelId);
      // A dispatcher's list spans principals, so it cannot depend on one principal's `chat` flag.
      allow list: if isCarrierDispatcher(resource.data.carrier_id)
        || (canTrack(resource.data.principal_id) && getFlags(resource.data.principal_id).chat);

      match /messages/{id} {
        function canSendImage() {
          return isSupportChannel(channelId) || getFlags(getTransport(channelId).principal_id).photos;
        }

        function isValidMessage(data) {
          let profile = getProfile();
          return isOwnDocument(data, id, 8)
            && data.author_name == profile.display_name
            && data.author_role == profile.role
            && isText(data.text, 0, 2000)
            && ((data.remote_key == null && data.text != '') || (isOwnRemoteKey(data.remote_key) && canSendImage()))
            && data.sent_at == request.time
            && data.readBy == [];
        }

        allow read: if canUseChat(channelId);
        allow create: if canUseChat(channelId) && isValidMessage(request.resource.data);
      }
    }
  }
}
