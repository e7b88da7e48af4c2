openapi: 3.0.3
info:
  title: Hortai API
  version: 1.0.0
  description: |
    Cleaned articles of Ukrainian outlets, their sources, and reader feedback. There are no accounts.

    Every time in a response is UTC with exactly three fractional digits
    (`2027-01-11T07:41:00.000Z`), so times compare correctly as strings.
    JSON responses are compressed on request and carry an `ETag` and a short `max-age`.
paths:
  /v1/articles:
    get:
      operationId: listArticles
      summary: List articles, newest first
      description: |
        The order is `publishedAt` descending, then `id` ascending in byte order. All parameters
        combine with AND. A list parameter is comma-separated or repeated, and matches any of its values.
      parameters:
        - name: since
          in: query
          description: Only articles whose `updatedAt` is later than this time.
          schema: { type: string, format: date-time }
        - name: before
          in: query
          description: |
            Only articles that follow this keyset cursor in the list order. Pass `nextBefore`, or
            build `<publishedAt>_<id>` to continue after any article. With an empty id
            (`<publishedAt>_`) the list starts at the first article published at or before that time.
          schema: { type: string, maxLength: 100 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 100, default: 100 }
        - name: tags
          in: query
          description: Tags in any letter case. A dictionary label or alias stands for its key.
          explode: false
          schema: { type: array, maxItems: 100, items: { type: string, minLength: 1, maxLength: 40 } }
        - name: rubricIds
          in: query
          explode: false
          schema: { $ref: '#/components/schemas/IdList' }
        - name: publisherIds
          in: query
          explode: false
          schema: { $ref: '#/components/schemas/IdList' }
        - name: ids
          in: query
          explode: false
          schema: { $ref: '#/components/schemas/IdList' }
      responses:
        '200':
          description: One page of articles.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArticlePage' }
        '304': { $ref: '#/components/responses/NotModified' }
        '400': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }
  /v1/sources:
    get:
      operationId: getSources
      summary: Get publishers, rubrics, the tag dictionary and sponsors
      responses:
        '200':
          description: The current catalog.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sources' }
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Problem' }
  /v1/feedback:
    post:
      operationId: sendFeedback
      summary: Store a feedback message
      description: Repeating an `id` returns 201 and stores nothing. A client retries on 429 and 5xx only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Feedback' }
      responses:
        '201': { description: The message is stored. }
        '400': { $ref: '#/components/responses/Problem' }
        '413': { $ref: '#/components/responses/Problem' }
        '429': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }
  /v1/media/{id}:
    get:
      operationId: getMedia
      summary: Get an image that was recorded during collection
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: width
          in: query
          description: Maximum width in pixels.
          schema: { type: integer, enum: [120, 240, 720, 1280], default: 720 }
      responses:
        '200':
          description: The re-encoded image, cacheable for ever.
          content:
            image/*:
              schema: { type: string, format: binary }
        '304': { $ref: '#/components/responses/NotModified' }
        '400': { $ref: '#/components/responses/Problem' }
        '404': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report whether the database responds
      responses:
        '200':
          description: The database responds.
          content:
            text/plain:
              schema: { type: string }
        '503': { $ref: '#/components/responses/Problem' }
  /metrics:
    get:
      operationId: getMetrics
      tags: [operations]
      summary: Get request, feed freshness and mail queue metrics
      responses:
        '200':
          description: Metrics in the Prometheus text format.
          content:
            text/plain:
              schema: { type: string }
components:
  responses:
    NotModified:
      description: The `If-None-Match` header matches the current `ETag`.
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Id:
      type: string
      pattern: '^[A-Za-z0-9_-]{1,64}$'
    IdList:
      type: array
      maxItems: 200
      items: { $ref: '#/components/schemas/Id' }
    Timestamp:
      type: string
      pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
    HttpUrl:
      type: string
      pattern: '^https?://'
    Language:
      type: string
      enum: [uk, en, ru]
    LocalizedText:
      type: object
      required: [uk, en, ru]
      properties:
        uk: { type: string }
        en: { type: string }
        ru: { type: string }
    BodyStatus:
      type: string
      description: '`pending`: extraction is queued. `ready`: `bodyHtml` is set. `unavailable`: the summary is all there is.'
      enum: [pending, ready, unavailable]
    Article:
      type: object
      required:
        - id
        - publisherId
        - rubricId
        - title
        - summary
        - bodyHtml
        - bodyStatus
        - imageUrl
        - thumbnailUrl
        - link
        - tags
        - publishedAt
        - fetchedAt
        - updatedAt
        - isExpandedCandidate
      properties:
        id: { $ref: '#/components/schemas/Id' }
        publisherId: { $ref: '#/components/schemas/Id' }
        rubricId: { $ref: '#/components/schemas/Id' }
        title: { type: string, minLength: 1, description: Plain text. }
        summary: { type: string, description: 'Plain text, possibly empty.' }
        bodyHtml:
          type: string
          nullable: true
          description: |
            Contains only `p h2 h3 blockquote ul ol li figure figcaption img a strong em br table tr th td`,
            with absolute http(s) URLs. Images point to the media route.
        bodyStatus: { $ref: '#/components/schemas/BodyStatus' }
        imageUrl: { type: string, nullable: true, pattern: '^https?://', description: The lead image at width 720. }
        thumbnailUrl: { type: string, nullable: true, pattern: '^https?://', description: The lead image at width 240. }
        link: { $ref: '#/components/schemas/HttpUrl' }
        tags:
          type: array
          description: Dictionary keys first, then the outlet's own tags. All are normalized and contain no comma.
          items: { type: string }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        fetchedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        isExpandedCandidate: { type: boolean, description: The article has a lead image. }
    ArticlePage:
      type: object
      required: [articles, nextBefore, nextSince]
      properties:
        articles:
          type: array
          items: { $ref: '#/components/schemas/Article' }
        nextBefore:
          type: string
          nullable: true
          description: The `before` value of the next page, or null on the last page.
        nextSince: { $ref: '#/components/schemas/Timestamp' }
    Publisher:
      type: object
      required: [id, name, logoUrl, feedUrl, language, enabled, addedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        logoUrl: { type: string, nullable: true, pattern: '^https?://' }
        feedUrl: { $ref: '#/components/schemas/HttpUrl' }
        language: { $ref: '#/components/schemas/Language' }
        enabled: { type: boolean, description: False when the operator has stopped collecting this outlet. }
        addedAt: { $ref: '#/components/schemas/Timestamp' }
    Rubric:
      type: object
      required: [id, title, titles, position, enabled]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string, description: The Ukrainian title. }
        titles: { $ref: '#/components/schemas/LocalizedText' }
        position: { type: integer }
        enabled: { type: boolean }
    Tag:
      type: object
      required: [key, labels, aliases]
      properties:
        key: { type: string, description: The value that articles carry. }
        labels: { $ref: '#/components/schemas/LocalizedText' }
        aliases:
          type: array
          description: Normalized spellings, other than the labels, that stand for the key.
          items: { type: string }
    Sponsor:
      type: object
      required: [id, advertiser, title, text, link]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        advertiser: { type: string }
        title: { $ref: '#/components/schemas/LocalizedText' }
        text: { $ref: '#/components/schemas/LocalizedText' }
        link: { $ref: '#/components/schemas/HttpUrl' }
    Sources:
      type: object
      required: [publishers, rubrics, tags, frequentTags, sponsors]
      properties:
        publishers:
          type: array
          items: { $ref: '#/components/schemas/Publisher' }
        rubrics:
          type: array
          items: { $ref: '#/components/schemas/Rubric' }
        tags:
          type: array
          items: { $ref: '#/components/schemas/Tag' }
        frequentTags:
          type: array
          description: Keys of the dictionary tags on most recent articles, most frequent first.
          items: { type: string }
        sponsors:
          type: array
          items: { $ref: '#/components/schemas/Sponsor' }
    FeedbackType:
      type: string
      enum: [source, idea, problem]
    Feedback:
      type: object
      required: [id, type, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/FeedbackType' }
        text:
          type: string
          minLength: 10
          maxLength: 2000
          description: The length is counted in Unicode code points, without leading and trailing white space.
        sourceUrl:
          type: string
          nullable: true
          maxLength: 2000
          pattern: '^https?://'
          description: Stored and mailed as text; the server never fetches it.
    Problem:
      type: object
      required: [title, status, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        parameter: { type: string, description: The query parameter or body field at fault. }
