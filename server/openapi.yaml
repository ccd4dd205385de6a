openapi: 3.0.3
info:
  title: Sunpatch API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: accountDestroy
      description: Delete the account. Each of its tokens then fails with `account_deleted`.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /account/export:
    get:
      operationId: accountExportRetrieve
      description: Stream a ZIP of the member's data as JSON, an HTML journal and
        every photo.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/logout:
    post:
      operationId: authLogoutCreate
      description: Revoke this device's token, or the tokens of all other devices.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogoutRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/request:
    post:
      operationId: authRequestCreate
      description: Mail a one-time code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      description: Exchange a one-time code for this device's bearer token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /blocks:
    get:
      operationId: listBlocks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: Taken from the previous page's `next`.
      tags:
      - blocks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createBlock
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /blocks/{blockedId}:
    delete:
      operationId: deleteBlock
      parameters:
      - in: path
        name: blockedId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: healthRetrieve
      description: Answer 200 when PostgreSQL and Redis both respond, and 503 otherwise.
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
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media:
    post:
      operationId: mediaCreate
      description: Store a photo, upright and re-encoded without metadata.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media/{mediaId}:
    get:
      operationId: mediaRetrieve
      description: Return a photo to its owner, or to a member who can read its post
        or reply.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - full
          - thumbnail
          type: string
          default: full
          minLength: 1
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: mediaDestroy
      description: Delete the caller's unpublished community photo. Any other `media_id`
        is ignored.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media/{mediaId}/covers:
    post:
      operationId: coverMediaRegions
      description: Replace an unpublished community photo with a copy in which the
        regions are blurred.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoverRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoverResponse'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /moderation/actions:
    get:
      operationId: listModerationActions
      description: List the actions taken on other members' content, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: Taken from the previous page's `next`.
      tags:
      - moderation
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationActionPage'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /moderation/actions/{actionId}/revert:
    post:
      operationId: revertModerationAction
      parameters:
      - in: path
        name: actionId
        schema:
          type: integer
        required: true
      tags:
      - moderation
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationAction'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /moderation/cases:
    get:
      operationId: listModerationCases
      description: 'List open cases about other members: those reported as unsafe
        first, then the oldest.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: Taken from the previous page's `next`.
      tags:
      - moderation
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationCasePage'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /moderation/cases/{caseId}/actions:
    post:
      operationId: applyModerationAction
      parameters:
      - in: path
        name: caseId
        schema:
          type: integer
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ModerationActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationAction'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notices:
    get:
      operationId: listNotices
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: Taken from the previous page's `next`.
      tags:
      - notices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HiddenContentNoticePage'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notices/{caseId}:
    delete:
      operationId: dismissNotice
      parameters:
      - in: path
        name: caseId
        schema:
          type: integer
        required: true
      tags:
      - notices
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /posts:
    get:
      operationId: listPosts
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - wins
          - advice
          - encouragement
          type: string
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
        description: Taken from the previous page's `next`.
      - in: query
        name: mine
        schema:
          type: boolean
        description: List the caller's own posts, hidden ones included.
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createPost
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /posts/{postId}:
    get:
      operationId: getPost
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deletePost
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /posts/{postId}/heart:
    put:
      operationId: setHeart
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: clearHeart
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /posts/{postId}/read:
    put:
      operationId: markRepliesRead
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /posts/{postId}/replies:
    get:
      operationId: listReplies
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: Taken from the previous page's `next`.
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyPage'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createReply
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /profile:
    post:
      operationId: profileCreate
      description: Create the Profile and the Pet. A repeated call returns the existing
        records.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OnboardingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OnboardingResponse'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /replies/{replyId}:
    get:
      operationId: getReply
      parameters:
      - in: path
        name: replyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - replies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteReply
      parameters:
      - in: path
        name: replyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - replies
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports:
    post:
      operationId: createReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportRequest'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{roomId}/analyse:
    post:
      operationId: analyseRoom
      description: Rate an uploaded photo and suggest a plan. After a 202, repeat
        the same request.
      parameters:
      - in: path
        name: roomId
        schema:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
        required: true
      tags:
      - rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnalysisRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalysisResult'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalysisPending'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{roomId}/plans:
    post:
      operationId: suggestPlan
      description: Suggest a plan for a severity that the member chose. Nothing is
        stored.
      parameters:
      - in: path
        name: roomId
        schema:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
        required: true
      tags:
      - rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestedPlan'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync:
    post:
      operationId: syncCreate
      description: Push changes and pull one page. A change absent from `rejections`
        is acknowledged.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AccessoryUnlock:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        unlockedAt:
          type: string
          format: date-time
      required:
      - id
      - unlockedAt
      - updatedAt
    AccountStatus:
      type: object
      properties:
        isModerator:
          type: boolean
        suspended:
          type: boolean
        authoredReplyCount:
          type: integer
      required:
      - authoredReplyCount
      - isModerator
      - suspended
    AcquiringPause:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        itemName:
          type: string
          maxLength: 80
          minLength: 1
        answers:
          type: object
          additionalProperties:
            type: string
            maxLength: 20000
        updatedAt:
          type: string
          format: date-time
        entryDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        urgeBefore:
          type: integer
          maximum: 100
          minimum: 0
        urgeAfter:
          type: integer
          maximum: 100
          minimum: 0
        choice:
          enum:
          - left
          - acquired
          type: string
      required:
      - answers
      - choice
      - createdAt
      - entryDate
      - id
      - itemName
      - updatedAt
      - urgeAfter
      - urgeBefore
    AnalysisPending:
      type: object
      properties:
        status:
          enum:
          - pending
          type: string
      required:
      - status
    AnalysisRequest:
      type: object
      description: '`preferences` defaults to the room''s. A new `attemptId` runs
        the analyser again.'
      properties:
        mediaId:
          type: string
          format: uuid
        attemptId:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        preferences:
          $ref: '#/components/schemas/PlanPreferences'
      required:
      - mediaId
    AnalysisResult:
      type: object
      properties:
        severity:
          type: integer
          maximum: 5
          minimum: 1
        summary:
          type: string
        startRegion:
          allOf:
          - $ref: '#/components/schemas/Region'
          nullable: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedStep'
        retakeReason:
          enum:
          - dark
          - blurred
          - not_a_room
          - null
          type: string
          nullable: true
      required:
      - retakeReason
      - severity
      - startRegion
      - steps
      - summary
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Block:
      type: object
      properties:
        blockedId:
          type: string
          format: uuid
        displayName:
          type: string
        pet:
          allOf:
          - $ref: '#/components/schemas/MemberPet'
          nullable: true
      required:
      - blockedId
      - displayName
      - pet
    BlockPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    BlockRequest:
      type: object
      properties:
        blockedId:
          type: string
          format: uuid
      required:
      - blockedId
    CaseContent:
      type: object
      properties:
        id:
          type: integer
          description: The id of the moderation case.
        targetType:
          enum:
          - post
          - reply
          type: string
        targetId:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        text:
          type: string
        contentState:
          enum:
          - visible
          - under_review
          - hidden
          - deleted
          type: string
      required:
      - contentState
      - id
      - postId
      - targetId
      - targetType
      - text
    CoverRegion:
      type: object
      description: A rectangle in the photo's pixels.
      properties:
        x:
          type: integer
          minimum: 0
        y:
          type: integer
          minimum: 0
        width:
          type: integer
          minimum: 1
        height:
          type: integer
          minimum: 1
      required:
      - height
      - width
      - x
      - y
    CoverRequest:
      type: object
      properties:
        regions:
          type: array
          items:
            $ref: '#/components/schemas/CoverRegion'
          maxItems: 50
          minItems: 1
      required:
      - regions
    CoverResponse:
      type: object
      properties:
        mediaId:
          type: string
          format: uuid
        url:
          type: string
      required:
      - mediaId
      - url
    FocusPreset:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        sounds:
          type: array
          items:
            $ref: '#/components/schemas/PresetSound'
          maxItems: 3
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 40
          minLength: 1
        timerMinutes:
          type: integer
          maximum: 90
          minimum: 5
        sceneId:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
      - sceneId
      - sounds
      - timerMinutes
      - updatedAt
    Goal:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 80
          minLength: 1
        date:
          type: string
          format: date
        roomId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        scheduleId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        planStepId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - date
      - id
      - planStepId
      - roomId
      - scheduleId
      - title
      - updatedAt
    GoalSchedule:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 80
          minLength: 1
        roomId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          maxItems: 7
        startDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - roomId
      - startDate
      - title
      - updatedAt
      - weekdays
    GuidelinesAcceptance:
      type: object
      properties:
        id:
          enum:
          - guidelines
          type: string
        updatedAt:
          type: string
          format: date-time
        acceptedAt:
          type: string
          format: date-time
      required:
      - acceptedAt
      - id
      - updatedAt
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    HiddenContentNotice:
      type: object
      description: Tells an author that a post or reply of theirs is hidden.
      properties:
        id:
          type: integer
          description: The id of the moderation case.
        targetType:
          enum:
          - post
          - reply
          type: string
        targetId:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        text:
          type: string
        contentState:
          enum:
          - visible
          - under_review
          - hidden
          - deleted
          type: string
      required:
      - contentState
      - id
      - postId
      - targetId
      - targetType
      - text
    HiddenContentNoticePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HiddenContentNotice'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    JournalEntry:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        answers:
          type: object
          additionalProperties:
            type: string
            maxLength: 20000
        text:
          type: string
          maxLength: 20000
        updatedAt:
          type: string
          format: date-time
        entryDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        exerciseId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        mood:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - answers
      - createdAt
      - entryDate
      - exerciseId
      - id
      - mood
      - text
      - updatedAt
    LoginCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
          minLength: 1
      required:
      - email
    LogoutRequest:
      type: object
      properties:
        scope:
          enum:
          - current
          - others
          type: string
          default: current
    Media:
      type: object
      properties:
        mediaId:
          type: string
          format: uuid
        url:
          type: string
          description: Relative to the API's origin.
        width:
          type: integer
        height:
          type: integer
        blurredFaceCount:
          type: integer
      required:
      - blurredFaceCount
      - height
      - mediaId
      - url
      - width
    MemberPet:
      type: object
      properties:
        species:
          enum:
          - cat
          - dog
          - plant
          type: string
        stage:
          enum:
          - egg
          - baby
          - young
          - adult
          type: string
        accessories:
          type: array
          items:
            type: string
      required:
      - accessories
      - species
      - stage
    ModerationAction:
      type: object
      properties:
        kind:
          enum:
          - hide
          - dismiss
          - suspend
          type: string
        id:
          type: integer
        case:
          allOf:
          - $ref: '#/components/schemas/CaseContent'
          nullable: true
          description: Null after a reply is purged with its post.
        authorName:
          type: string
          readOnly: true
        isAuthorSuspended:
          type: boolean
        moderatorName:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
        revertedByName:
          type: string
          nullable: true
          readOnly: true
        revertedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - authorName
      - case
      - createdAt
      - id
      - isAuthorSuspended
      - kind
      - moderatorName
      - revertedAt
      - revertedByName
    ModerationActionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ModerationAction'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ModerationActionRequest:
      type: object
      properties:
        kind:
          enum:
          - hide
          - dismiss
          - suspend
          type: string
      required:
      - kind
    ModerationCase:
      type: object
      properties:
        id:
          type: integer
          description: The id of the moderation case.
        targetType:
          enum:
          - post
          - reply
          type: string
        targetId:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        text:
          type: string
        contentState:
          enum:
          - visible
          - under_review
          - hidden
          - deleted
          type: string
        authorName:
          type: string
          readOnly: true
        isAuthorSuspended:
          type: boolean
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        parentPostText:
          type: string
          nullable: true
          readOnly: true
        createdAt:
          type: string
          format: date-time
        hasHeldTerm:
          type: boolean
        reportCounts:
          type: array
          items:
            $ref: '#/components/schemas/ReportCount'
          readOnly: true
      required:
      - authorName
      - contentState
      - createdAt
      - hasHeldTerm
      - id
      - isAuthorSuspended
      - mediaIds
      - parentPostText
      - postId
      - reportCounts
      - targetId
      - targetType
      - text
    ModerationCasePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ModerationCase'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NewPet:
      type: object
      properties:
        name:
          type: string
          maxLength: 30
          minLength: 1
        species:
          enum:
          - cat
          - dog
          - plant
          type: string
      required:
      - name
      - species
    OnboardingRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 30
          minLength: 2
        timezone:
          type: string
          maxLength: 64
          minLength: 1
        reminderTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          maxLength: 5
          minLength: 1
        pet:
          $ref: '#/components/schemas/NewPet'
      required:
      - displayName
      - pet
      - timezone
    OnboardingResponse:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/Profile'
        pet:
          $ref: '#/components/schemas/Pet'
      required:
      - pet
      - profile
    Pet:
      type: object
      properties:
        id:
          enum:
          - pet
          type: string
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 30
          minLength: 1
        species:
          enum:
          - cat
          - dog
          - plant
          type: string
        accessories:
          type: array
          items:
            type: string
            pattern: ^[A-Za-z0-9:_-]+$
            maxLength: 120
            minLength: 1
          maxItems: 50
      required:
      - accessories
      - id
      - name
      - species
      - updatedAt
    Plan:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        roomId:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        sourcePhotoId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        status:
          enum:
          - active
          - completed
          - abandoned
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - roomId
      - sourcePhotoId
      - status
      - updatedAt
    PlanPreferences:
      type: object
      description: An absent field is an unanswered question.
      properties:
        roomType:
          enum:
          - living_room
          - bedroom
          - kitchen
          - bathroom
          - dining_room
          - hallway
          - office
          - storage
          - other
          type: string
        contents:
          type: array
          items:
            enum:
            - papers
            - clothes
            - books
            - packaging
            - food
            - purchases
            - hobby_supplies
            - gadgets
            - keepsakes
            type: string
          maxItems: 9
        sessionMinutes:
          enum:
          - 5
          - 10
          - 15
          type: integer
        hasLimitedMobility:
          type: boolean
        isExitBlocked:
          type: boolean
        isHeatSourceBlocked:
          type: boolean
        intendedUse:
          enum:
          - sleeping
          - cooking
          - eating
          - washing
          - relaxing
          - visitors
          - working
          - hobbies
          type: string
    PlanRequest:
      type: object
      description: '`preferences` defaults to the room''s. An analysed `mediaId` adds
        the start region.'
      properties:
        severity:
          type: integer
          maximum: 5
          minimum: 1
        mediaId:
          type: string
          format: uuid
          nullable: true
        preferences:
          $ref: '#/components/schemas/PlanPreferences'
      required:
      - severity
    PlanStep:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        order:
          type: integer
          maximum: 1000
          minimum: 1
        text:
          type: string
          maxLength: 80
          minLength: 1
        detail:
          type: string
          nullable: true
          maxLength: 400
          minLength: 1
        estMinutes:
          type: integer
          maximum: 15
          minimum: 1
        area:
          type: string
          nullable: true
          maxLength: 40
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        planId:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        isSkipped:
          type: boolean
        isEdited:
          type: boolean
      required:
      - area
      - detail
      - estMinutes
      - id
      - isEdited
      - isSkipped
      - order
      - planId
      - text
      - updatedAt
    Post:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
          description: Null for a deleted member.
        authorName:
          type: string
        authorPet:
          allOf:
          - $ref: '#/components/schemas/MemberPet'
          nullable: true
        isOwn:
          type: boolean
        text:
          type: string
        status:
          enum:
          - visible
          - hidden
          type: string
        isUnderReview:
          type: boolean
        createdAt:
          type: string
          format: date-time
        category:
          enum:
          - wins
          - advice
          - encouragement
          type: string
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
        replyCount:
          type: integer
        heartCount:
          type: integer
        isHearted:
          type: boolean
        hasUnreadReplies:
          type: boolean
          description: Always false for another's post.
      required:
      - authorId
      - authorName
      - authorPet
      - category
      - createdAt
      - hasUnreadReplies
      - heartCount
      - id
      - isHearted
      - isOwn
      - isUnderReview
      - mediaIds
      - replyCount
      - status
      - text
    PostPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PostRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Repeating a request with the same id returns the existing content.
        category:
          enum:
          - wins
          - advice
          - encouragement
          type: string
        text:
          type: string
          maxLength: 2000
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
      required:
      - category
      - text
    Preferences:
      type: object
      properties:
        id:
          enum:
          - preferences
          type: string
        updatedAt:
          type: string
          format: date-time
        blurFaces:
          type: boolean
        supportCountry:
          type: string
          nullable: true
          maxLength: 16
          minLength: 1
      required:
      - blurFaces
      - id
      - supportCountry
      - updatedAt
    PresetSound:
      type: object
      properties:
        soundId:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        volume:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - soundId
      - volume
    Profile:
      type: object
      properties:
        id:
          enum:
          - profile
          type: string
        updatedAt:
          type: string
          format: date-time
        displayName:
          type: string
          maxLength: 30
          minLength: 2
        timezone:
          type: string
          maxLength: 64
          minLength: 1
        reminderTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          maxLength: 5
          minLength: 1
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - id
      - reminderTime
      - timezone
      - updatedAt
    ProgressSnapshot:
      type: object
      properties:
        totalXp:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        currentStreak:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        longestStreak:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        lastActiveDate:
          type: string
          format: date
          nullable: true
        level:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        stage:
          enum:
          - egg
          - baby
          - young
          - adult
          type: string
      required:
      - currentStreak
      - lastActiveDate
      - level
      - longestStreak
      - stage
      - totalXp
    RecordSet:
      type: object
      properties:
        profile:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        pet:
          type: array
          items:
            $ref: '#/components/schemas/Pet'
        preferences:
          type: array
          items:
            $ref: '#/components/schemas/Preferences'
        guidelinesAcceptance:
          type: array
          items:
            $ref: '#/components/schemas/GuidelinesAcceptance'
        goal:
          type: array
          items:
            $ref: '#/components/schemas/Goal'
        goalSchedule:
          type: array
          items:
            $ref: '#/components/schemas/GoalSchedule'
        xpAward:
          type: array
          items:
            $ref: '#/components/schemas/XpAward'
        userBadge:
          type: array
          items:
            $ref: '#/components/schemas/UserBadge'
        accessoryUnlock:
          type: array
          items:
            $ref: '#/components/schemas/AccessoryUnlock'
        tipRead:
          type: array
          items:
            $ref: '#/components/schemas/TipRead'
        safetyCheck:
          type: array
          items:
            $ref: '#/components/schemas/SafetyCheck'
        journalEntry:
          type: array
          items:
            $ref: '#/components/schemas/JournalEntry'
        sortingSession:
          type: array
          items:
            $ref: '#/components/schemas/SortingSession'
        acquiringPause:
          type: array
          items:
            $ref: '#/components/schemas/AcquiringPause'
        focusPreset:
          type: array
          items:
            $ref: '#/components/schemas/FocusPreset'
        room:
          type: array
          items:
            $ref: '#/components/schemas/Room'
        roomPhoto:
          type: array
          items:
            $ref: '#/components/schemas/RoomPhoto'
        plan:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        planStep:
          type: array
          items:
            $ref: '#/components/schemas/PlanStep'
    Region:
      type: object
      description: A rectangle in fractions of the photo's width and height.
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
        width:
          type: number
          format: double
          maximum: 1
          minimum: 0
        height:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - height
      - width
      - x
      - y
    Rejection:
      type: object
      properties:
        type:
          type: string
        id:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - code
      - id
      - message
      - type
    Reply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
          description: Null for a deleted member.
        authorName:
          type: string
        authorPet:
          allOf:
          - $ref: '#/components/schemas/MemberPet'
          nullable: true
        isOwn:
          type: boolean
        text:
          type: string
        status:
          enum:
          - visible
          - hidden
          type: string
        isUnderReview:
          type: boolean
        createdAt:
          type: string
          format: date-time
        postId:
          type: string
          format: uuid
        mediaId:
          type: string
          format: uuid
          nullable: true
      required:
      - authorId
      - authorName
      - authorPet
      - createdAt
      - id
      - isOwn
      - isUnderReview
      - mediaId
      - postId
      - status
      - text
    ReplyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ReplyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Repeating a request with the same id returns the existing content.
        text:
          type: string
          maxLength: 1000
        mediaId:
          type: string
          format: uuid
          nullable: true
      required:
      - text
    ReportCount:
      type: object
      properties:
        reason:
          enum:
          - unkind
          - unsafe
          - spam
          - other
          type: string
        count:
          type: integer
      required:
      - count
      - reason
    ReportRequest:
      type: object
      properties:
        targetType:
          enum:
          - post
          - reply
          type: string
        targetId:
          type: string
          format: uuid
        reason:
          enum:
          - unkind
          - unsafe
          - spam
          - other
          type: string
      required:
      - reason
      - targetId
      - targetType
    Room:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        planPreferences:
          $ref: '#/components/schemas/PlanPreferences'
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 40
          minLength: 1
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
      - planPreferences
      - updatedAt
    RoomPhoto:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        mediaId:
          type: string
          format: uuid
          nullable: true
        startRegion:
          allOf:
          - $ref: '#/components/schemas/Region'
          nullable: true
        suggestedSteps:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedStep'
          maxItems: 20
        updatedAt:
          type: string
          format: date-time
        roomId:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        kind:
          enum:
          - before
          - after
          - progress
          type: string
        width:
          type: integer
          maximum: 32767
          minimum: 1
        height:
          type: integer
          maximum: 32767
          minimum: 1
        takenAt:
          type: string
          format: date-time
        analysisStatus:
          enum:
          - not_requested
          - pending
          - queued_offline
          - done
          - failed
          type: string
        analysisAttemptId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        analysisErrorCode:
          type: string
          nullable: true
          maxLength: 60
          minLength: 1
        severity:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        severitySource:
          enum:
          - analyser
          - member
          - null
          type: string
          nullable: true
        summary:
          type: string
          nullable: true
          maxLength: 400
          minLength: 1
        retakeReason:
          enum:
          - dark
          - blurred
          - not_a_room
          - null
          type: string
          nullable: true
        isPlanRequested:
          type: boolean
      required:
      - analysisAttemptId
      - analysisErrorCode
      - analysisStatus
      - height
      - id
      - isPlanRequested
      - kind
      - mediaId
      - retakeReason
      - roomId
      - severity
      - severitySource
      - startRegion
      - suggestedSteps
      - summary
      - takenAt
      - updatedAt
      - width
    SafetyCheck:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        checkedAt:
          type: string
          format: date-time
      required:
      - checkedAt
      - id
      - updatedAt
    Session:
      type: object
      properties:
        token:
          type: string
        isNew:
          type: boolean
          description: True until onboarding has created a Profile.
        userId:
          type: string
          format: uuid
      required:
      - isNew
      - token
      - userId
    SortingSession:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        entryDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        planStepId:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        distressBefore:
          type: integer
          maximum: 100
          minimum: 0
        distressAfter:
          type: integer
          maximum: 100
          minimum: 0
        keepCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        giveAwayCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        recycleCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        discardCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        undecidedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        durationSeconds:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - createdAt
      - discardCount
      - distressAfter
      - distressBefore
      - durationSeconds
      - entryDate
      - giveAwayCount
      - id
      - keepCount
      - planStepId
      - recycleCount
      - undecidedCount
      - updatedAt
    SuggestedPlan:
      type: object
      properties:
        severity:
          type: integer
          maximum: 5
          minimum: 1
        summary:
          type: string
        startRegion:
          allOf:
          - $ref: '#/components/schemas/Region'
          nullable: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedStep'
      required:
      - severity
      - startRegion
      - steps
      - summary
    SuggestedStep:
      type: object
      properties:
        order:
          type: integer
          maximum: 1000
          minimum: 1
        text:
          type: string
          maxLength: 80
          minLength: 1
        detail:
          type: string
          nullable: true
          maxLength: 400
          minLength: 1
        estMinutes:
          type: integer
          maximum: 15
          minimum: 1
        area:
          type: string
          nullable: true
          maxLength: 40
          minLength: 1
      required:
      - area
      - detail
      - estMinutes
      - order
      - text
    SyncRequest:
      type: object
      properties:
        cursor:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        syncEpoch:
          type: string
          nullable: true
          maxLength: 64
          minLength: 1
        records:
          $ref: '#/components/schemas/RecordSet'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        snapshot:
          allOf:
          - $ref: '#/components/schemas/ProgressSnapshot'
          nullable: true
      required:
      - cursor
      - records
      - snapshot
      - syncEpoch
      - tombstones
    SyncResponse:
      type: object
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        syncEpoch:
          type: string
        serverTime:
          type: string
          format: date-time
        records:
          $ref: '#/components/schemas/RecordSet'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        account:
          $ref: '#/components/schemas/AccountStatus'
      required:
      - account
      - cursor
      - hasMore
      - records
      - rejections
      - serverTime
      - syncEpoch
      - tombstones
    TipRead:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
      required:
      - id
      - readAt
      - updatedAt
    Tombstone:
      type: object
      properties:
        type:
          enum:
          - profile
          - pet
          - preferences
          - guidelinesAcceptance
          - goal
          - goalSchedule
          - xpAward
          - userBadge
          - accessoryUnlock
          - tipRead
          - safetyCheck
          - journalEntry
          - sortingSession
          - acquiringPause
          - focusPreset
          - room
          - roomPhoto
          - plan
          - planStep
          type: string
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        deletedAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - id
      - type
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        purpose:
          enum:
          - room
          - community
          type: string
          default: room
        blurFaces:
          type: boolean
          default: true
          description: Applies to community uploads only.
        roomPhotoId:
          type: string
          description: Deleting the RoomPhoto with this id also deletes the upload.
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
      required:
      - file
    UserBadge:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        earnedAt:
          type: string
          format: date-time
      required:
      - earnedAt
      - id
      - updatedAt
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
          minLength: 1
        code:
          type: string
          minLength: 1
      required:
      - code
      - email
    XpAward:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        updatedAt:
          type: string
          format: date-time
        sourceType:
          enum:
          - goal
          - plan_step
          - challenge
          - exercise
          - module
          - thought_record
          type: string
        sourceId:
          type: string
          pattern: ^[A-Za-z0-9:_-]+$
          maxLength: 120
          minLength: 1
        xpAmount:
          type: integer
          maximum: 32767
          minimum: 0
        activityDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - activityDate
      - createdAt
      - id
      - sourceId
      - sourceType
      - updatedAt
      - xpAmount
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
