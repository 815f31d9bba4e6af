openapi: 3.0.3
info:
  title: Wordglass API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      description: Return the account with its plan, limits and today's usage.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: accountPartialUpdate
      description: Set the time zone, or give or withdraw AI consent.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: accountDestroy
      description: Delete the account with all of its rows and files.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
      description: Issue a new access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/revoke:
    post:
      operationId: authRevokeCreate
      description: Revoke a refresh token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session:
    post:
      operationId: authSessionCreate
      description: Exchange the code from the hosted sign-in page for tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeExchangeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: healthRetrieve
      description: Answer 200 when PostgreSQL and Redis respond, and 503 otherwise.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles:
    get:
      operationId: profilesList
      description: List the account's profiles, oldest first.
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: profilesCreate
      description: Create a profile within the plan's limit.
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}:
    patch:
      operationId: profilesPartialUpdate
      description: Change a writable profile.
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: profilesDestroy
      description: Delete a profile with its words, images, scenes and conversations.
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /purchases:
    post:
      operationId: purchasesCreate
      description: Verify a store purchase and grant Pro.
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Request error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        plan:
          $ref: '#/components/schemas/Plan'
        planExpiresAt:
          type: string
          format: date-time
          nullable: true
        timeZone:
          type: string
        limits:
          $ref: '#/components/schemas/QuotaCounts'
        usage:
          $ref: '#/components/schemas/QuotaCounts'
        resetsAt:
          type: string
          format: date-time
        profileLimit:
          type: integer
        proLimits:
          $ref: '#/components/schemas/QuotaCounts'
        proProfileLimit:
          type: integer
        aiProviderName:
          type: string
        hasAiConsent:
          type: boolean
      required:
      - aiProviderName
      - email
      - hasAiConsent
      - id
      - limits
      - plan
      - planExpiresAt
      - proLimits
      - proProfileLimit
      - profileLimit
      - resetsAt
      - timeZone
      - usage
    AgeBand:
      enum:
      - child6_9
      - child10_13
      - teen14_17
      - adult
      type: string
    CodeExchangeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
        codeVerifier:
          type: string
          minLength: 43
          maxLength: 128
        redirectUri:
          type: string
          minLength: 1
      required:
      - code
      - codeVerifier
      - redirectUri
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        quota:
          $ref: '#/components/schemas/Quota'
        resetsAt:
          type: string
          format: date-time
      required:
      - code
      - detail
    ErrorCode:
      type: string
      enum:
      - invalid_input
      - invalid_grant
      - not_authenticated
      - adult_only
      - profile_read_only
      - consent_required
      - profile_limit_reached
      - not_found
      - request_in_progress
      - conversation_changed
      - conversation_closed
      - profile_deleted
      - request_too_large
      - content_refused
      - word_not_found
      - word_unsuitable
      - no_objects_found
      - purchase_invalid
      - quota_exceeded
      - throttled
      - server_error
      - provider_error
      - service_unavailable
      - purchases_unavailable
      - provider_timeout
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Language:
      enum:
      - en
      - tr
      - sv
      - de
      - fr
      - es
      type: string
    Level:
      enum:
      - A1
      - A2
      - B1
      - B2
      - C1
      - C2
      type: string
    PatchedAccountUpdateRequest:
      type: object
      properties:
        timeZone:
          type: string
          minLength: 1
          description: An IANA time zone name.
        aiConsentProvider:
          type: string
          nullable: true
          minLength: 1
          description: The provider name that the reader consented to; null withdraws
            consent.
    PatchedProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        ageBand:
          $ref: '#/components/schemas/AgeBand'
        readingLang:
          $ref: '#/components/schemas/Language'
        explainLang:
          $ref: '#/components/schemas/Language'
        level:
          $ref: '#/components/schemas/Level'
    Plan:
      enum:
      - free
      - pro
      type: string
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 30
        ageBand:
          $ref: '#/components/schemas/AgeBand'
        readingLang:
          $ref: '#/components/schemas/Language'
        explainLang:
          $ref: '#/components/schemas/Language'
        level:
          $ref: '#/components/schemas/Level'
        createdAt:
          type: string
          format: date-time
          readOnly: true
        isReadOnly:
          type: boolean
          readOnly: true
      required:
      - ageBand
      - createdAt
      - explainLang
      - id
      - isReadOnly
      - level
      - name
      - readingLang
    ProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        ageBand:
          $ref: '#/components/schemas/AgeBand'
        readingLang:
          $ref: '#/components/schemas/Language'
        explainLang:
          $ref: '#/components/schemas/Language'
        level:
          $ref: '#/components/schemas/Level'
      required:
      - ageBand
      - explainLang
      - level
      - name
      - readingLang
    PurchaseRequest:
      type: object
      properties:
        purchaseToken:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - purchaseToken
    Quota:
      type: string
      enum:
      - lookups
      - scenes
      - turns
      - suggestions
      - images
    QuotaCounts:
      type: object
      properties:
        lookups:
          type: integer
          minimum: 0
        scenes:
          type: integer
          minimum: 0
        turns:
          type: integer
          minimum: 0
        suggestions:
          type: integer
          minimum: 0
        images:
          type: integer
          minimum: 0
      required:
      - images
      - lookups
      - scenes
      - suggestions
      - turns
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    SessionTokens:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
