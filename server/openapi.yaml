openapi: 3.0.3
info:
  title: StokSetia API
  version: 1.0.0
paths:
  /auth/login:
    post:
      operationId: login
      description: Base of the few views that need no token.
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
      - knoxApiToken: []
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
      - knoxApiToken: []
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
  /outlets:
    get:
      operationId: listOutlets
      tags:
      - outlets
      security:
      - knoxApiToken: []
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
      - knoxApiToken: []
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
      - knoxApiToken: []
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
  /settings:
    get:
      operationId: getSettings
      tags:
      - settings
      security:
      - knoxApiToken: []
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
      - knoxApiToken: []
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
components:
  schemas:
    Error:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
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
    LoginRequest:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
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
    Outlet:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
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
    OutletCreateRequest:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    OutletPage:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Outlet'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PatchedOutletUpdateRequest:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        active:
          type: boolean
    PatchedSettingsUpdateRequest:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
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
    Role:
      enum:
      - admin
      - worker
      type: string
    Session:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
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
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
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
    StaffProfile:
      type: object
      description: |-
        Fields are declared, and validated data is keyed, in snake_case; JSON is camelCase.

        Put per-field rules in a field class or `validators`: `validate_<field>` is not called.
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
          type: string
          format: uuid
          nullable: true
        active:
          type: boolean
      required:
      - active
      - displayName
      - email
      - id
      - outletId
      - role
  securitySchemes:
    knoxApiToken:
      type: http
      scheme: bearer
