openapi: 3.0.3
info:
  title: Brando API
  version: 1.0.0
  description: >-
    Accounts and record synchronization for the Brando app. Every error response
    is an `ApiError`. Record schemas list the fields that the server validates;
    it stores any other field unchanged.

paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process serves requests.
      responses:
        '200': { description: The process is live. }

  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that the database is reachable.
      responses:
        '200': { description: The replica is ready. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signup:
    post:
      operationId: signUp
      summary: Mails a challenge that creates the account with the proposed password.
      description: >-
        For an existing account it acts as a password reset. Errors: 400
        `invalid_email`, 400 `invalid_password`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChallengeRequest' }
      responses:
        '202': { $ref: '#/components/responses/ChallengeCreated' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/password/reset:
    post:
      operationId: resetPassword
      summary: Mails a challenge that activates the proposed password.
      description: >-
        Errors: 400 `invalid_email`, 400 `invalid_password`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChallengeRequest' }
      responses:
        '202': { $ref: '#/components/responses/ChallengeCreated' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/magic/request:
    post:
      operationId: requestMagicLink
      summary: Mails a challenge that signs in without a password.
      description: >-
        Errors: 400 `invalid_email`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkRequest' }
      responses:
        '202': { $ref: '#/components/responses/ChallengeCreated' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/magic/verify:
    post:
      operationId: verifyChallenge
      summary: Exchanges a mailed link token or code for a session.
      description: >-
        Errors: 400 `invalid_challenge`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionCreated' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/login:
    post:
      operationId: logIn
      summary: Exchanges an address and password for a session.
      description: >-
        Errors: 400 `invalid_email`, 401 `invalid_credentials`, 403
        `email_unverified` with a `requestId`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionCreated' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes this session, or every session of the user.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogoutRequest' }
      responses:
        '204': { description: The sessions are revoked. }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the user and all of the user's data.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }

  /sync:
    get:
      operationId: pullRecords
      summary: Returns the records stored after a cursor, at most 1,000 or 1 MiB.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: since
          in: query
          required: true
          description: The `ts` of the previous page, or 0 for all records.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: One page of records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: pushRecords
      summary: Merges records. The greater (deleted, updatedAt, writeId) wins.
      description: >-
        More than 100 records or 1 MiB returns 413 `payload_too_large`.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: Every record that is not listed in `rejected` is committed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/live:
    get:
      operationId: streamChanges
      summary: Streams server-sent events that tell the client to pull.
      description: >-
        The stream opens with a comment line and repeats it every 30 seconds. A
        `changed` event has the data `{}`. The server ends the stream when the
        session ends or the replica shuts down.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The event stream.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: >-
        An unusable token returns 401 `session_expired`, or 401
        `account_deleted` if its user was deleted.

  responses:
    ChallengeCreated:
      description: The mail is queued. The response is the same for known and unknown addresses.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ChallengeResponse' }
    SessionCreated:
      description: The new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SessionResponse' }
    Failure:
      description: The request failed. A 429 response has a `Retry-After` header, in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }

  schemas:
    ApiError:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        requestId:
          type: string
          description: With `email_unverified`, identifies the challenge to verify.
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_password
        - invalid_challenge
        - invalid_credentials
        - email_unverified
        - session_expired
        - account_deleted
        - not_found
        - method_not_allowed
        - payload_too_large
        - rate_limited
        - service_unavailable
        - internal_error

    Locale:
      type: string
      enum: [en, pt-PT]
    PasswordChallengeRequest:
      type: object
      required: [email, password, locale]
      properties:
        email: { type: string, description: At most 254 bytes. The server trims and lowercases it. }
        password: { type: string, description: From 8 code points to 72 UTF-8 bytes. }
        locale: { $ref: '#/components/schemas/Locale' }
    MagicLinkRequest:
      type: object
      required: [email, locale]
      properties:
        email: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
    ChallengeResponse:
      type: object
      required: [requestId]
      properties:
        requestId:
          type: string
          description: A secret that the requesting device keeps until verification.
    VerifyRequest:
      type: object
      description: Either `token` with an optional `requestId`, or `code` with `requestId`.
      properties:
        token: { type: string }
        code: { type: string, description: Six digits. The server ignores whitespace. }
        requestId: { type: string }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    LogoutRequest:
      type: object
      required: [allDevices]
      properties:
        allDevices: { type: boolean }
    SessionResponse:
      type: object
      required: [token, userId, email]
      properties:
        token: { type: string }
        userId: { type: string, format: uuid }
        email: { type: string }
        passwordDiscarded:
          type: boolean
          description: >-
            Present and true when a signup or reset link was verified without its
            `requestId`, so the proposed password was not activated.

    PushRequest:
      type: object
      required: [records]
      properties:
        records:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/SyncRecord' }
    PushResponse:
      type: object
      required: [rejected, serverTime]
      properties:
        rejected:
          type: array
          items: { $ref: '#/components/schemas/Rejection' }
        serverTime: { $ref: '#/components/schemas/EpochMilliseconds' }
    Rejection:
      type: object
      required: [index, code]
      properties:
        index: { type: integer, description: The record's index in the request. }
        code: { $ref: '#/components/schemas/RejectionCode' }
        field:
          type: string
          description: >-
            With `invalid_field`, the dotted path of the field, relative to
            `data` for a field of `data`.
    RejectionCode:
      type: string
      enum: [invalid_record, unknown_type, invalid_field, record_too_large, storage_limit_exceeded]
    PullResponse:
      type: object
      required: [records, ts, hasMore, serverTime]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        ts: { type: integer, format: int64, description: The cursor for the next pull. }
        hasMore: { type: boolean }
        serverTime: { $ref: '#/components/schemas/EpochMilliseconds' }

    SyncRecord:
      description: At most 4 KiB of JSON, or 64 KiB for a plan.
      x-go-type: json.RawMessage
      oneOf:
        - $ref: '#/components/schemas/ProfileRecord'
        - $ref: '#/components/schemas/QuestionnaireRecord'
        - $ref: '#/components/schemas/PlanRecord'
        - $ref: '#/components/schemas/WorkoutRecord'
        - $ref: '#/components/schemas/WorkoutTombstone'
        - $ref: '#/components/schemas/AchievementRecord'
        - $ref: '#/components/schemas/ReminderSettingsRecord'
        - $ref: '#/components/schemas/HealthSettingsRecord'
    ProfileRecord:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [profile] }
        id: { type: string, enum: [me] }
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/ProfileData' }
    QuestionnaireRecord:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [questionnaire] }
        id: { type: string, enum: [me] }
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/QuestionnaireData' }
    PlanRecord:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [plan] }
        id: { type: string, pattern: '^[1-9][0-9]{0,8}$' }
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/PlanData' }
    WorkoutRecord:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [workout] }
        id: { $ref: '#/components/schemas/WorkoutId' }
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/WorkoutData' }
    WorkoutTombstone:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [workout] }
        id: { $ref: '#/components/schemas/WorkoutId' }
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [true] }
        data: { type: object, maxProperties: 0 }
    AchievementRecord:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [achievement] }
        id:
          type: string
          description: '`<code>:<workoutId>`'
          pattern: '^[a-z0-9-]{1,40}:[0-9a-fA-F-]{36}$'
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/AchievementData' }
    ReminderSettingsRecord:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [reminderSettings] }
        id: { type: string, enum: [me] }
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/ReminderSettingsData' }
    HealthSettingsRecord:
      type: object
      required: [type, id, updatedAt, writeId, deleted, data]
      properties:
        type: { type: string, enum: [healthSettings] }
        id: { type: string, enum: [me] }
        updatedAt: { $ref: '#/components/schemas/EpochMilliseconds' }
        writeId: { $ref: '#/components/schemas/WriteId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/HealthSettingsData' }

    EpochMilliseconds:
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
    WriteId:
      type: string
      pattern: '^[0-9A-Za-z_-]{1,64}$'
    WorkoutId:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    PlannedSessionId:
      type: string
      description: '`<planId>:<index>`'
      pattern: '^[1-9][0-9]{0,8}:([1-9]|1[0-9]|2[0-8])$'
    Weekday:
      type: integer
      description: 0 is Sunday.
      minimum: 0
      maximum: 6
    Weekdays:
      type: array
      maxItems: 7
      uniqueItems: true
      items: { $ref: '#/components/schemas/Weekday' }

    ProfileData:
      type: object
      required: [locale, theme, figureAppearance, streakHidden, disclaimerAcceptedAt, createdAt]
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        theme: { type: string, enum: [system, light, dark] }
        figureAppearance: { type: string, enum: [medium, full, senior] }
        streakHidden: { type: boolean }
        disclaimerAcceptedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }

    Condition:
      type: string
      enum:
        - fibromyalgia
        - me-cfs
        - long-covid
        - pots
        - arthritis
        - lupus
        - ms
        - parkinsons
        - osteoporosis
        - hypermobility
        - postpartum
    Joint:
      type: string
      enum: [neck, shoulders, elbows, back, wrists, hips, knees, ankles]
    QuestionnaireData:
      type: object
      required:
        - conditions
        - canUseFloor
        - painfulJoints
        - hasMat
        - standing
        - weekdays
        - energy
        - delayedSymptoms
        - fixedDuration
        - excludedExerciseIds
      properties:
        conditions:
          type: array
          items: { $ref: '#/components/schemas/Condition' }
        otherCondition: { type: string, maxLength: 100 }
        canUseFloor: { type: boolean }
        painfulJoints:
          type: array
          items: { $ref: '#/components/schemas/Joint' }
        hasMat: { type: boolean }
        standing: { type: string, enum: [ok, short, seated] }
        weekdays:
          type: array
          minItems: 4
          maxItems: 4
          uniqueItems: true
          items: { $ref: '#/components/schemas/Weekday' }
        energy: { type: integer, minimum: 1, maximum: 5 }
        delayedSymptoms: { type: string, enum: ['yes', 'no', unsure] }
        fixedDuration: { type: boolean }
        excludedExerciseIds:
          type: array
          description: Oldest exclusion first.
          items: { type: string }

    SessionItem:
      type: object
      required: [exerciseId, workSec]
      properties:
        exerciseId: { type: string }
        workSec: { type: integer, minimum: 1 }
        reps: { type: integer, minimum: 1 }
    PlannedSession:
      type: object
      required: [id, index, titleKey, items, rounds, restSec, estMinutes]
      properties:
        id: { $ref: '#/components/schemas/PlannedSessionId' }
        index: { type: integer, minimum: 1, maximum: 28 }
        titleKey: { type: string }
        items:
          type: array
          items: { $ref: '#/components/schemas/SessionItem' }
        rounds: { type: integer, minimum: 1 }
        restSec: { type: integer, minimum: 0 }
        estMinutes: { type: integer, minimum: 10, maximum: 17 }
    PauseInterval:
      type: object
      required: [startDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
    DurationOverride:
      type: object
      required: [fromSessionIndex, minutes]
      properties:
        fromSessionIndex: { type: integer, minimum: 1, maximum: 28 }
        minutes: { type: integer, minimum: 10, maximum: 17 }
    PlanData:
      type: object
      required:
        - createdAt
        - createdOn
        - questionnaireSnapshot
        - sessions
        - pauseIntervals
        - restDates
        - durationOverrides
      properties:
        createdAt: { type: string, format: date-time }
        createdOn: { type: string, format: date, description: The local date of `createdAt`. }
        questionnaireSnapshot: { $ref: '#/components/schemas/QuestionnaireData' }
        sessions:
          type: array
          minItems: 28
          maxItems: 28
          items: { $ref: '#/components/schemas/PlannedSession' }
        pauseIntervals:
          type: array
          items: { $ref: '#/components/schemas/PauseInterval' }
        restDates:
          type: array
          items: { type: string, format: date }
        durationOverrides:
          type: array
          items: { $ref: '#/components/schemas/DurationOverride' }

    CheckIn:
      type: object
      required: [answer, answeredAt]
      properties:
        answer: { type: string, enum: [better, same, worse] }
        answeredAt: { type: string, format: date-time }
    WorkoutData:
      type: object
      required: [startedAt, endedAt, localDate, activeSec, lowEnergy, completedFully]
      properties:
        plannedSessionId: { $ref: '#/components/schemas/PlannedSessionId' }
        titleKey: { type: string }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        localDate: { type: string, format: date }
        activeSec: { type: integer, minimum: 0 }
        rounds: { type: integer, minimum: 0 }
        lowEnergy: { type: boolean }
        completedFully: { type: boolean }
        effort: { type: integer, minimum: 1, maximum: 5 }
        note: { type: string, maxLength: 280 }
        exerciseIds:
          type: array
          items: { type: string }
        checkIns:
          type: array
          items: { $ref: '#/components/schemas/CheckIn' }

    AchievementCode:
      type: string
      enum:
        - first-session
        - four-sessions-in-week
        - 100-minutes
        - 10-sessions
        - half-plan
        - plan-complete
    AchievementData:
      type: object
      required: [code, workoutId, unlockedAt]
      properties:
        code: { $ref: '#/components/schemas/AchievementCode' }
        workoutId: { $ref: '#/components/schemas/WorkoutId' }
        unlockedAt: { type: string, format: date-time }

    ReminderSettingsData:
      type: object
      required: [enabled, weekdays, time]
      properties:
        enabled: { type: boolean }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        time: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        planWeekdays:
          description: The plan's weekdays when the user last chose `weekdays`.
          allOf: [{ $ref: '#/components/schemas/Weekdays' }]
    HealthSettingsData:
      type: object
      required: [enabled]
      properties:
        enabled: { type: boolean }
