openapi: 3.1.0
info:
  title: Catkin API
  version: 1.0.0
  description: |
    Pollen, air and weather conditions for the Catkin app. The API has no accounts and stores nothing about a person.
    A missing value is `null`, never 0. Clients must ignore unknown response fields and unknown plants.
paths:
  /v1/conditions:
    get:
      operationId: getConditions
      summary: Seven days of pollen, and hourly air and weather for the local today and tomorrow
      parameters:
        - name: lat
          in: query
          required: true
          description: Latitude in degrees. The app rounds it to two decimals.
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          required: true
          description: Longitude in degrees. The app rounds it to two decimals.
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: tz
          in: query
          required: true
          description: IANA time zone name, such as `America/Chicago`. It defines the local dates.
          schema: { type: string, minLength: 1, maxLength: 64 }
      responses:
        '200':
          description: At least one source has data. `sources` gives the state of each.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conditions' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
  /v1/pollen-map:
    get:
      operationId: getPollenMap
      summary: Today's index of one pollen type for each US state
      parameters:
        - name: type
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PollenType' }
      responses:
        '200':
          description: At least one state has a value.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PollenMap' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
  /v1/ai/reading:
    post:
      operationId: createAiReading
      summary: A morning reading in plain language
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AiSummary' }
      responses:
        '200':
          description: The generated text.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AiText' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
  /v1/ai/explain:
    post:
      operationId: createAiExplanation
      summary: An explanation of today's air in plain language
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AiSummary' }
      responses:
        '200':
          description: The generated text.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AiText' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
  /healthz:
    get:
      operationId: getLiveness
      summary: Whether the process is running
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProbeResult' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Whether the server can reach PostgreSQL
      responses:
        '200':
          description: PostgreSQL is reachable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProbeResult' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
components:
  responses:
    BadRequest:
      description: A parameter or the body is invalid. `detail` names the cause.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    ContentTooLarge:
      description: The body is larger than 8,192 bytes.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    TooManyRequests:
      description: The client address is over a limit.
      headers:
        Retry-After:
          description: Seconds to wait before the next request.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    ServiceUnavailable:
      description: The feature is disabled, a dependency failed, or a daily budget is spent. `code` says which.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Conditions:
      type: object
      required: [timezone, sources, forecast, hourly]
      properties:
        timezone:
          type: string
          description: The request's `tz`.
        sources: { $ref: '#/components/schemas/Sources' }
        forecast:
          type: array
          description: Seven consecutive days from the local today.
          items: { $ref: '#/components/schemas/ForecastDay' }
        hourly:
          type: array
          description: Every hour that overlaps the local today or tomorrow, in order.
          items: { $ref: '#/components/schemas/HourlyConditions' }
    Sources:
      type: object
      required: [pollen, air, weather]
      properties:
        pollen: { $ref: '#/components/schemas/SourceState' }
        air: { $ref: '#/components/schemas/SourceState' }
        weather: { $ref: '#/components/schemas/SourceState' }
    SourceState:
      type: object
      required: [status, fetchedAt]
      properties:
        status: { $ref: '#/components/schemas/SourceStatus' }
        fetchedAt:
          type: [string, 'null']
          format: date-time
          description: When the provider was called, in UTC. Null when the status is `unavailable`.
    SourceStatus:
      type: string
      description: '`stale` is expired data, at most 24 hours old, served because it could not be refreshed.'
      enum: [ok, stale, unavailable, not_covered]
    ForecastDay:
      type: object
      required: [localDate, pollenMax, byType, pollen, estimated, stormProb]
      properties:
        localDate: { type: string, format: date }
        pollenMax:
          type: [integer, 'null']
          minimum: 0
          maximum: 5
          description: The largest value of `byType`.
        byType: { $ref: '#/components/schemas/PollenByType' }
        pollen:
          type: array
          description: Empty when the day has no pollen data.
          items: { $ref: '#/components/schemas/PollenReading' }
        estimated:
          type: boolean
          description: True when the pollen values are derived from other days.
        stormProb:
          type: [integer, 'null']
          minimum: 0
          maximum: 100
          description: The peak thunderstorm probability of the day's hours, in percent.
    PollenByType:
      type: object
      description: For each type, the largest of its total and its plants.
      required: [tree, grass, weed]
      properties:
        tree: { type: [integer, 'null'], minimum: 0, maximum: 5 }
        grass: { type: [integer, 'null'], minimum: 0, maximum: 5 }
        weed: { type: [integer, 'null'], minimum: 0, maximum: 5 }
    PollenReading:
      type: object
      required: [type, plant, upi, inSeason]
      properties:
        type: { $ref: '#/components/schemas/PollenType' }
        plant:
          type: [string, 'null']
          description: A lower-case plant code such as `birch`, or null for the type's total.
        upi:
          type: integer
          minimum: 0
          maximum: 5
          description: Universal Pollen Index.
        inSeason: { type: boolean }
    PollenType:
      type: string
      enum: [tree, grass, weed]
    HourlyConditions:
      type: object
      required: [time, pollenMax, aqi, weather]
      properties:
        time:
          type: string
          format: date-time
          description: The start of the hour, with the offset of `timezone`.
        pollenMax:
          type: [integer, 'null']
          minimum: 0
          maximum: 5
          description: The `pollenMax` of the hour's day. The pollen provider has no hourly values.
        aqi: { $ref: '#/components/schemas/AirQuality' }
        weather: { $ref: '#/components/schemas/Weather' }
    AirQuality:
      type: object
      description: US AQI. Each concentration is the average, in µg/m³, from which its sub-index was computed.
      required: [overall, pm25, o3, no2, so2, co, subAqi]
      properties:
        overall:
          type: [integer, 'null']
          minimum: 0
          description: The largest sub-index. Null without PM2.5. Can exceed 500.
        pm25: { type: [number, 'null'], format: double, minimum: 0 }
        o3: { type: [number, 'null'], format: double, minimum: 0 }
        no2: { type: [number, 'null'], format: double, minimum: 0 }
        so2: { type: [number, 'null'], format: double, minimum: 0 }
        co: { type: [number, 'null'], format: double, minimum: 0 }
        subAqi: { $ref: '#/components/schemas/SubAqi' }
    SubAqi:
      type: object
      required: [pm25, o3, no2, so2, co]
      properties:
        pm25: { type: [integer, 'null'], minimum: 0 }
        o3: { type: [integer, 'null'], minimum: 0 }
        no2: { type: [integer, 'null'], minimum: 0 }
        so2: { type: [integer, 'null'], minimum: 0 }
        co: { type: [integer, 'null'], minimum: 0 }
    Weather:
      type: object
      required:
        - tempC
        - humidity
        - windKph
        - pressureHpa
        - pressureChange12hHpa
        - pressureChange24hHpa
        - precipMm
        - stormProb
      properties:
        tempC: { type: [number, 'null'], format: double }
        humidity: { type: [number, 'null'], format: double, minimum: 0, maximum: 100 }
        windKph: { type: [number, 'null'], format: double, minimum: 0 }
        pressureHpa:
          type: [number, 'null']
          format: double
          description: Pressure at sea level.
        pressureChange12hHpa:
          type: [number, 'null']
          format: double
          description: This hour's pressure minus that of 12 hours earlier. A drop is negative.
        pressureChange24hHpa:
          type: [number, 'null']
          format: double
          description: This hour's pressure minus that of 24 hours earlier. A drop is negative.
        precipMm:
          type: [number, 'null']
          format: double
          minimum: 0
          description: The total of the hour that starts at `time`.
        stormProb: { type: [integer, 'null'], minimum: 0, maximum: 100 }
    PollenMap:
      type: object
      required: [date, fetchedAt, states]
      properties:
        date:
          type: string
          format: date
          description: The UTC date of the values.
        fetchedAt: { type: string, format: date-time }
        states:
          type: array
          description: The 50 states and the District of Columbia, ordered by code.
          items: { $ref: '#/components/schemas/StatePollen' }
    StatePollen:
      type: object
      required: [code, upi]
      properties:
        code:
          type: string
          description: Two-letter postal code, such as `TX`.
        upi: { type: [integer, 'null'], minimum: 0, maximum: 5 }
    AiSummary:
      type: object
      description: Enums and numbers only. Unknown fields are refused at every level.
      additionalProperties: false
      required: [allergens, grade, pollen, aqi, weather]
      properties:
        allergens:
          type: array
          maxItems: 19
          items: { $ref: '#/components/schemas/Allergen' }
        grade:
          type: [string, 'null']
          enum: [A+, A, B, C, D, F, null]
        pollen:
          type: array
          maxItems: 19
          items: { $ref: '#/components/schemas/AiPollenReading' }
        aqi: { $ref: '#/components/schemas/AiAirQuality' }
        weather: { $ref: '#/components/schemas/AiWeather' }
        health: { $ref: '#/components/schemas/AiHealth' }
    Allergen:
      type: string
      enum:
        - tree
        - grass
        - weed
        - alder
        - ash
        - birch
        - cottonwood
        - elm
        - maple
        - olive
        - juniper
        - oak
        - pine
        - cypress_pine
        - hazel
        - japanese_cedar
        - japanese_cypress
        - ragweed
        - mugwort
    AiPollenReading:
      type: object
      additionalProperties: false
      required: [allergen, upi]
      properties:
        allergen: { $ref: '#/components/schemas/Allergen' }
        upi: { type: integer, minimum: 0, maximum: 5 }
    AiAirQuality:
      type: object
      description: Concentrations are in µg/m³.
      additionalProperties: false
      required: [overall, pm25, o3, no2, so2, co, subAqi]
      properties:
        overall: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
        pm25: { type: [number, 'null'], format: double, minimum: 0, maximum: 200000 }
        o3: { type: [number, 'null'], format: double, minimum: 0, maximum: 200000 }
        no2: { type: [number, 'null'], format: double, minimum: 0, maximum: 200000 }
        so2: { type: [number, 'null'], format: double, minimum: 0, maximum: 200000 }
        co: { type: [number, 'null'], format: double, minimum: 0, maximum: 200000 }
        subAqi: { $ref: '#/components/schemas/AiSubAqi' }
    AiSubAqi:
      type: object
      additionalProperties: false
      required: [pm25, o3, no2, so2, co]
      properties:
        pm25: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
        o3: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
        no2: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
        so2: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
        co: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
    AiWeather:
      type: object
      additionalProperties: false
      required: [tempC, humidity, windKph, pressureChange24hHpa, precipMm, stormProb]
      properties:
        tempC: { type: [number, 'null'], format: double, minimum: -100, maximum: 70 }
        humidity: { type: [number, 'null'], format: double, minimum: 0, maximum: 100 }
        windKph: { type: [number, 'null'], format: double, minimum: 0, maximum: 500 }
        pressureChange24hHpa:
          { type: [number, 'null'], format: double, minimum: -300, maximum: 300 }
        precipMm: { type: [number, 'null'], format: double, minimum: 0, maximum: 500 }
        stormProb: { type: [integer, 'null'], minimum: 0, maximum: 100 }
    AiHealth:
      type: object
      description: Present only when the user has connected health data.
      additionalProperties: false
      required: [sleepMin, hrvMs, restingHr]
      properties:
        sleepMin: { $ref: '#/components/schemas/AiHealthMetric' }
        hrvMs: { $ref: '#/components/schemas/AiHealthMetric' }
        restingHr: { $ref: '#/components/schemas/AiHealthMetric' }
    AiHealthMetric:
      type: object
      description: Today's value and the user's usual level. Either is null when unknown.
      additionalProperties: false
      required: [value, baseline]
      properties:
        value: { type: [number, 'null'], format: double, minimum: 0, maximum: 1500 }
        baseline: { type: [number, 'null'], format: double, minimum: 0, maximum: 1500 }
    AiText:
      type: object
      required: [text]
      properties:
        text:
          type: string
          minLength: 1
          description: Plain text without Markdown.
    ProbeResult:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Problem:
      type: object
      description: An error in the format of RFC 9457.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: |
            A stable identifier: `invalid_parameter`, `invalid_body`, `not_found`, `method_not_allowed`,
            `body_too_large`, `rate_limited`, `provider_call_limit_reached`, `internal_error`, `budget_exhausted`,
            `providers_unavailable`, `database_unavailable`, `pollen_map_disabled`, `ai_disabled` or `ai_failed`.
            Later releases can add codes.
        detail: { type: string }
