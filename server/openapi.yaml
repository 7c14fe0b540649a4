openapi: 3.1.0
info:
  title: StokSetia API
  version: 1.0.0
paths:
  /activity:
    get:
      operationId: getActivity
      description: One day's visits, registrations and points, in total and per outlet.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to today.
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: An outlet id or `all`. Defaults to a worker's outlet, or all
          for an admin.
      tags:
      - activity
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/login:
    post:
      operationId: login
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: logout
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/me:
    get:
      operationId: getProfile
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffProfile'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password:
    post:
      operationId: changePassword
      description: Changes the caller's password and revokes their other tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: E-mails a link that lasts one hour. The response is the same for
        an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /birthdays:
    get:
      operationId: listBirthdays
      description: Lists the customers born in `month`, by day.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: fromDay
        schema:
          type: integer
          maximum: 31
          minimum: 1
          default: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: month
        schema:
          type: integer
          maximum: 12
          minimum: 1
        description: Defaults to the current month.
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: 'The customers'' first outlet. Absent or `all`: every customer.'
      tags:
      - birthdays
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BirthdayPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /customers:
    post:
      operationId: registerCustomer
      description: Answers 201 with a new customer, or 200 with the one who already
        has the phone.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /customers/{customerId}:
    get:
      operationId: getCustomer
      parameters:
      - in: path
        name: customerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: updateCustomer
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: customerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomerUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteCustomer
      description: Removes or anonymises the customer, as their `deletionMode` says.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: customerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /customers/{customerId}/points:
    get:
      operationId: listPointsEntries
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: customerId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - customers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointsEntryPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: createPointsEntry
      description: Redeems points or, for an admin, adjusts them.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: customerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PointsEntryCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointsEntryResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /customers/{customerId}/visits:
    get:
      operationId: listCustomerVisits
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: customerId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - customers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: logVisit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: customerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /customers/directory:
    get:
      operationId: getCustomerDirectory
      description: Returns the 20,000 most recently active customers, or the changes
        after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
      tags:
      - customers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerDirectory'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /customers/search:
    post:
      operationId: searchCustomers
      description: Lists matches, most recently active first. POST keeps phone numbers
        out of URLs.
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerSearchRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /exports/customers:
    get:
      operationId: exportCustomers
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /exports/items:
    get:
      operationId: exportItems
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Answers 204 when the database does.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/customers:
    post:
      operationId: importCustomers
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CustomerImportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerImportResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportError'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/customers/template:
    get:
      operationId: getCustomerTemplate
      tags:
      - imports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/items:
    post:
      operationId: importItems
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ItemImportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ItemImportResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportError'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/items/template:
    get:
      operationId: getItemTemplate
      tags:
      - imports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /items:
    get:
      operationId: listItems
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
        description: If true, lists the archived items instead of the others.
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: An outlet id or `all`. Defaults to a worker's outlet, or all
          for an admin.
      tags:
      - items
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ItemPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: createItem
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /items/{itemId}:
    get:
      operationId: getItem
      parameters:
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: updateItem
      description: A worker may send only `barcode`, for a product that has none.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedItemUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /items/{itemId}/movements:
    get:
      operationId: listMovements
      description: The item's history, most recently committed first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - items
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovementPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: createMovement
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MovementCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovementResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /items/{itemId}/photo:
    post:
      operationId: uploadItemPhoto
      description: Sets the photo of the item's product. Only an admin may replace
        one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /movements/{movementId}/reversal:
    post:
      operationId: reverseMovement
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: movementId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MovementReversalRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovementResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /outlets:
    get:
      operationId: listOutlets
      tags:
      - outlets
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OutletPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: createOutlet
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      tags:
      - outlets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OutletCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Outlet'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /outlets/{outletId}:
    patch:
      operationId: updateOutlet
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: outletId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - outlets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOutletUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Outlet'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos/{photoId}.jpg:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /points-entries/{entryId}/reversal:
    post:
      operationId: reversePointsEntry
      description: Reverses a redemption or, for an admin, an adjustment. Returns
        the new entry.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - points-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PointsEntryReversalRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointsEntryResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /products:
    get:
      operationId: listProducts
      parameters:
      - in: query
        name: withQuantities
        schema:
          type: boolean
          default: true
        description: If false, `outlets` is empty, as it always is for a worker.
      tags:
      - products
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reorder-list:
    get:
      operationId: getReorderList
      description: One outlet's low items and those with under 7 days left, most urgent
        first.
      parameters:
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: An outlet id or `all`. Defaults to a worker's outlet, or all
          for an admin.
      tags:
      - reorder-list
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReorderLinePage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports:
    get:
      operationId: getReport
      description: The stock movement or customer visit report of a day, month or
        year.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period. Defaults to today.
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: An outlet id or `all`. Defaults to a worker's outlet, or all
          for an admin.
      - in: query
        name: period
        schema:
          enum:
          - day
          - month
          - year
          type: string
          minLength: 1
        required: true
      - in: query
        name: type
        schema:
          enum:
          - stock
          - visits
          type: string
          minLength: 1
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/insights:
    get:
      operationId: getReportInsights
      description: Customer and staff figures, served apart so that they do not delay
        the visit report.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period. Defaults to today.
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: An outlet id or `all`. Defaults to a worker's outlet, or all
          for an admin.
      - in: query
        name: period
        schema:
          enum:
          - day
          - month
          - year
          type: string
          minLength: 1
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportInsights'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /settings:
    get:
      operationId: getSettings
      tags:
      - settings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: updateSettings
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      tags:
      - settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSettingsUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /staff:
    get:
      operationId: listStaff
      tags:
      - staff
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMemberPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: inviteStaff
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitedStaffMember'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /staff/{staffId}:
    patch:
      operationId: updateStaff
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: staffId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStaffUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /staff/{staffId}/invitation:
    post:
      operationId: resendInvitation
      description: Replaces earlier links. For an active staff member it serves as
        a password reset.
      parameters:
      - in: path
        name: staffId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /thumbnails/{photoId}.jpg:
    get:
      operationId: getThumbnail
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thumbnails
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers:
    get:
      operationId: listTransfers
      description: The outlet's incoming and outgoing transfers, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: An outlet id or `all`. Defaults to a worker's outlet, or all
          for an admin.
      - in: query
        name: status
        schema:
          enum:
          - sent
          - received
          - cancelled
          type: string
          minLength: 1
      tags:
      - transfers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: sendTransfer
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/{transferId}:
    get:
      operationId: getTransfer
      parameters:
      - in: path
        name: transferId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/{transferId}/cancel:
    post:
      operationId: cancelTransfer
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: transferId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/{transferId}/receive:
    post:
      operationId: receiveTransfer
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: transferId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferReceiptRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /visits:
    get:
      operationId: listDayVisits
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to today.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: outletId
        schema:
          type: string
          pattern: ^(all|[0-9a-fA-F-]{36})$
        description: An outlet id or `all`. Defaults to a worker's outlet, or all
          for an admin.
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DayVisitPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /visits/{visitId}/void:
    post:
      operationId: voidVisit
      description: Reverses the visit's points and, given `correctedSpendSen`, logs
        that amount instead.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeat with the same key changes nothing and returns the same
          record.
      - in: path
        name: visitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitVoidRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Activity:
      type: object
      properties:
        visitCount:
          type: integer
        spendSen:
          type: integer
        visitorCount:
          type: integer
          description: Distinct customers with a visit.
        crossOutletVisitCount:
          type: integer
        registrationCount:
          type: integer
          description: Imported customers are excluded.
        pointsEarned:
          type: integer
        pointsRedeemed:
          type: integer
        earnCount:
          type: integer
        earnCustomerCount:
          type: integer
        redeemCount:
          type: integer
        redeemCustomerCount:
          type: integer
        date:
          type: string
          format: date
        outlets:
          type: array
          items:
            $ref: '#/components/schemas/OutletActivity'
      required:
      - crossOutletVisitCount
      - date
      - earnCount
      - earnCustomerCount
      - outlets
      - pointsEarned
      - pointsRedeemed
      - redeemCount
      - redeemCustomerCount
      - registrationCount
      - spendSen
      - visitCount
      - visitorCount
    BestSeller:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
        soldQuantity:
          type: integer
          description: Stock-out with the reason `sale`.
      required:
      - category
      - name
      - productId
      - soldQuantity
      - unit
    Birthday:
      type: object
      properties:
        day:
          type: integer
        month:
          type: integer
        year:
          type:
          - integer
          - 'null'
      required:
      - day
      - month
      - year
    BirthdayInputRequest:
      type: object
      properties:
        day:
          type: integer
        month:
          type: integer
        year:
          type:
          - integer
          - 'null'
      required:
      - day
      - month
    BirthdayPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Customer'
        next:
          type:
          - string
          - 'null'
        totalCount:
          type: integer
          description: The whole month, whatever `fromDay` is.
      required:
      - next
      - results
      - totalCount
    Category:
      enum:
      - beer
      - liquor
      - frozen_food
      - snacks
      - drinks
      type: string
    Customer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        phone:
          type: string
          description: E.164.
        name:
          type:
          - string
          - 'null'
        birthday:
          oneOf:
          - $ref: '#/components/schemas/Birthday'
          - type: 'null'
        birthMonth:
          type:
          - integer
          - 'null'
        firstOutletId:
          type: string
          format: uuid
        pointsBalance:
          type: integer
        marketingOptOut:
          type: boolean
        registeredAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
      required:
      - birthMonth
      - birthday
      - createdAt
      - createdBy
      - firstOutletId
      - id
      - marketingOptOut
      - name
      - phone
      - pointsBalance
      - registeredAt
    CustomerCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        phone:
          type: string
          minLength: 1
        name:
          type:
          - string
          - 'null'
          maxLength: 60
        birthday:
          $ref: '#/components/schemas/BirthdayInputRequest'
        occurredAt:
          type: string
          format: date-time
      required:
      - birthday
      - outletId
      - phone
    CustomerDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        phone:
          type: string
          description: E.164.
        name:
          type:
          - string
          - 'null'
        birthday:
          oneOf:
          - $ref: '#/components/schemas/Birthday'
          - type: 'null'
        birthMonth:
          type:
          - integer
          - 'null'
        firstOutletId:
          type: string
          format: uuid
        pointsBalance:
          type: integer
        marketingOptOut:
          type: boolean
        registeredAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
        crossOutlet:
          type: boolean
        visitCount:
          type: integer
        totalSpendSen:
          type: integer
        lastVisitAt:
          type:
          - string
          - 'null'
          format: date-time
        deletionMode:
          $ref: '#/components/schemas/DeletionMode'
      required:
      - birthMonth
      - birthday
      - createdAt
      - createdBy
      - crossOutlet
      - deletionMode
      - firstOutletId
      - id
      - lastVisitAt
      - marketingOptOut
      - name
      - phone
      - pointsBalance
      - registeredAt
      - totalSpendSen
      - visitCount
    CustomerDirectory:
      type: object
      properties:
        isFull:
          type: boolean
          description: 'True: `rows` replaces the stored directory. False: upsert
            `rows`, then remove `deletedIds`. True also when `since` has expired or
            the changes exceed the row limit.'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/CustomerDirectoryRow'
        deletedIds:
          type: array
          items:
            type: string
            format: uuid
        cursor:
          type: string
          description: The `since` of the next request.
      required:
      - cursor
      - deletedIds
      - isFull
      - rows
    CustomerDirectoryRow:
      type: array
      description: '[id, phone, name, birthDay, birthMonth, birthYear, firstOutletId,
        pointsBalance, marketingOptOut, lastActiveEpochSeconds]'
      prefixItems:
      - title: id
        type: string
        format: uuid
      - title: phone
        type: string
      - title: name
        type:
        - string
        - 'null'
      - title: birthDay
        type:
        - integer
        - 'null'
      - title: birthMonth
        type:
        - integer
        - 'null'
      - title: birthYear
        type:
        - integer
        - 'null'
      - title: firstOutletId
        type: string
        format: uuid
      - title: pointsBalance
        type: integer
      - title: marketingOptOut
        type: boolean
      - title: lastActiveEpochSeconds
        type: integer
      minItems: 10
      maxItems: 10
    CustomerImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        encoding:
          allOf:
          - $ref: '#/components/schemas/ImportEncoding'
          default: utf-8
          description: Applies to a CSV file without a byte-order mark.
        outletId:
          type: string
          format: uuid
        dryRun:
          type: boolean
          default: false
      required:
      - file
      - outletId
    CustomerImportResult:
      type: object
      description: The counts cover the whole file; each list has at most 200 entries.
      properties:
        createdCount:
          type: integer
        skippedCount:
          type: integer
        errorCount:
          type: integer
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/RefusedRow'
        ignoredHeadings:
          type: array
          items:
            type: string
        created:
          type: array
          items:
            $ref: '#/components/schemas/ImportedCustomer'
      required:
      - created
      - createdCount
      - errorCount
      - errors
      - ignoredHeadings
      - skipped
      - skippedCount
    CustomerPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Customer'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    CustomerSearchRequest:
      type: object
      properties:
        cursor:
          type: string
          minLength: 1
        limit:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
        query:
          type: string
          default: ''
          maxLength: 100
    DayVisit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        spendSen:
          type: integer
        pointsEarned:
          type: integer
        crossOutlet:
          type: boolean
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        visitedAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        voidedAt:
          type:
          - string
          - 'null'
          format: date-time
        voidReason:
          type:
          - string
          - 'null'
        customerName:
          type:
          - string
          - 'null'
        customerPhone:
          type:
          - string
          - 'null'
          description: Null for a deleted customer.
      required:
      - createdAt
      - crossOutlet
      - customerId
      - customerName
      - customerPhone
      - id
      - localDate
      - outletId
      - pointsEarned
      - spendSen
      - staffId
      - staffName
      - visitedAt
      - voidReason
      - voidedAt
    DayVisitPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DayVisit'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    DeletionMode:
      enum:
      - remove
      - anonymize
      type: string
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        details:
          type: object
          additionalProperties: {}
      required:
      - code
      - details
      - message
    ErrorCode:
      enum:
      - validation_error
      - invalid_credentials
      - not_authenticated
      - permission_denied
      - account_not_set_up
      - not_found
      - method_not_allowed
      - insufficient_stock
      - insufficient_points
      - count_conflict
      - item_exists
      - item_archived
      - product_exists
      - barcode_exists
      - phone_exists
      - email_exists
      - outlet_exists
      - customer_deleted
      - outlet_inactive
      - already_reversed
      - not_reversible
      - transfer_closed
      - last_admin
      - limit_exceeded
      - payload_too_large
      - idempotency_key_reused
      - throttled
      - server_error
      - service_unavailable
      type: string
    ImportColumn:
      enum:
      - name
      - category
      - unit
      - barcode
      - pack_size
      - quantity
      - low_threshold
      - status
      - handle
      - option_1
      - option_2
      - option_3
      - phone
      - birthday
      - points
      - marketing_opt_out
      - first_outlet
      type: string
    ImportEncoding:
      enum:
      - utf-8
      - windows-1252
      - gbk
      type: string
    ImportError:
      type: object
      description: '`details.reason` is present when the file itself is refused.'
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        details:
          $ref: '#/components/schemas/ImportErrorDetails'
      required:
      - code
      - details
      - message
    ImportErrorDetails:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ImportFileErrorCode'
        limit:
          type: integer
        rowNumber:
          type: integer
        heading:
          type: string
    ImportFileErrorCode:
      enum:
      - file_too_large
      - too_many_rows
      - unreadable_file
      - unknown_encoding
      - unclosed_quote
      - no_heading_row
      - duplicate_heading
      - store_required
      type: string
    ImportRowErrorCode:
      enum:
      - required
      - too_long
      - extra_cells
      - invalid_value
      - invalid_number
      - ambiguous_number
      - negative_number
      - fractional_number
      - out_of_range
      - scientific_notation
      - invalid_phone
      - invalid_date
      - future_date
      - month_first_date
      - unknown_outlet
      - unmapped_category
      - barcode_exists
      - product_mismatch
      - item_limit
      type: string
    ImportSkipCode:
      enum:
      - already_exists
      - duplicate_row
      - not_stocked
      type: string
    ImportedCustomer:
      type: object
      properties:
        rowNumber:
          type: integer
        phone:
          type: string
        name:
          type:
          - string
          - 'null'
        birthday:
          oneOf:
          - $ref: '#/components/schemas/Birthday'
          - type: 'null'
        points:
          type: integer
        marketingOptOut:
          type: boolean
        firstOutletId:
          type: string
          format: uuid
      required:
      - birthday
      - firstOutletId
      - marketingOptOut
      - name
      - phone
      - points
      - rowNumber
    ImportedItem:
      type: object
      properties:
        rowNumber:
          type: integer
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
        barcode:
          type:
          - string
          - 'null'
        packSize:
          type:
          - integer
          - 'null'
        quantity:
          type: integer
        lowThreshold:
          type: integer
        archived:
          type: boolean
      required:
      - archived
      - barcode
      - category
      - lowThreshold
      - name
      - packSize
      - quantity
      - rowNumber
      - unit
    Invitation:
      type: object
      properties:
        inviteUrl:
          type: string
          format: uri
          description: Valid once, for 72 hours.
        emailSent:
          type: boolean
          description: If false, share `inviteUrl` another way.
      required:
      - emailSent
      - inviteUrl
    InvitedStaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        outletId:
          type:
          - string
          - 'null'
          format: uuid
        active:
          type: boolean
        status:
          $ref: '#/components/schemas/StaffStatus'
        inviteUrl:
          type: string
          format: uri
          description: Valid once, for 72 hours.
        emailSent:
          type: boolean
          description: If false, share `inviteUrl` another way.
      required:
      - active
      - displayName
      - email
      - emailSent
      - id
      - inviteUrl
      - outletId
      - role
      - status
    Item:
      type: object
      properties:
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
        barcode:
          type:
          - string
          - 'null'
          description: A UPC-A code is stored as EAN-13, with a leading zero.
        packSize:
          type:
          - integer
          - 'null'
        photoUrl:
          type:
          - string
          - 'null'
          description: A path on this server, which needs the token.
        thumbnailUrl:
          type:
          - string
          - 'null'
        id:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        quantity:
          type: integer
        lowThreshold:
          type: integer
        archived:
          type: boolean
        lastCountedAt:
          type:
          - string
          - 'null'
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - archived
      - barcode
      - category
      - id
      - lastCountedAt
      - lowThreshold
      - name
      - outletId
      - packSize
      - photoUrl
      - productId
      - quantity
      - thumbnailUrl
      - unit
      - updatedAt
    ItemCreateRequest:
      type: object
      description: A matching product keeps its own spelling, and any barcode or pack
        size that it has.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
          minLength: 1
          maxLength: 20
        barcode:
          type:
          - string
          - 'null'
          maxLength: 64
        packSize:
          type:
          - integer
          - 'null'
          maximum: 1000000
          minimum: 1
        id:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        openingQuantity:
          type: integer
          maximum: 1000000
          minimum: 0
        lowThreshold:
          type: integer
          maximum: 1000000
          minimum: 0
        occurredAt:
          type: string
          format: date-time
      required:
      - category
      - name
      - openingQuantity
      - outletId
      - unit
    ItemImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        encoding:
          allOf:
          - $ref: '#/components/schemas/ImportEncoding'
          default: utf-8
          description: Applies to a CSV file without a byte-order mark.
        outletId:
          type: string
          format: uuid
        dryRun:
          type: boolean
          default: false
        categoryMapping:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/Category'
          description: Maps the `name` of each unmapped category to a category.
        store:
          type: string
          minLength: 1
          description: One of the result's `stores`.
      required:
      - file
      - outletId
    ItemImportResult:
      type: object
      description: The counts cover the whole file; each list has at most 200 entries.
      properties:
        createdCount:
          type: integer
        skippedCount:
          type: integer
        errorCount:
          type: integer
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/RefusedRow'
        ignoredHeadings:
          type: array
          items:
            type: string
        created:
          type: array
          items:
            $ref: '#/components/schemas/ImportedItem'
        unmappedCategories:
          type: array
          items:
            $ref: '#/components/schemas/UnmappedCategory'
        stores:
          type: array
          items:
            type: string
          description: The stores that have columns in the file.
        store:
          type:
          - string
          - 'null'
          description: 'The store that was read. If null while `stores` has entries,
            no row was checked: repeat the request with `store`.'
      required:
      - created
      - createdCount
      - errorCount
      - errors
      - ignoredHeadings
      - skipped
      - skippedCount
      - store
      - stores
      - unmappedCategories
    ItemPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Item'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - email
      - password
    Movement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/MovementType'
        reason:
          $ref: '#/components/schemas/MovementReason'
        quantity:
          type: integer
          description: Positive; `quantityDelta` has the sign.
        quantityDelta:
          type: integer
        resultingQty:
          type: integer
        note:
          type:
          - string
          - 'null'
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        occurredAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        reversalOfId:
          type:
          - string
          - 'null'
          format: uuid
        transferId:
          type:
          - string
          - 'null'
          format: uuid
          description: If set, `note` is the name of the transfer's other outlet.
        reversed:
          type: boolean
        reversible:
          type: boolean
          description: False for corrections, reversals and transfers. Independent
            of `reversed`.
        lateOffset:
          type: boolean
          description: This correction cancels a late movement that a count had already
            included.
      required:
      - createdAt
      - id
      - itemId
      - lateOffset
      - localDate
      - note
      - occurredAt
      - outletId
      - quantity
      - quantityDelta
      - reason
      - resultingQty
      - reversalOfId
      - reversed
      - reversible
      - staffId
      - staffName
      - transferId
      - type
    MovementCreateRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/MovementType'
        reason:
          allOf:
          - $ref: '#/components/schemas/MovementReason'
          description: 'in: delivery, transfer, other; out: sale, damage, transfer,
            other; correction: count'
        quantity:
          type: integer
          maximum: 1000000
          minimum: 1
          description: Required for in and out.
        countedQuantity:
          type: integer
          maximum: 1000000
          minimum: 0
          description: Required for a correction.
        note:
          type:
          - string
          - 'null'
          maxLength: 500
        occurredAt:
          type: string
          format: date-time
      required:
      - reason
      - type
    MovementPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    MovementReason:
      enum:
      - delivery
      - sale
      - damage
      - transfer
      - count
      - other
      type: string
    MovementResult:
      type: object
      properties:
        item:
          $ref: '#/components/schemas/Item'
        movement:
          oneOf:
          - $ref: '#/components/schemas/Movement'
          - type: 'null'
          description: Null for a count that matches.
      required:
      - item
      - movement
    MovementReversalRequest:
      type: object
      properties:
        note:
          type:
          - string
          - 'null'
          maxLength: 500
    MovementType:
      enum:
      - in
      - out
      - correction
      type: string
    'Null':
      type: 'null'
    Outlet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - active
      - createdAt
      - id
      - name
    OutletActivity:
      type: object
      properties:
        outletId:
          type: string
          format: uuid
        name:
          type: string
        visitCount:
          type: integer
        spendSen:
          type: integer
        visitorCount:
          type: integer
          description: Distinct customers with a visit.
        crossOutletVisitCount:
          type: integer
        registrationCount:
          type: integer
          description: Imported customers are excluded.
        pointsEarned:
          type: integer
        pointsRedeemed:
          type: integer
        earnCount:
          type: integer
        earnCustomerCount:
          type: integer
        redeemCount:
          type: integer
        redeemCustomerCount:
          type: integer
      required:
      - crossOutletVisitCount
      - earnCount
      - earnCustomerCount
      - name
      - outletId
      - pointsEarned
      - pointsRedeemed
      - redeemCount
      - redeemCustomerCount
      - registrationCount
      - spendSen
      - visitCount
      - visitorCount
    OutletCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    OutletPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Outlet'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          description: 'Error code: `password_incorrect`.'
          maxLength: 1024
        newPassword:
          type: string
          minLength: 1
          description: 'Error codes: `password_too_short` (under 8 characters), `password_too_similar`,
            `password_too_common`, `password_entirely_numeric`.'
          maxLength: 1024
      required:
      - currentPassword
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedCustomerUpdateRequest:
      type: object
      description: An absent field is unchanged. `birthday` is replaced whole.
      properties:
        phone:
          type: string
          minLength: 1
          description: Admins only.
        name:
          type:
          - string
          - 'null'
          maxLength: 60
        birthday:
          $ref: '#/components/schemas/BirthdayInputRequest'
        marketingOptOut:
          type: boolean
    PatchedItemUpdateRequest:
      type: object
      description: '`lowThreshold` and `archived` belong to the item; the other fields
        change every outlet.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
          minLength: 1
          maxLength: 20
        barcode:
          type:
          - string
          - 'null'
          maxLength: 64
        packSize:
          type:
          - integer
          - 'null'
          maximum: 1000000
          minimum: 1
        lowThreshold:
          type: integer
          maximum: 1000000
          minimum: 0
        archived:
          type: boolean
    PatchedOutletUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        active:
          type: boolean
    PatchedSettingsUpdateRequest:
      type: object
      properties:
        pointsPerRinggit:
          type: number
          format: double
          maximum: 100
          minimum: 0.01
        defaultLowThreshold:
          type: integer
          maximum: 1000000
          minimum: 0
    PatchedStaffUpdateRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        role:
          $ref: '#/components/schemas/Role'
        outletId:
          type:
          - string
          - 'null'
          format: uuid
          description: Required for a worker.
        active:
          type: boolean
    Photo:
      type: object
      properties:
        photoUrl:
          type: string
        thumbnailUrl:
          type: string
      required:
      - photoUrl
      - thumbnailUrl
    PhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    PointsChangeType:
      enum:
      - redeem
      - adjust
      type: string
    PointsEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/PointsEntryType'
        points:
          type: integer
          description: 'Signed: a redemption is negative.'
        balanceAfter:
          type: integer
        visitId:
          type:
          - string
          - 'null'
          format: uuid
          description: Set on an earn entry, and on the adjustment that covers a voided
            visit.
        spendSen:
          type:
          - integer
          - 'null'
          description: The spend of `visitId`.
        reason:
          type:
          - string
          - 'null'
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        occurredAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        reversalOfId:
          type:
          - string
          - 'null'
          format: uuid
        reversedById:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - balanceAfter
      - createdAt
      - customerId
      - id
      - localDate
      - occurredAt
      - outletId
      - points
      - reason
      - reversalOfId
      - reversedById
      - spendSen
      - staffId
      - staffName
      - type
      - visitId
    PointsEntryCreateRequest:
      type: object
      properties:
        outletId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/PointsChangeType'
        points:
          type: integer
          maximum: 10000000
          minimum: -10000000
          description: Positive for a redemption; signed for an adjustment.
        reason:
          type:
          - string
          - 'null'
          description: Required for an adjustment.
          maxLength: 500
        occurredAt:
          type: string
          format: date-time
      required:
      - outletId
      - points
      - type
    PointsEntryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PointsEntry'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    PointsEntryResult:
      type: object
      properties:
        entry:
          $ref: '#/components/schemas/PointsEntry'
        pointsBalance:
          type: integer
      required:
      - entry
      - pointsBalance
    PointsEntryReversalRequest:
      type: object
      properties:
        reason:
          type:
          - string
          - 'null'
          maxLength: 500
    PointsEntryType:
      enum:
      - earn
      - redeem
      - adjust
      type: string
    Product:
      type: object
      properties:
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
        barcode:
          type:
          - string
          - 'null'
          description: A UPC-A code is stored as EAN-13, with a leading zero.
        packSize:
          type:
          - integer
          - 'null'
        photoUrl:
          type:
          - string
          - 'null'
          description: A path on this server, which needs the token.
        thumbnailUrl:
          type:
          - string
          - 'null'
        id:
          type: string
          format: uuid
        totalQuantity:
          type:
          - integer
          - 'null'
          description: Null for a worker, or with `withQuantities=false`.
        outlets:
          type: array
          items:
            $ref: '#/components/schemas/ProductStock'
          description: Excludes archived items and deactivated outlets.
      required:
      - barcode
      - category
      - id
      - name
      - outlets
      - packSize
      - photoUrl
      - thumbnailUrl
      - totalQuantity
      - unit
    ProductPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    ProductStock:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        quantity:
          type: integer
        lowThreshold:
          type: integer
      required:
      - itemId
      - lowThreshold
      - outletId
      - quantity
    RefusedRow:
      type: object
      properties:
        rowNumber:
          type: integer
        column:
          oneOf:
          - $ref: '#/components/schemas/ImportColumn'
          - $ref: '#/components/schemas/Null'
        code:
          $ref: '#/components/schemas/ImportRowErrorCode'
        value:
          type: string
          description: The cell; the name or phone when `column` is null.
        rowLabel:
          type: string
          description: The row's item name or phone.
      required:
      - code
      - column
      - rowLabel
      - rowNumber
      - value
    ReorderLine:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
        packSize:
          type:
          - integer
          - 'null'
        quantity:
          type: integer
        lowThreshold:
          type: integer
        low:
          type: boolean
        soldQuantity:
          type: integer
          description: Units sold in the last 28 days.
        daysLeft:
          type:
          - integer
          - 'null'
          description: Rounded down. Null if `soldQuantity` is 0.
        suggestedQuantity:
          type: integer
          description: In units; a multiple of `packSize`.
        suggestedPackCount:
          type:
          - integer
          - 'null'
      required:
      - category
      - daysLeft
      - itemId
      - low
      - lowThreshold
      - name
      - packSize
      - quantity
      - soldQuantity
      - suggestedPackCount
      - suggestedQuantity
      - unit
    ReorderLinePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReorderLine'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    Report:
      oneOf:
      - $ref: '#/components/schemas/StockReport'
      - $ref: '#/components/schemas/VisitReport'
      discriminator:
        propertyName: type
        mapping:
          stock: '#/components/schemas/StockReport'
          visits: '#/components/schemas/VisitReport'
    ReportCustomer:
      type: object
      properties:
        visitCount:
          type: integer
        spendSen:
          type: integer
        customerId:
          type: string
          format: uuid
        name:
          type:
          - string
          - 'null'
        phone:
          type: string
        lastVisitDate:
          type: string
          format: date
          description: At any outlet, up to now.
      required:
      - customerId
      - lastVisitDate
      - name
      - phone
      - spendSen
      - visitCount
    ReportInsights:
      type: object
      properties:
        visitorCount:
          type: integer
        returningVisitorCount:
          type: integer
          description: Visitors with a visit in the period that was not their first
            at the chain.
        topCustomers:
          type: array
          items:
            $ref: '#/components/schemas/ReportCustomer'
          description: The first 10 by spend in the period.
        lapsedRegulars:
          type: array
          items:
            $ref: '#/components/schemas/ReportCustomer'
          description: As of today, the first 10 by spend of the customers with 3
            or more visits in the last 365 days, and none at any outlet for 60 days.
        pointsOutstanding:
          type:
          - integer
          - 'null'
          description: All customers' balances now, chain-wide. Null for a worker.
        staff:
          type:
          - array
          - 'null'
          items:
            $ref: '#/components/schemas/StaffReportRow'
          description: Null for a worker.
      required:
      - lapsedRegulars
      - pointsOutstanding
      - returningVisitorCount
      - staff
      - topCustomers
      - visitorCount
    ReportPeriod:
      enum:
      - day
      - month
      - year
      type: string
    Role:
      enum:
      - admin
      - worker
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        profile:
          $ref: '#/components/schemas/StaffProfile'
      required:
      - profile
      - token
    Settings:
      type: object
      properties:
        pointsPerRinggit:
          type: number
          format: double
        defaultLowThreshold:
          type: integer
        timezone:
          type: string
      required:
      - defaultLowThreshold
      - pointsPerRinggit
      - timezone
    SkippedRow:
      type: object
      properties:
        rowNumber:
          type: integer
        code:
          $ref: '#/components/schemas/ImportSkipCode'
        value:
          type: string
          description: The row's item name or phone.
      required:
      - code
      - rowNumber
      - value
    StaffCreateRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        role:
          $ref: '#/components/schemas/Role'
        outletId:
          type:
          - string
          - 'null'
          format: uuid
          description: Required for a worker.
      required:
      - displayName
      - email
      - role
    StaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        outletId:
          type:
          - string
          - 'null'
          format: uuid
        active:
          type: boolean
        status:
          $ref: '#/components/schemas/StaffStatus'
      required:
      - active
      - displayName
      - email
      - id
      - outletId
      - role
      - status
    StaffMemberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    StaffProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        outletId:
          type:
          - string
          - 'null'
          format: uuid
        active:
          type: boolean
      required:
      - active
      - displayName
      - email
      - id
      - outletId
      - role
    StaffReportRow:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        name:
          type: string
        redeemCount:
          type: integer
        pointsRedeemed:
          type: integer
        voidCount:
          type: integer
        voidedSpendSen:
          type: integer
        adjustmentCount:
          type: integer
        pointsAdjusted:
          type: integer
          description: Signed.
        correctionCount:
          type: integer
        correctionQuantity:
          type: integer
          description: Signed.
      required:
      - adjustmentCount
      - correctionCount
      - correctionQuantity
      - name
      - pointsAdjusted
      - pointsRedeemed
      - redeemCount
      - staffId
      - voidCount
      - voidedSpendSen
    StaffStatus:
      enum:
      - invited
      - active
      - disabled
      type: string
    StockComparedRange:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        inQuantity:
          type: integer
        outQuantity:
          type: integer
        correctionQuantity:
          type: integer
          description: Signed.
      required:
      - correctionQuantity
      - endDate
      - inQuantity
      - outQuantity
      - startDate
    StockComparison:
      type: object
      properties:
        isUnfinished:
          type: boolean
          description: If true, `current` and `previous` are cut to the same number
            of days.
        current:
          $ref: '#/components/schemas/StockComparedRange'
        previous:
          $ref: '#/components/schemas/StockComparedRange'
      required:
      - current
      - isUnfinished
      - previous
    StockOutReasonTotal:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/MovementReason'
        outQuantity:
          type: integer
      required:
      - outQuantity
      - reason
    StockReport:
      type: object
      properties:
        period:
          $ref: '#/components/schemas/ReportPeriod'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        type:
          $ref: '#/components/schemas/StockReportType'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/StockReportRow'
          description: 'By name: the products with stock or movements in the period.'
        totals:
          $ref: '#/components/schemas/StockReportTotals'
        series:
          type: array
          items:
            $ref: '#/components/schemas/StockSeriesPoint'
        comparison:
          oneOf:
          - $ref: '#/components/schemas/StockComparison'
          - type: 'null'
          description: Null for a future period.
        categories:
          type: array
          items:
            $ref: '#/components/schemas/StockReportCategory'
        outReasons:
          type: array
          items:
            $ref: '#/components/schemas/StockOutReasonTotal'
          description: Largest first.
        bestSellers:
          type: array
          items:
            $ref: '#/components/schemas/BestSeller'
          description: The first 10, largest first.
      required:
      - bestSellers
      - categories
      - comparison
      - endDate
      - outReasons
      - period
      - rows
      - series
      - startDate
      - totals
      - type
    StockReportCategory:
      type: object
      properties:
        inQuantity:
          type: integer
        outQuantity:
          type: integer
        correctionQuantity:
          type: integer
          description: Signed.
        openingQuantity:
          type: integer
        closingQuantity:
          type: integer
        category:
          $ref: '#/components/schemas/Category'
      required:
      - category
      - closingQuantity
      - correctionQuantity
      - inQuantity
      - openingQuantity
      - outQuantity
    StockReportRow:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
        inQuantity:
          type: integer
        outQuantity:
          type: integer
        correctionQuantity:
          type: integer
          description: Signed.
        openingQuantity:
          type: integer
        closingQuantity:
          type: integer
      required:
      - category
      - closingQuantity
      - correctionQuantity
      - inQuantity
      - name
      - openingQuantity
      - outQuantity
      - productId
      - unit
    StockReportTotals:
      type: object
      properties:
        inQuantity:
          type: integer
        outQuantity:
          type: integer
        correctionQuantity:
          type: integer
          description: Signed.
        openingQuantity:
          type: integer
        closingQuantity:
          type: integer
      required:
      - closingQuantity
      - correctionQuantity
      - inQuantity
      - openingQuantity
      - outQuantity
    StockReportType:
      enum:
      - stock
      type: string
    StockSeriesPoint:
      type: object
      properties:
        bucket:
          type: integer
          description: The local hour (0-23) in a day, day (1-31) in a month or month
            (1-12) in a year.
        inQuantity:
          type: integer
        outQuantity:
          type: integer
        correctionQuantity:
          type: integer
          description: Signed.
      required:
      - bucket
      - correctionQuantity
      - inQuantity
      - outQuantity
    Transfer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/TransferStatus'
        fromOutletId:
          type: string
          format: uuid
        fromOutletName:
          type: string
        toOutletId:
          type: string
          format: uuid
        toOutletName:
          type: string
        createdAt:
          type: string
          format: date-time
        sentByName:
          type: string
        closedAt:
          type:
          - string
          - 'null'
          format: date-time
          description: When the transfer was received or cancelled.
        closedByName:
          type:
          - string
          - 'null'
        missingQuantity:
          type: integer
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TransferLine'
      required:
      - closedAt
      - closedByName
      - createdAt
      - fromOutletId
      - fromOutletName
      - id
      - lines
      - missingQuantity
      - sentByName
      - status
      - toOutletId
      - toOutletName
    TransferCreateRequest:
      type: object
      properties:
        fromOutletId:
          type: string
          format: uuid
        toOutletId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TransferLineCreateRequest'
          maxItems: 500
          minItems: 1
      required:
      - fromOutletId
      - lines
      - toOutletId
    TransferLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
          description: The item at the sending outlet.
        productId:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        unit:
          type: string
        packSize:
          type:
          - integer
          - 'null'
        quantity:
          type: integer
        receivedQuantity:
          type:
          - integer
          - 'null'
        missingQuantity:
          type: integer
          description: 0 unless the transfer is received.
      required:
      - category
      - id
      - itemId
      - missingQuantity
      - name
      - packSize
      - productId
      - quantity
      - receivedQuantity
      - unit
    TransferLineCreateRequest:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        quantity:
          type: integer
          maximum: 1000000
          minimum: 1
      required:
      - itemId
      - quantity
    TransferLineReceiptRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        receivedQuantity:
          type: integer
          maximum: 1000000
          minimum: 0
      required:
      - id
      - receivedQuantity
    TransferPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    TransferReceiptRequest:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TransferLineReceiptRequest'
          description: Every line of the transfer, once.
          maxItems: 500
      required:
      - lines
    TransferStatus:
      enum:
      - sent
      - received
      - cancelled
      type: string
    UnmappedCategory:
      type: object
      properties:
        name:
          type: string
          description: Empty for the rows that have no category.
        rowCount:
          type: integer
      required:
      - name
      - rowCount
    Visit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
        outletId:
          type: string
          format: uuid
        spendSen:
          type: integer
        pointsEarned:
          type: integer
        crossOutlet:
          type: boolean
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        visitedAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        voidedAt:
          type:
          - string
          - 'null'
          format: date-time
        voidReason:
          type:
          - string
          - 'null'
      required:
      - createdAt
      - crossOutlet
      - customerId
      - id
      - localDate
      - outletId
      - pointsEarned
      - spendSen
      - staffId
      - staffName
      - visitedAt
      - voidReason
      - voidedAt
    VisitComparedRange:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        visitCount:
          type: integer
        spendSen:
          type: integer
      required:
      - endDate
      - spendSen
      - startDate
      - visitCount
    VisitComparison:
      type: object
      properties:
        isUnfinished:
          type: boolean
          description: If true, `current` and `previous` are cut to the same number
            of days.
        current:
          $ref: '#/components/schemas/VisitComparedRange'
        previous:
          $ref: '#/components/schemas/VisitComparedRange'
      required:
      - current
      - isUnfinished
      - previous
    VisitCreateRequest:
      type: object
      properties:
        outletId:
          type: string
          format: uuid
        spendSen:
          type: integer
          maximum: 9999999
          minimum: 1
        occurredAt:
          type: string
          format: date-time
      required:
      - outletId
      - spendSen
    VisitPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        next:
          type:
          - string
          - 'null'
      required:
      - next
      - results
    VisitReport:
      type: object
      properties:
        period:
          $ref: '#/components/schemas/ReportPeriod'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        type:
          $ref: '#/components/schemas/VisitReportType'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/VisitReportRow'
          description: By name. A deactivated outlet appears only if it has figures.
        totals:
          $ref: '#/components/schemas/VisitReportTotals'
        series:
          type: array
          items:
            $ref: '#/components/schemas/VisitSeriesPoint'
        comparison:
          oneOf:
          - $ref: '#/components/schemas/VisitComparison'
          - type: 'null'
          description: Null for a future period.
        averageSpendSen:
          type:
          - integer
          - 'null'
          description: Per visit. Null without visits.
      required:
      - averageSpendSen
      - comparison
      - endDate
      - period
      - rows
      - series
      - startDate
      - totals
      - type
    VisitReportRow:
      type: object
      properties:
        outletId:
          type: string
          format: uuid
        name:
          type: string
        visitCount:
          type: integer
        spendSen:
          type: integer
        visitorCount:
          type: integer
          description: Distinct customers with a visit.
        crossOutletVisitCount:
          type: integer
        registrationCount:
          type: integer
          description: Imported customers are excluded.
        pointsEarned:
          type: integer
        pointsRedeemed:
          type: integer
      required:
      - crossOutletVisitCount
      - name
      - outletId
      - pointsEarned
      - pointsRedeemed
      - registrationCount
      - spendSen
      - visitCount
      - visitorCount
    VisitReportTotals:
      type: object
      properties:
        visitCount:
          type: integer
        spendSen:
          type: integer
        visitorCount:
          type: integer
          description: Distinct customers with a visit.
        crossOutletVisitCount:
          type: integer
        registrationCount:
          type: integer
          description: Imported customers are excluded.
        pointsEarned:
          type: integer
        pointsRedeemed:
          type: integer
      required:
      - crossOutletVisitCount
      - pointsEarned
      - pointsRedeemed
      - registrationCount
      - spendSen
      - visitCount
      - visitorCount
    VisitReportType:
      enum:
      - visits
      type: string
    VisitResult:
      type: object
      properties:
        visit:
          $ref: '#/components/schemas/Visit'
        pointsBalance:
          type: integer
      required:
      - pointsBalance
      - visit
    VisitSeriesPoint:
      type: object
      properties:
        bucket:
          type: integer
          description: The local hour (0-23) in a day, day (1-31) in a month or month
            (1-12) in a year.
        visitCount:
          type: integer
        spendSen:
          type: integer
      required:
      - bucket
      - spendSen
      - visitCount
    VisitVoidRequest:
      type: object
      properties:
        reason:
          type:
          - string
          - 'null'
          maxLength: 500
        correctedSpendSen:
          type:
          - integer
          - 'null'
          maximum: 9999999
          minimum: 1
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: 'The token from `POST /auth/login`. Every response to an authenticated
        request has the header `Staff-Access: <role>;<outletId or empty>`.'
