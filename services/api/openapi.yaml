openapi: 3.0.3
info:
  title: Wordglass API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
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
      operationId: updateAccount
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
      operationId: deleteAccount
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
      operationId: refreshSession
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
      operationId: revokeSession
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
      operationId: createSession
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
  /conversations/{conversationId}:
    get:
      operationId: getConversation
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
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
  /conversations/{conversationId}/messages:
    post:
      operationId: sendMessage
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TutorTurn'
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
  /explain:
    post:
      operationId: explainWord
      tags:
      - explain
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExplainRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WordEntry'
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
      operationId: getHealth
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
  /image:
    post:
      operationId: requestImage
      tags:
      - image
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WordImage'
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
  /images/{imageId}:
    get:
      operationId: getImage
      parameters:
      - in: path
        name: imageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - images
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WordImage'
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
  /images/{imageId}/content:
    get:
      operationId: getImageContent
      parameters:
      - in: path
        name: imageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - images
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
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
      operationId: listProfiles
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
      operationId: createProfile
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
      operationId: updateProfile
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
      operationId: deleteProfile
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
  /profiles/{profileId}/words/sync:
    post:
      operationId: syncWords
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
              $ref: '#/components/schemas/WordSyncRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WordSyncResponse'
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
  /purchases:
    post:
      operationId: createPurchase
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
  /reports:
    post:
      operationId: createReport
      description: Report an explanation, an image or a tutor message to staff.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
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
  /scenes:
    get:
      operationId: listScenes
      parameters:
      - in: query
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Scene'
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
  /scenes/{sceneId}:
    get:
      operationId: getScene
      parameters:
      - in: path
        name: sceneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scene'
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
      operationId: updateScene
      parameters:
      - in: path
        name: sceneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSceneUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scene'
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
      operationId: deleteScene
      parameters:
      - in: path
        name: sceneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenes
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
  /scenes/{sceneId}/conversations:
    post:
      operationId: createConversation
      parameters:
      - in: path
        name: sceneId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewConversationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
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
  /scenes/analyse:
    post:
      operationId: analyseScene
      tags:
      - scenes
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SceneAnalysisRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scene'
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
  /suggest:
    post:
      operationId: suggestWords
      tags:
      - suggest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionList'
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
    Box:
      type: object
      description: A rectangle in fractions of the upright photo's width and height.
      properties:
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
        w:
          type: number
          format: double
          maximum: 1
          minimum: 0
        h:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - h
      - w
      - x
      - y
    BoxRequest:
      type: object
      description: A rectangle in fractions of the upright photo's width and height.
      properties:
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
        w:
          type: number
          format: double
          maximum: 1
          minimum: 0
        h:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - h
      - w
      - x
      - y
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
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sceneId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ConversationStatus'
        turnCount:
          type: integer
        usedObjectIds:
          type: array
          items:
            type: string
            format: uuid
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
      required:
      - id
      - messages
      - sceneId
      - status
      - turnCount
      - usedObjectIds
    ConversationStatus:
      enum:
      - active
      - closed
      type: string
    ConversationSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ConversationStatus'
        turnCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - status
      - turnCount
    Correction:
      type: object
      properties:
        original:
          type: string
          description: A span of the message's text.
        suggested:
          type: string
          description: Empty when the span should be removed.
        note:
          type: string
      required:
      - note
      - original
      - suggested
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
      - account_deleted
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
    Example:
      type: object
      properties:
        text:
          type: string
        wordForm:
          type: string
          nullable: true
          description: The word as it is written in `text`.
        translation:
          type: string
          nullable: true
      required:
      - text
      - translation
      - wordForm
    ExampleRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
        wordForm:
          type: string
          nullable: true
          description: The word as it is written in `text`.
        translation:
          type: string
          nullable: true
      required:
      - text
      - translation
      - wordForm
    ExplainRequest:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
          description: Reused by a retry, and new for changed input.
        profileId:
          type: string
          format: uuid
        lang:
          $ref: '#/components/schemas/Language'
        term:
          type: string
          minLength: 1
          maxLength: 40
        context:
          type: string
          nullable: true
          maxLength: 400
        level:
          $ref: '#/components/schemas/Level'
        ageBand:
          allOf:
          - $ref: '#/components/schemas/AgeBand'
          description: The younger of this and the profile's age band applies.
      required:
      - ageBand
      - lang
      - level
      - profileId
      - requestId
      - term
    Gender:
      enum:
      - masculine
      - feminine
      - neuter
      - common
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ImageRequest:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
          description: Reused by a retry, and new for changed input.
        profileId:
          type: string
          format: uuid
        lang:
          $ref: '#/components/schemas/Language'
        term:
          type: string
          minLength: 1
          maxLength: 40
        explanation:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - explanation
      - lang
      - profileId
      - requestId
      - term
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
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/MessageRole'
        text:
          type: string
        translation:
          type: string
          nullable: true
        hint:
          type: string
          nullable: true
        score:
          allOf:
          - $ref: '#/components/schemas/Score'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - hint
      - id
      - role
      - score
      - text
      - translation
    MessageRole:
      enum:
      - tutor
      - user
      type: string
    NewConversationRequest:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
          description: Becomes the conversation's id.
      required:
      - requestId
    NewMessageRequest:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
          description: Becomes the user message's id.
        text:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - requestId
      - text
    PartOfSpeech:
      enum:
      - noun
      - verb
      - adjective
      - adverb
      - pronoun
      - preposition
      - conjunction
      - determiner
      - numeral
      - interjection
      - particle
      - name
      - phrase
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
    PatchedSceneUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        removedObjectIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 8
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
    RejectedChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          $ref: '#/components/schemas/RejectionCode'
      required:
      - code
      - id
    RejectionCode:
      enum:
      - invalid_word
      - word_too_large
      - word_limit_reached
      type: string
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        profileId:
          type: string
          format: uuid
        contentType:
          $ref: '#/components/schemas/ReportContentType'
        reason:
          $ref: '#/components/schemas/ReportReason'
        comment:
          type: string
          default: ''
          maxLength: 500
      required:
      - contentType
      - id
      - profileId
      - reason
    ReportContentType:
      enum:
      - explanation
      - image
      - tutorMessage
      type: string
    ReportReason:
      enum:
      - incorrect
      - inappropriate
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        profileId:
          type: string
          format: uuid
        contentType:
          $ref: '#/components/schemas/ReportContentType'
        reason:
          $ref: '#/components/schemas/ReportReason'
        comment:
          type: string
          default: ''
          maxLength: 500
        entry:
          allOf:
          - $ref: '#/components/schemas/WordEntryRequest'
          writeOnly: true
          description: For an explanation.
        imageId:
          type: string
          format: uuid
          writeOnly: true
          description: For an image.
        messageId:
          type: string
          format: uuid
          writeOnly: true
          description: For a tutor message.
      required:
      - contentType
      - profileId
      - reason
    ReviewState:
      enum:
      - new
      - learning
      - known
      type: string
    Scene:
      type: object
      properties:
        id:
          type: string
          format: uuid
        profileId:
          type: string
          format: uuid
        title:
          type: string
        lang:
          $ref: '#/components/schemas/Language'
        objects:
          type: array
          items:
            $ref: '#/components/schemas/SceneObject'
        conversations:
          type: array
          items:
            $ref: '#/components/schemas/ConversationSummary'
          description: Newest first.
        lastMessageText:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - conversations
      - createdAt
      - id
      - lang
      - lastMessageText
      - objects
      - profileId
      - title
      - updatedAt
    SceneAnalysisRequest:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
          description: Reused by a retry, and new for changed input.
        profileId:
          type: string
          format: uuid
        lang:
          $ref: '#/components/schemas/Language'
        photo:
          type: string
          format: binary
          description: JPEG, PNG or WebP. It is never stored.
      required:
      - lang
      - photo
      - profileId
      - requestId
    SceneObject:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          description: The word with its article.
        term:
          type: string
        box:
          $ref: '#/components/schemas/Box'
        entry:
          $ref: '#/components/schemas/WordEntry'
      required:
      - box
      - entry
      - id
      - label
      - term
    Score:
      type: object
      properties:
        grammar:
          type: integer
          maximum: 10
          minimum: 0
        vocabulary:
          type: integer
          maximum: 10
          minimum: 0
        naturalness:
          type: integer
          maximum: 10
          minimum: 0
        task:
          type: integer
          maximum: 10
          minimum: 0
        overall:
          type: number
          format: double
          description: The mean of the sub-scores, to one decimal.
        corrections:
          type: array
          items:
            $ref: '#/components/schemas/Correction'
      required:
      - corrections
      - grammar
      - naturalness
      - overall
      - task
      - vocabulary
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
    SourceType:
      enum:
      - scan
      - lookup
      - scene
      type: string
    SuggestRequest:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
          description: Reused by a retry, and new for changed input.
        profileId:
          type: string
          format: uuid
        lang:
          $ref: '#/components/schemas/Language'
        text:
          type: string
          minLength: 1
          maxLength: 8000
      required:
      - lang
      - profileId
      - requestId
      - text
    Suggestion:
      type: object
      properties:
        term:
          type: string
          description: The word as it is written in the text.
        gloss:
          type: string
      required:
      - gloss
      - term
    SuggestionList:
      type: object
      properties:
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - suggestions
    SyncedWord:
      type: object
      properties:
        term:
          type: string
          description: The word as it was scanned or typed.
        lemma:
          type: string
          description: The dictionary form.
        lang:
          $ref: '#/components/schemas/Language'
        explainLang:
          $ref: '#/components/schemas/Language'
        article:
          type: string
          nullable: true
        gender:
          allOf:
          - $ref: '#/components/schemas/Gender'
          nullable: true
        partOfSpeech:
          $ref: '#/components/schemas/PartOfSpeech'
        ipa:
          type: string
          nullable: true
        explanation:
          type: string
        translation:
          type: string
          nullable: true
        examples:
          type: array
          items:
            $ref: '#/components/schemas/Example'
        contextTranslation:
          type: string
          nullable: true
        correctedTerm:
          type: string
          nullable: true
          description: The intended spelling of a misspelt `term`.
        context:
          type: string
          nullable: true
        sourceType:
          $ref: '#/components/schemas/SourceType'
        sceneId:
          type: string
          format: uuid
          nullable: true
        sceneBox:
          allOf:
          - $ref: '#/components/schemas/Box'
          nullable: true
        imageId:
          type: string
          format: uuid
          nullable: true
        reviewState:
          $ref: '#/components/schemas/ReviewState'
        nextReviewAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
      required:
      - article
      - context
      - contextTranslation
      - correctedTerm
      - createdAt
      - examples
      - explainLang
      - explanation
      - gender
      - imageId
      - ipa
      - lang
      - lemma
      - nextReviewAt
      - partOfSpeech
      - reviewState
      - sceneBox
      - sceneId
      - sourceType
      - term
      - translation
    SyncedWordRequest:
      type: object
      properties:
        term:
          type: string
          minLength: 1
          description: The word as it was scanned or typed.
        lemma:
          type: string
          minLength: 1
          description: The dictionary form.
        lang:
          $ref: '#/components/schemas/Language'
        explainLang:
          $ref: '#/components/schemas/Language'
        article:
          type: string
          nullable: true
        gender:
          allOf:
          - $ref: '#/components/schemas/Gender'
          nullable: true
        partOfSpeech:
          $ref: '#/components/schemas/PartOfSpeech'
        ipa:
          type: string
          nullable: true
        explanation:
          type: string
          minLength: 1
        translation:
          type: string
          nullable: true
        examples:
          type: array
          items:
            $ref: '#/components/schemas/ExampleRequest'
        contextTranslation:
          type: string
          nullable: true
        correctedTerm:
          type: string
          nullable: true
          description: The intended spelling of a misspelt `term`.
        context:
          type: string
          nullable: true
        sourceType:
          $ref: '#/components/schemas/SourceType'
        sceneId:
          type: string
          format: uuid
          nullable: true
        sceneBox:
          allOf:
          - $ref: '#/components/schemas/BoxRequest'
          nullable: true
        imageId:
          type: string
          format: uuid
          nullable: true
        reviewState:
          $ref: '#/components/schemas/ReviewState'
        nextReviewAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
      required:
      - article
      - context
      - contextTranslation
      - correctedTerm
      - createdAt
      - examples
      - explainLang
      - explanation
      - gender
      - imageId
      - ipa
      - lang
      - lemma
      - nextReviewAt
      - partOfSpeech
      - reviewState
      - sceneBox
      - sceneId
      - sourceType
      - term
      - translation
    TutorTurn:
      type: object
      properties:
        userMessage:
          $ref: '#/components/schemas/Message'
        tutorMessage:
          $ref: '#/components/schemas/Message'
        turnCount:
          type: integer
        usedObjectIds:
          type: array
          items:
            type: string
            format: uuid
          description: The scene objects whose words the whole conversation has used.
      required:
      - turnCount
      - tutorMessage
      - usedObjectIds
      - userMessage
    WordChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        word:
          allOf:
          - $ref: '#/components/schemas/SyncedWord'
          nullable: true
          description: Null deletes the word.
      required:
      - id
      - word
    WordChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        word:
          allOf:
          - $ref: '#/components/schemas/SyncedWordRequest'
          nullable: true
          description: Null deletes the word.
      required:
      - id
      - word
    WordEntry:
      type: object
      properties:
        term:
          type: string
          description: The word as it was scanned or typed.
        lemma:
          type: string
          description: The dictionary form.
        lang:
          $ref: '#/components/schemas/Language'
        explainLang:
          $ref: '#/components/schemas/Language'
        article:
          type: string
          nullable: true
        gender:
          allOf:
          - $ref: '#/components/schemas/Gender'
          nullable: true
        partOfSpeech:
          $ref: '#/components/schemas/PartOfSpeech'
        ipa:
          type: string
          nullable: true
        explanation:
          type: string
        translation:
          type: string
          nullable: true
        examples:
          type: array
          items:
            $ref: '#/components/schemas/Example'
        contextTranslation:
          type: string
          nullable: true
        correctedTerm:
          type: string
          nullable: true
          description: The intended spelling of a misspelt `term`.
      required:
      - article
      - contextTranslation
      - correctedTerm
      - examples
      - explainLang
      - explanation
      - gender
      - ipa
      - lang
      - lemma
      - partOfSpeech
      - term
      - translation
    WordEntryRequest:
      type: object
      properties:
        term:
          type: string
          minLength: 1
          description: The word as it was scanned or typed.
        lemma:
          type: string
          minLength: 1
          description: The dictionary form.
        lang:
          $ref: '#/components/schemas/Language'
        explainLang:
          $ref: '#/components/schemas/Language'
        article:
          type: string
          nullable: true
        gender:
          allOf:
          - $ref: '#/components/schemas/Gender'
          nullable: true
        partOfSpeech:
          $ref: '#/components/schemas/PartOfSpeech'
        ipa:
          type: string
          nullable: true
        explanation:
          type: string
          minLength: 1
        translation:
          type: string
          nullable: true
        examples:
          type: array
          items:
            $ref: '#/components/schemas/ExampleRequest'
        contextTranslation:
          type: string
          nullable: true
        correctedTerm:
          type: string
          nullable: true
          description: The intended spelling of a misspelt `term`.
      required:
      - article
      - contextTranslation
      - correctedTerm
      - examples
      - explainLang
      - explanation
      - gender
      - ipa
      - lang
      - lemma
      - partOfSpeech
      - term
      - translation
    WordImage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/WordImageStatus'
      required:
      - id
      - status
    WordImageStatus:
      enum:
      - pending
      - ready
      - refused
      - failed
      type: string
    WordSyncRequest:
      type: object
      properties:
        cursor:
          type: integer
          minimum: 0
          description: The last response's cursor, or 0.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/WordChangeRequest'
      required:
      - changes
      - cursor
    WordSyncResponse:
      type: object
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        isReset:
          type: boolean
          description: The sent cursor was ahead of the server's, so `changes` start
            from 0.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/WordChange'
        rejected:
          type: array
          items:
            $ref: '#/components/schemas/RejectedChange'
      required:
      - changes
      - cursor
      - hasMore
      - isReset
      - rejected
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
