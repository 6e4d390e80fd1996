openapi: 3.0.3
info:
  title: Tenfold API
  version: 1.0.0
  description: |
    Money is integer cents. Instants are UTC; a LocalTime is the same instant in the salon's time zone.
    Image URLs are relative to the API origin. Another user's or salon's resource is 404.
    Operations under /staff need the staff role and act on the caller's salon.

    Three routes are outside this file: GET /events (a WebSocket; see LiveEvent),
    POST /payment-webhook and GET /payment-return/{id} (both for the card processor).
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is serving requests.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that PostgreSQL is reachable.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/code:
    post:
      operationId: sendSignInCode
      summary: E-mails a 6-digit code. The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session token, and creates the user on first sign-in.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Revokes the current session and removes its push token.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the caller.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateCurrentUser
      summary: Updates the fields that are present.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteCurrentUser
      summary: Revokes all sessions, cancels future bookings and schedules the purge.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/deletion-preview:
    get:
      operationId: getDeletionPreview
      summary: Returns what deleting the account would affect.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DeletionPreview' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Assigns a native device token to the current session.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushToken' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePushToken
      summary: Removes the push token of the current session.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /salons:
    get:
      operationId: listSalons
      summary: Lists active salons, nearest first with lat and lng, otherwise by name.
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - { name: openNow, in: query, schema: { type: boolean } }
        - { name: hasOffers, in: query, schema: { type: boolean } }
        - { name: favourites, in: query, schema: { type: boolean } }
        - { name: sellsGiftCards, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SalonSearchResultList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /salons/{id}:
    get:
      operationId: getSalon
      summary: Returns a salon with its services, portfolio and active offers.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Salon' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /salons/{id}/availability:
    get:
      operationId: listAvailability
      summary: Lists the free slot count of each bookable date, starting today.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ServiceId'
        - $ref: '#/components/parameters/RescheduleBookingId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DayAvailabilityList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /salons/{id}/slots:
    get:
      operationId: listSlots
      summary: Lists the free slots of one salon-local date.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ServiceId'
        - $ref: '#/components/parameters/SlotDate'
        - $ref: '#/components/parameters/RescheduleBookingId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /salons/{id}/favourite:
    put:
      operationId: addFavourite
      summary: Saves the salon as a favourite.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: removeFavourite
      summary: Removes the salon from the favourites.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bookings:
    get:
      operationId: listBookings
      summary: Lists upcoming bookings soonest first, or past bookings latest first.
      parameters:
        - { name: period, in: query, schema: { type: string, enum: [upcoming, past], default: upcoming } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createBooking
      summary: Requests a slot and reserves the attached voucher and offer claim.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bookings/preview:
    post:
      operationId: previewBookingPrice
      summary: Calculates the price of a booking. Reserves nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingPrice' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bookings/{id}:
    get:
      operationId: getBooking
      summary: Returns one booking of the caller.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancels a booking until its cancelDeadline.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bookings/{id}/reschedule:
    post:
      operationId: rescheduleBooking
      summary: Moves a booking atomically until its cancelDeadline.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RescheduleRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /visits:
    get:
      operationId: listPendingVisits
      summary: Lists the pending visits of the caller.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createVisit
      summary: Checks in with the rotating code of a salon.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Visit' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /visits/{id}:
    get:
      operationId: getVisit
      summary: Returns one visit of the caller.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Visit' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rewards:
    get:
      operationId: getRewards
      summary: Returns the points balance and the redemption tiers.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Rewards' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /points:
    get:
      operationId: listPointsEntries
      summary: Lists the points ledger, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PointsEntryList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /vouchers:
    get:
      operationId: listVouchers
      summary: Lists active vouchers, soonest expiry first.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VoucherList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createVoucher
      summary: Redeems points for the voucher of one tier.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoucherRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Voucher' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /vouchers/{id}:
    get:
      operationId: getVoucher
      summary: Returns one voucher of the caller, in any status.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Voucher' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /offers:
    get:
      operationId: listOffers
      summary: Lists active offers, soonest end first. With lat and lng or q, lists only those of favourite salons and of salons in that area.
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OfferList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /offers/{id}:
    get:
      operationId: getOffer
      summary: Returns an offer that has started.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Offer' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /offers/{id}/claims:
    post:
      operationId: claimOffer
      summary: Saves an active offer to the wallet of the caller.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/OfferClaim' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /offer-claims:
    get:
      operationId: listOfferClaims
      summary: Lists usable offer claims, soonest expiry first.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OfferClaimList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /gift-cards:
    get:
      operationId: listGiftCards
      summary: Lists paid gift cards, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftCardList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: purchaseGiftCard
      summary: Creates a pending_payment gift card and its payment.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GiftCardPurchase' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /gift-cards/{id}:
    get:
      operationId: getGiftCard
      summary: Returns one paid gift card of the caller.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftCard' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /gift-cards/{id}/transactions:
    get:
      operationId: listGiftCardTxns
      summary: Lists the ledger of a gift card, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftCardTxnList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /gift-cards/{id}/transfer:
    post:
      operationId: transferGiftCard
      summary: Sends a gift card to an e-mail address and replaces its code.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GiftCardTransfer' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Returns a payment after reconciling it with the card processor.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG or PNG under 10 MB, upright and without metadata.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MediaUpload' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /media/{id}:
    get:
      operationId: getMediaContent
      summary: Returns an image. Hand photos and try-on results need the token of their owner.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /media/{id}/thumbnail:
    get:
      operationId: getMediaThumbnail
      summary: Returns the thumbnail of an image, with the same access rule.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /designs:
    get:
      operationId: listDesigns
      summary: Lists the design catalogue.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DesignList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /designs/{id}/thumbnail:
    get:
      operationId: getDesignThumbnail
      summary: Returns one rendered nail on a transparent background.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/png: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tryons:
    get:
      operationId: listTryOns
      summary: Lists the try-ons of the caller, newest first.
      parameters:
        - { name: isSaved, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TryOnList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createTryOn
      summary: Renders a design on a hand photo. Returns 422 no_hand_detected when nailBoxes is absent and detection finds no nail.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TryOnRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/TryOn' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tryons/{id}:
    get:
      operationId: getTryOn
      summary: Returns one try-on of the caller.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TryOn' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateTryOn
      summary: Saves a try-on or returns it to the recent ones.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TryOnUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TryOn' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteTryOn
      summary: Deletes a try-on. A booking keeps its design, shape and length.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the inbox, newest first, in the language of the caller.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Marks every notification as read.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Marks one notification as read.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/salon:
    get:
      operationId: getStaffSalon
      summary: Returns the salon of the caller.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Salon' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateSalon
      summary: Updates the fields that are present. Existing bookings stay; see listBookingConflicts.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalonUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Salon' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/closures:
    post:
      operationId: createSalonClosure
      summary: Closes the salon for an inclusive date range.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalonClosureRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/SalonClosure' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/closures/{id}:
    delete:
      operationId: deleteSalonClosure
      summary: Reopens a closed date range.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/services:
    post:
      operationId: createService
      summary: Adds a service.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ServiceRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Service' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/services/{id}:
    put:
      operationId: updateService
      summary: Replaces a service. Existing bookings keep their terms.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ServiceRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Service' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: archiveService
      summary: Removes a service from the menu.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/portfolio:
    post:
      operationId: createPortfolioItem
      summary: Adds an uploaded photo to the portfolio.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PortfolioItemRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/PortfolioItem' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/portfolio/{id}:
    patch:
      operationId: updatePortfolioItem
      summary: Replaces the caption.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PortfolioItemUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PortfolioItem' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePortfolioItem
      summary: Deletes a portfolio item.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/schedule:
    get:
      operationId: getSchedule
      summary: Returns the bookings and totals of one salon-local date, by default today.
      parameters:
        - { name: date, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Schedule' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/slots:
    get:
      operationId: listStaffSlots
      summary: Lists free slots without the lead time, starting at the current grid slot.
      parameters:
        - $ref: '#/components/parameters/ServiceId'
        - $ref: '#/components/parameters/SlotDate'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/booking-requests:
    get:
      operationId: listBookingRequests
      summary: Lists unanswered requests for all dates, soonest first.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBookingList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/booking-conflicts:
    get:
      operationId: listBookingConflicts
      summary: Lists future bookings that are outside the hours, on a closed date or above the capacity.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBookingList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/bookings:
    post:
      operationId: createGuestBooking
      summary: Records a confirmed walk-in or phone booking.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GuestBookingRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/bookings/{id}:
    get:
      operationId: getStaffBooking
      summary: Returns one booking of the salon.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/bookings/{id}/confirm:
    post:
      operationId: confirmBooking
      summary: Accepts a request.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/bookings/{id}/decline:
    post:
      operationId: declineBooking
      summary: Declines a request.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/bookings/{id}/complete:
    post:
      operationId: completeBooking
      summary: Marks a confirmed booking as completed. Awards no points.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/bookings/{id}/no-show:
    post:
      operationId: markBookingNoShow
      summary: Marks a confirmed booking that has started as a no-show.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/bookings/{id}/cancel:
    post:
      operationId: cancelStaffBooking
      summary: Cancels a confirmed booking with a reason.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CancellationRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/checkin-code:
    get:
      operationId: getCheckinCode
      summary: Returns the current check-in code.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckinCode' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/visits:
    get:
      operationId: listStaffVisits
      summary: Lists pending visits, oldest first.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffVisitList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/visits/{id}:
    get:
      operationId: getStaffVisit
      summary: Returns one visit with the values that prefill its checkout.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffVisit' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/visits/{id}/offer-claims:
    get:
      operationId: listVisitOfferClaims
      summary: Lists the usable offer claims of the checked-in customer at this salon.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OfferClaimList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/visits/{id}/reject:
    post:
      operationId: rejectVisit
      summary: Rejects a pending visit.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffVisit' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/code-lookups:
    post:
      operationId: lookUpCode
      summary: Identifies a voucher or gift card code, or returns why it cannot be used.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeLookup' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/checkouts:
    get:
      operationId: listCheckouts
      summary: Lists checkouts, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckoutList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createCheckout
      summary: Applies the offer claim, voucher and gift card, and approves the visit, in one transaction.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CheckoutRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Checkout' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/checkouts/preview:
    post:
      operationId: previewCheckout
      summary: Calculates the totals of a checkout. Consumes nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CheckoutRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckoutPreview' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/checkouts/{id}/void:
    post:
      operationId: voidCheckout
      summary: Reverses a checkout within 7 days and reopens its visit.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Checkout' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/offers:
    get:
      operationId: listStaffOffers
      summary: Lists scheduled, active and ended offers, latest end first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OfferList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createOffer
      summary: Creates an offer.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OfferRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Offer' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/offers/{id}:
    get:
      operationId: getStaffOffer
      summary: Returns one offer of the salon, in any status.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Offer' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateOffer
      summary: Replaces an offer that has not ended. Existing claims keep their terms.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OfferRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Offer' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staff/offers/{id}/end:
    post:
      operationId: endOffer
      summary: Ends an offer now.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Offer' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    ErrorResponse:
      description: A coded error
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The nextCursor of the previous page.,
        schema: { type: string, maxLength: 1000 },
      }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: One key per user action. For 24 h, a repeated request returns the resource of the first.
      schema: { type: string, pattern: '^[!-~]{1,100}$' }
    SearchText:
      {
        name: q,
        in: query,
        description: 'Salon name, city or postcode.',
        schema: { type: string, maxLength: 100 },
      }
    Lat: { name: lat, in: query, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
    Lng: { name: lng, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
    ServiceId: { name: serviceId, in: query, required: true, schema: { type: string, format: uuid } }
    SlotDate: { name: date, in: query, required: true, schema: { type: string, format: date } }
    RescheduleBookingId:
      name: rescheduleBookingId
      in: query
      description: A booking of the caller. Slots then use its duration and ignore its occupancy.
      schema: { type: string, format: uuid }
  schemas:
    # Common
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          {
            type: object,
            description: The cause for each invalid field.,
            additionalProperties: { type: string },
          }
    ErrorCode:
      type: string
      enum:
        [
          validation_failed,
          unauthorized,
          forbidden,
          not_found,
          rate_limited,
          payload_too_large,
          limit_reached,
          idempotency_key_reused,
          service_unavailable,
          internal_error,
          sign_in_code_invalid,
          sign_in_code_expired,
          resend_too_soon,
          account_deleted,
          slot_taken,
          slot_unavailable,
          booking_overlap,
          open_request_limit,
          cancel_deadline_passed,
          booking_status_conflict,
          checkin_code_invalid,
          checkin_code_expired,
          already_checked_in,
          visit_already_decided,
          own_visit,
          insufficient_points,
          code_not_found,
          already_used,
          already_reserved,
          voucher_expired,
          expires_before_booking,
          bill_too_large,
          void_deadline_passed,
          sold_out,
          already_claimed,
          offer_not_active,
          gift_cards_unavailable,
          gift_card_wrong_salon,
          gift_card_depleted,
          purchase_limit_exceeded,
          transfer_to_self,
          image_invalid,
          image_too_large,
          no_hand_detected,
          shape_not_allowed,
        ]
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    LocalDate:
      type: string
      format: date
      x-go-type: civil.Date
      x-go-type-import: { path: cloud.google.com/go/civil }
    ClockTime: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$', example: '09:00' }
    LocalTime:
      type: object
      required: [date, time, zone, utcOffsetMin]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        time: { $ref: '#/components/schemas/ClockTime' }
        zone: { type: string, example: PDT }
        utcOffsetMin: { type: integer, example: -420 }
    CodeRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, maxLength: 100, description: 'Case, spaces and dashes are ignored.' }
    LiveEvent:
      description: |
        A message on the /events WebSocket. The client first sends {"token": "<session token>"} and receives "connected".
        The server closes the socket with code 4401 when the session is invalid or revoked.
      type: object
      required: [type]
      properties:
        type:
          {
            type: string,
            enum:
              [
                connected,
                booking_changed,
                visit_changed,
                visit_approved,
                wallet_changed,
                notification_created,
              ],
          }
        resourceId: { type: string, format: uuid, description: The booking or visit. }

    # Accounts
    Language: { type: string, enum: [en, es, vi] }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        language: { $ref: '#/components/schemas/Language' }
    SignInRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 20 }
        language: { $ref: '#/components/schemas/Language' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, displayName, phone, role, pointsBalance, language, pushPreferences]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Empty until a new user has entered it. }
        phone: { type: string, description: 'In the form (512) 555-0142, or empty.' }
        role: { type: string, enum: [customer, staff, admin] }
        salonId: { type: string, format: uuid }
        pointsBalance: { type: integer }
        language: { $ref: '#/components/schemas/Language' }
        pushPreferences: { $ref: '#/components/schemas/PushPreferences' }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 60 }
        phone: { type: string, maxLength: 40, description: Any usual US spelling. Empty removes the number. }
        language: { $ref: '#/components/schemas/Language' }
        pushPreferences: { $ref: '#/components/schemas/PushPreferences' }
    PushPreferences:
      type: object
      required: [bookings, rewards, offers]
      properties:
        bookings: { type: boolean }
        rewards: { type: boolean }
        offers: { type: boolean }
    PushToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, pattern: '^[!-~]{1,512}$' }
        platform: { type: string, enum: [ios, android] }
    DeletionPreview:
      type: object
      required:
        [
          pointsBalance,
          voucherCount,
          voucherValueCents,
          giftCardCount,
          giftCardBalanceCents,
          futureBookingCount,
        ]
      properties:
        pointsBalance: { type: integer }
        voucherCount: { type: integer }
        voucherValueCents: { type: integer }
        giftCardCount: { type: integer }
        giftCardBalanceCents: { type: integer }
        futureBookingCount: { type: integer }

    # Salons
    SalonSummary:
      type: object
      required: [id, name, address, city, state, postcode, phone, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        state: { type: string }
        postcode: { type: string }
        phone: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        photo: { $ref: '#/components/schemas/Media' }
    SalonSearchResult:
      type: object
      required: [id, name, address, city, state, lat, lng, today, openStatus, isFavourite, nextSlots]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        state: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        photo: { $ref: '#/components/schemas/Media' }
        today: { $ref: '#/components/schemas/LocalDate' }
        openStatus: { $ref: '#/components/schemas/OpenStatus' }
        isFavourite: { type: boolean }
        cheapestService: { $ref: '#/components/schemas/Service' }
        nextSlots:
          {
            type: array,
            description: Up to 3 free slots for cheapestService on the first date that has any within 7 days.,
            items: { $ref: '#/components/schemas/Slot' },
          }
        offerDiscount: { $ref: '#/components/schemas/Discount' }
    SalonSearchResultList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SalonSearchResult' } }
        nextCursor: { type: string }
    Salon:
      type: object
      required:
        [
          id,
          name,
          address,
          city,
          state,
          postcode,
          phone,
          lat,
          lng,
          timezone,
          today,
          openStatus,
          hours,
          closures,
          slotCapacity,
          autoConfirm,
          sellsGiftCards,
          isFavourite,
          photos,
          services,
          portfolio,
          offers,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        state: { type: string }
        postcode: { type: string }
        phone: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timezone: { type: string, example: America/Chicago }
        today: { $ref: '#/components/schemas/LocalDate' }
        openStatus: { $ref: '#/components/schemas/OpenStatus' }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        closures:
          {
            type: array,
            description: Current and future closures.,
            items: { $ref: '#/components/schemas/SalonClosure' },
          }
        slotCapacity: { type: integer }
        autoConfirm: { type: boolean }
        sellsGiftCards: { type: boolean }
        isFavourite: { type: boolean }
        photos: { type: array, items: { $ref: '#/components/schemas/Media' } }
        services: { type: array, items: { $ref: '#/components/schemas/Service' } }
        portfolio: { type: array, items: { $ref: '#/components/schemas/PortfolioItem' } }
        offers: { type: array, description: Active offers., items: { $ref: '#/components/schemas/Offer' } }
    SalonUpdate:
      type: object
      properties:
        phone: { type: string, maxLength: 40 }
        photoIds:
          {
            type: array,
            description: Media IDs in display order.,
            maxItems: 8,
            uniqueItems: true,
            items: { type: string, format: uuid },
          }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        slotCapacity: { type: integer, minimum: 1, maximum: 50 }
        autoConfirm: { type: boolean }
    OpenStatus:
      description: changesAt is the closing time while open, otherwise the next opening time within 60 days.
      type: object
      required: [isOpen]
      properties:
        isOpen: { type: boolean }
        changesAt: { $ref: '#/components/schemas/LocalTime' }
    OpeningHours:
      description: Both times are on the 15-minute grid, and close is after open.
      type: object
      required: [open, close]
      properties:
        open: { $ref: '#/components/schemas/ClockTime' }
        close: { $ref: '#/components/schemas/ClockTime' }
    WeeklyHours:
      description: The salon is closed on an absent weekday.
      type: object
      additionalProperties: false
      x-go-type: model.WeeklyHours
      x-go-type-import: { path: tenfold/internal/model }
      properties:
        monday: { $ref: '#/components/schemas/OpeningHours' }
        tuesday: { $ref: '#/components/schemas/OpeningHours' }
        wednesday: { $ref: '#/components/schemas/OpeningHours' }
        thursday: { $ref: '#/components/schemas/OpeningHours' }
        friday: { $ref: '#/components/schemas/OpeningHours' }
        saturday: { $ref: '#/components/schemas/OpeningHours' }
        sunday: { $ref: '#/components/schemas/OpeningHours' }
    SalonClosure:
      type: object
      required: [id, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
    SalonClosureRequest:
      type: object
      required: [startDate, endDate]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
    Service:
      type: object
      required: [id, name, durationMin, priceCents, points]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        durationMin: { type: integer }
        priceCents: { type: integer }
        points: { type: integer, description: The points that a bill of priceCents earns. }
    ServiceRequest:
      type: object
      required: [name, durationMin, priceCents]
      properties:
        name: { type: string, maxLength: 60 }
        durationMin: { type: integer, minimum: 5, maximum: 480 }
        priceCents: { type: integer, minimum: 0, maximum: 200000 }
    PortfolioItem:
      type: object
      required: [id, photo, caption]
      properties:
        id: { type: string, format: uuid }
        photo: { $ref: '#/components/schemas/Media' }
        caption: { type: string }
    PortfolioItemRequest:
      type: object
      required: [mediaId]
      properties:
        mediaId: { type: string, format: uuid }
        caption: { type: string, maxLength: 140, x-go-type-skip-optional-pointer: true }
    PortfolioItemUpdate:
      type: object
      required: [caption]
      properties:
        caption: { type: string, maxLength: 140 }

    # Bookings
    Slot:
      type: object
      required: [startAt, localStart, localEnd]
      properties:
        startAt: { type: string, format: date-time }
        localStart: { $ref: '#/components/schemas/LocalTime' }
        localEnd: { $ref: '#/components/schemas/LocalTime' }
    SlotList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
    DayAvailability:
      type: object
      required: [date, isOpen, slotCount]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        isOpen: { type: boolean }
        slotCount: { type: integer }
    DayAvailabilityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DayAvailability' } }
    BookingStatus: { type: string, enum: [requested, confirmed, declined, cancelled, completed, no_show] }
    BookingRequest:
      type: object
      required: [serviceId, startAt]
      properties:
        serviceId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        voucherId: { type: string, format: uuid }
        offerClaimId: { type: string, format: uuid }
        tryOnId: { type: string, format: uuid }
        note: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    RescheduleRequest:
      type: object
      required: [startAt]
      properties:
        startAt: { type: string, format: date-time }
    GuestBookingRequest:
      type: object
      required: [serviceId, startAt, guestName]
      properties:
        serviceId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        guestName: { type: string, maxLength: 60 }
        guestPhone: { type: string, maxLength: 40, x-go-type-skip-optional-pointer: true }
        note: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    CancellationRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, maxLength: 200 }
    BookingPrice:
      type: object
      required: [priceCents, offerCents, voucherCents, dueCents, points]
      properties:
        priceCents: { type: integer }
        offerCents: { type: integer }
        voucherCents: { type: integer }
        dueCents: { type: integer }
        points: { type: integer, description: The points that a bill of dueCents earns. }
    BookingDesign:
      description: The design, shape and length of the booked try-on.
      type: object
      required: [name, imageUrl, shape, length]
      properties:
        name: { type: string }
        imageUrl: { type: string }
        shape: { $ref: '#/components/schemas/NailShape' }
        length: { $ref: '#/components/schemas/NailLength' }
    Booking:
      type: object
      required:
        [
          id,
          status,
          salon,
          serviceId,
          serviceName,
          durationMin,
          startAt,
          endAt,
          localStart,
          localEnd,
          price,
          note,
          cancelReason,
          canCancel,
          cancelDeadline,
          localCancelDeadline,
          canCheckIn,
        ]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/BookingStatus' }
        salon: { $ref: '#/components/schemas/SalonSummary' }
        serviceId: { type: string, format: uuid }
        serviceName: { type: string }
        durationMin: { type: integer }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        localStart: { $ref: '#/components/schemas/LocalTime' }
        localEnd: { $ref: '#/components/schemas/LocalTime' }
        price: { $ref: '#/components/schemas/BookingPrice' }
        design: { $ref: '#/components/schemas/BookingDesign' }
        tryOnId: { type: string, format: uuid }
        note: { type: string }
        cancelReason: { type: string, description: Empty unless staff cancelled the booking. }
        canCancel: { type: boolean, description: Also governs rescheduling. }
        cancelDeadline: { type: string, format: date-time }
        localCancelDeadline: { $ref: '#/components/schemas/LocalTime' }
        canCheckIn: { type: boolean, description: 'The booking is open, is today and has no visit.' }
        visitId: { type: string, format: uuid }
    BookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string }
    StaffBooking:
      type: object
      required:
        [
          id,
          status,
          customerName,
          customerPhone,
          isGuest,
          visitCount,
          serviceName,
          durationMin,
          startAt,
          localStart,
          localEnd,
          price,
          note,
          cancelReason,
          nextStatuses,
        ]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/BookingStatus' }
        customerName: { type: string, description: Empty for a deleted account. }
        customerPhone: { type: string }
        isGuest: { type: boolean }
        visitCount: { type: integer, description: The approved visits of this customer at this salon. }
        serviceName: { type: string }
        durationMin: { type: integer }
        startAt: { type: string, format: date-time }
        localStart: { $ref: '#/components/schemas/LocalTime' }
        localEnd: { $ref: '#/components/schemas/LocalTime' }
        price: { $ref: '#/components/schemas/BookingPrice' }
        design: { $ref: '#/components/schemas/BookingDesign' }
        note: { type: string }
        cancelReason: { type: string }
        pendingVisitId: { type: string, format: uuid, description: Present while the customer is checked in. }
        nextStatuses:
          {
            type: array,
            description: The statuses that staff can set now.,
            items: { $ref: '#/components/schemas/BookingStatus' },
          }
    StaffBookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffBooking' } }
    Schedule:
      type: object
      required: [date, today, salonName, bookings, bookingCount, checkinCount, revenueCents]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        today: { $ref: '#/components/schemas/LocalDate' }
        salonName: { type: string }
        bookings:
          {
            type: array,
            description: 'All but declined bookings, by start.',
            items: { $ref: '#/components/schemas/StaffBooking' },
          }
        bookingCount: { type: integer, description: Bookings that occupy capacity. }
        checkinCount: { type: integer, description: Pending and approved visits. }
        revenueCents: { type: integer, description: Bills after offers and vouchers. }

    # Visits and checkout
    CheckinCode:
      type: object
      required: [code, link, expiresAt, rotatesInMs, rotationPeriodMs]
      properties:
        code: { type: string }
        link: { type: string, description: The content of the QR code., example: 'tenfold://check-in/482913' }
        expiresAt: { type: string, format: date-time }
        rotatesInMs: { type: integer }
        rotationPeriodMs: { type: integer }
    VisitStatus: { type: string, enum: [pending, approved, rejected] }
    Visit:
      type: object
      required: [id, status, salon, pointsAwarded, localCreatedAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/VisitStatus' }
        salon: { $ref: '#/components/schemas/SalonSummary' }
        bookingId: { type: string, format: uuid }
        amountCents: { type: integer, description: The bill after offer and voucher. }
        pointsAwarded: { type: integer }
        localCreatedAt: { $ref: '#/components/schemas/LocalTime' }
    VisitList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visit' } }
    StaffVisit:
      type: object
      required: [id, status, customerName, createdAt, localCreatedAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/VisitStatus' }
        customerName: { type: string, description: Empty for a deleted account. }
        createdAt: { type: string, format: date-time }
        localCreatedAt: { $ref: '#/components/schemas/LocalTime' }
        booking: { $ref: '#/components/schemas/VisitBooking' }
    VisitBooking:
      description: voucherCode and offerClaimId are present only while they are usable.
      type: object
      required: [id, serviceName, priceCents]
      properties:
        id: { type: string, format: uuid }
        serviceName: { type: string }
        priceCents: { type: integer }
        voucherCode: { type: string }
        offerClaimId: { type: string, format: uuid }
    StaffVisitList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffVisit' } }
    CodeLookup:
      type: object
      required: [kind, code, valueCents]
      properties:
        kind: { type: string, enum: [voucher, gift_card] }
        code: { type: string }
        valueCents: { type: integer }
    CheckoutRequest:
      type: object
      required: [billCents]
      properties:
        billCents:
          {
            type: integer,
            minimum: 0,
            description: The bill before tip. Above 200000 the error is bill_too_large.,
          }
        visitId: { type: string, format: uuid }
        offerClaimId: { type: string, format: uuid, description: Requires visitId. }
        voucherCode: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        giftCardCode: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
    CheckoutPreview:
      type: object
      required:
        [billCents, offerCents, voucherCents, giftCardCents, dueCents, pointsAwarded, requiresConfirmation]
      properties:
        billCents: { type: integer }
        offerCents: { type: integer }
        voucherCents: { type: integer }
        giftCardCents: { type: integer }
        dueCents: { type: integer }
        pointsAwarded: { type: integer }
        requiresConfirmation: { type: boolean, description: The bill is above $300. }
    Checkout:
      type: object
      required:
        [
          id,
          billCents,
          offerCents,
          voucherCents,
          giftCardCents,
          dueCents,
          pointsAwarded,
          customerName,
          isVoided,
          canVoid,
          localCreatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        billCents: { type: integer }
        offerCents: { type: integer }
        voucherCents: { type: integer }
        giftCardCents: { type: integer }
        dueCents: { type: integer }
        pointsAwarded: { type: integer }
        customerName: { type: string, description: Empty without a visit or for a deleted account. }
        isVoided: { type: boolean }
        canVoid: { type: boolean }
        localCreatedAt: { $ref: '#/components/schemas/LocalTime' }
    CheckoutList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Checkout' } }
        nextCursor: { type: string }

    # Points and vouchers
    RewardTier:
      type: object
      required: [pointsCost, valueCents, missingPoints]
      properties:
        pointsCost: { type: integer }
        valueCents: { type: integer }
        missingPoints: { type: integer, description: 0 when the balance covers pointsCost. }
    Rewards:
      description: nextTier is the cheapest tier that the balance does not cover.
      type: object
      required: [pointsBalance, tiers]
      properties:
        pointsBalance: { type: integer }
        tiers: { type: array, items: { $ref: '#/components/schemas/RewardTier' } }
        nextTier: { $ref: '#/components/schemas/RewardTier' }
    PointsEntry:
      type: object
      required: [id, delta, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        delta: { type: integer }
        reason: { type: string, enum: [visit, redemption, reversal, expiry] }
        salonName: { type: string }
        createdAt: { type: string, format: date-time }
    PointsEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PointsEntry' } }
        nextCursor: { type: string }
    VoucherRequest:
      type: object
      required: [pointsCost]
      properties:
        pointsCost: { type: integer }
    Voucher:
      type: object
      required: [id, code, valueCents, pointsCost, status, expiresAt, isReserved]
      properties:
        id: { type: string, format: uuid }
        code: { type: string, description: 8 Crockford base32 characters. }
        valueCents: { type: integer }
        pointsCost: { type: integer }
        status: { type: string, enum: [active, used, void] }
        expiresAt: { type: string, format: date-time }
        isReserved: { type: boolean, description: An open booking holds the voucher. }
    VoucherList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Voucher' } }

    # Offers
    Discount:
      description: Exactly one property is present.
      type: object
      properties:
        discountPct: { type: integer }
        discountCents: { type: integer }
    OfferKind: { type: string, enum: [standard, flash] }
    OfferRequest:
      description: Exactly one of discountPct and discountCents is present.
      type: object
      required: [title, kind, startsAt, endsAt]
      properties:
        title: { type: string, maxLength: 60 }
        description: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true }
        kind: { $ref: '#/components/schemas/OfferKind' }
        discountPct: { type: integer, minimum: 1, maximum: 100 }
        discountCents: { type: integer, minimum: 1, maximum: 200000 }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        maxClaims: { type: integer, minimum: 1, maximum: 100000 }
        portfolioItemId: { type: string, format: uuid }
    Offer:
      type: object
      required:
        [
          id,
          salon,
          title,
          description,
          kind,
          status,
          startsAt,
          endsAt,
          localStart,
          localEnd,
          serverTime,
          claimCount,
        ]
      properties:
        id: { type: string, format: uuid }
        salon: { $ref: '#/components/schemas/SalonSummary' }
        title: { type: string }
        description: { type: string }
        kind: { $ref: '#/components/schemas/OfferKind' }
        status: { type: string, enum: [scheduled, active, ended] }
        discountPct: { type: integer }
        discountCents: { type: integer }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        localStart: { $ref: '#/components/schemas/LocalTime' }
        localEnd: { $ref: '#/components/schemas/LocalTime' }
        serverTime:
          { type: string, format: date-time, description: 'The time of this response, for countdowns.' }
        maxClaims: { type: integer }
        claimCount: { type: integer }
        remainingClaimCount: { type: integer, description: Present with maxClaims. 0 means sold out. }
        portfolioItemId: { type: string, format: uuid }
        photo: { $ref: '#/components/schemas/Media' }
        claimStatus:
          { type: string, enum: [claimed, used], description: Present when the caller has claimed the offer. }
    OfferList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Offer' } }
        nextCursor: { type: string }
    OfferClaim:
      type: object
      required: [id, offerId, salon, title, expiresAt, localExpiresAt, isReserved]
      properties:
        id: { type: string, format: uuid }
        offerId: { type: string, format: uuid }
        salon: { $ref: '#/components/schemas/SalonSummary' }
        title: { type: string }
        discountPct: { type: integer }
        discountCents: { type: integer }
        expiresAt: { type: string, format: date-time }
        localExpiresAt: { $ref: '#/components/schemas/LocalTime' }
        isReserved: { type: boolean, description: An open booking holds the claim. }
    OfferClaimList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OfferClaim' } }

    # Gift cards
    GiftCardPurchase:
      type: object
      required: [salonId, amountCents]
      properties:
        salonId: { type: string, format: uuid }
        amountCents: { type: integer, minimum: 2500, maximum: 50000 }
    Payment:
      description: |
        The page at checkoutUrl ends at tenfold://payments/{id}. After "failed" the same page accepts another card.
      type: object
      required: [id, status, amountCents, salon, giftCardId]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [pending, failed, paid, expired, refunded] }
        amountCents: { type: integer }
        salon: { $ref: '#/components/schemas/SalonSummary' }
        giftCardId: { type: string, format: uuid }
        checkoutUrl: { type: string, description: Present while the status is pending or failed. }
    GiftCard:
      type: object
      required: [id, salon, code, initialCents, balanceCents, status, isGift, senderName, message, createdAt]
      properties:
        id: { type: string, format: uuid }
        salon: { $ref: '#/components/schemas/SalonSummary' }
        code: { type: string, description: 16 Crockford base32 characters. }
        initialCents: { type: integer }
        balanceCents: { type: integer }
        status: { type: string, enum: [active, depleted, refunded] }
        isGift: { type: boolean, description: Another user sent the card. }
        senderName: { type: string }
        message: { type: string }
        createdAt: { type: string, format: date-time }
    GiftCardList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GiftCard' } }
        nextCursor: { type: string }
    GiftCardTransfer:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        message: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true }
    GiftCardTxn:
      type: object
      required: [id, deltaCents, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        deltaCents: { type: integer }
        reason: { type: string, enum: [purchase, checkout, reversal, refund] }
        createdAt: { type: string, format: date-time }
    GiftCardTxnList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GiftCardTxn' } }

    # Media and try-ons
    MediaUpload:
      description: The purposes portfolio and salon need the staff role.
      type: object
      required: [file, purpose]
      properties:
        file: { type: string, format: binary }
        purpose: { type: string, enum: [hand, portfolio, salon] }
    Media:
      type: object
      required: [id, url, thumbnailUrl]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbnailUrl: { type: string }
        widthPx: { type: integer, description: Present in upload and try-on responses. }
        heightPx: { type: integer, description: Present in upload and try-on responses. }
    NailShape: { type: string, enum: [square, round, almond, coffin, stiletto] }
    NailLength: { type: string, enum: [short, medium, long] }
    NailBox:
      description: An oriented box in the pixels of the stored photo. angleDeg points from cuticle to tip, clockwise from up.
      type: object
      required: [centerXPx, centerYPx, widthPx, lengthPx, angleDeg]
      properties:
        centerXPx: { type: number, format: double, minimum: 0, maximum: 1600 }
        centerYPx: { type: number, format: double, minimum: 0, maximum: 1600 }
        widthPx: { type: number, format: double, minimum: 2, maximum: 800 }
        lengthPx: { type: number, format: double, minimum: 2, maximum: 800 }
        angleDeg: { type: number, format: double, minimum: -360, maximum: 360 }
    DesignStyle: { type: string, enum: [solid, french, ombre, shimmer, art] }
    Design:
      type: object
      required: [id, name, style, imageUrl, shapes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        style: { $ref: '#/components/schemas/DesignStyle' }
        imageUrl: { type: string }
        shapes: { type: array, items: { $ref: '#/components/schemas/NailShape' } }
    DesignList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Design' } }
    TryOnRequest:
      type: object
      required: [mediaId, designId, shape, length]
      properties:
        mediaId: { type: string, format: uuid }
        designId: { type: string, format: uuid }
        shape: { $ref: '#/components/schemas/NailShape' }
        length: { $ref: '#/components/schemas/NailLength' }
        nailBoxes:
          {
            type: array,
            minItems: 1,
            maxItems: 10,
            x-go-type-skip-optional-pointer: true,
            items: { $ref: '#/components/schemas/NailBox' },
          }
    TryOnUpdate:
      type: object
      required: [isSaved]
      properties:
        isSaved: { type: boolean }
    TryOn:
      type: object
      required:
        [id, sourcePhoto, design, shape, length, resultUrl, thumbnailUrl, nailBoxes, isSaved, createdAt]
      properties:
        id: { type: string, format: uuid }
        sourcePhoto: { $ref: '#/components/schemas/Media' }
        design: { $ref: '#/components/schemas/Design' }
        shape: { $ref: '#/components/schemas/NailShape' }
        length: { $ref: '#/components/schemas/NailLength' }
        resultUrl: { type: string }
        thumbnailUrl: { type: string }
        nailBoxes: { type: array, items: { $ref: '#/components/schemas/NailBox' } }
        isSaved: { type: boolean }
        createdAt: { type: string, format: date-time }
    TryOnList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TryOn' } }
        nextCursor: { type: string }

    # Notifications
    Notification:
      description: A push message carries the same title and body, with link in its data.
      type: object
      required: [id, type, title, body, link, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        type:
          type: string
          enum:
            [
              booking_confirmed,
              booking_declined,
              booking_reminder,
              booking_cancelled,
              points_awarded,
              visit_rejected,
              checkout_voided,
              voucher_expiring,
              gift_card_received,
              offer_started,
              staff_booking_requested,
              staff_booking_created,
              staff_booking_cancelled,
              staff_checked_in,
            ]
        title: { type: string }
        body: { type: string }
        link:
          type: string
          description: |
            tenfold:// followed by bookings/{id}, visits/{id}, points, vouchers/{id}, gift-cards/{id}, offers/{id},
            staff/bookings/{id} or staff/queue.
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
        unreadCount: { type: integer }
