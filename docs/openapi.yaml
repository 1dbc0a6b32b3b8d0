openapi: 3.1.0
info:
  title: Pedalane API
  version: "1"
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
    guestToken:
      type: apiKey
      in: header
      name: guest-token
  schemas:
    PointInput:
      type: object
      properties:
        lat:
          type: number
          minimum: -90
          maximum: 90
        lng:
          type: number
          minimum: -180
          maximum: 180
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        category:
          type: string
          enum:
            - bikeShare
            - guardedParking
            - rack
            - repair
            - store
            - fuelAir
        name:
          type: string
        geohash:
          type: string
        address:
          type: string
        hours:
          type: string
        notes:
          type: string
        verified:
          type: boolean
        status:
          type: string
          enum:
            - active
            - retired
        source:
          type: string
          enum:
            - team
            - contribution
            - business
            - import
        createdBy:
          anyOf:
            - type: string
              format: uuid
              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
            - type: "null"
        updatedAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
        stationStatus:
          anyOf:
            - type: object
              properties:
                pointId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                bikesAvailable:
                  type: integer
                  minimum: 0
                  maximum: 9007199254740991
                docksAvailable:
                  anyOf:
                    - type: integer
                      minimum: 0
                      maximum: 9007199254740991
                    - type: "null"
                reportedAt:
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
              required:
                - pointId
                - bikesAvailable
                - docksAvailable
                - reportedAt
            - type: "null"
      required:
        - lat
        - lng
        - id
        - category
        - name
        - geohash
        - address
        - hours
        - notes
        - verified
        - status
        - source
        - updatedAt
        - stationStatus
    ReportInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        userId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        pointId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        point:
          $ref: "#/components/schemas/PointInput"
        reason:
          type: string
          enum:
            - closed
            - wrongLocation
            - wrongInfo
            - duplicate
            - other
        comment:
          type: string
        status:
          type: string
          enum:
            - open
            - resolved
            - dismissed
        dismissReason:
          type:
            - string
            - "null"
        version:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
        decidedAt:
          anyOf:
            - type: string
              format: date-time
              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
            - type: "null"
      required:
        - id
        - userId
        - pointId
        - point
        - reason
        - comment
        - status
        - dismissReason
        - version
        - createdAt
        - decidedAt
    SubmissionInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        userId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        type:
          type: string
          enum:
            - newPoint
            - business
        draft:
          type: object
          properties:
            category:
              type: string
              enum:
                - bikeShare
                - guardedParking
                - rack
                - repair
                - store
                - fuelAir
            name:
              type: string
            lat:
              type: number
              minimum: -90
              maximum: 90
            lng:
              type: number
              minimum: -180
              maximum: 180
            address:
              type: string
            hours:
              type: string
            notes:
              type: string
          required:
            - category
            - name
            - lat
            - lng
            - address
            - hours
            - notes
        contact:
          type:
            - string
            - "null"
        message:
          type:
            - string
            - "null"
        status:
          type: string
          enum:
            - pending
            - approved
            - rejected
            - merged
        rejectReason:
          type:
            - string
            - "null"
        resultPointId:
          anyOf:
            - type: string
              format: uuid
              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
            - type: "null"
        version:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
        decidedAt:
          anyOf:
            - type: string
              format: date-time
              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
            - type: "null"
      required:
        - id
        - userId
        - type
        - draft
        - contact
        - message
        - status
        - rejectReason
        - resultPointId
        - version
        - createdAt
        - decidedAt
    ThreadInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        userId:
          anyOf:
            - type: string
              format: uuid
              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
            - type: "null"
        subject:
          type: string
        messages:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
                pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              from:
                type: string
                enum:
                  - user
                  - team
              text:
                type: string
              at:
                type: string
                format: date-time
                pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
            required:
              - id
              - from
              - text
              - at
        status:
          type: string
          enum:
            - open
            - answered
        lastMessageAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
      required:
        - id
        - userId
        - subject
        - messages
        - status
        - lastMessageAt
    UserInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        email:
          type: string
        displayName:
          type: string
        isModerator:
          type: boolean
        units:
          type: string
          enum:
            - km
            - mi
        savedPointIds:
          type: array
          items:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        createdAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
      required:
        - id
        - email
        - displayName
        - isModerator
        - units
        - savedPointIds
        - createdAt
    Point:
      type: object
      properties:
        lat:
          type: number
          minimum: -90
          maximum: 90
        lng:
          type: number
          minimum: -180
          maximum: 180
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        category:
          type: string
          enum:
            - bikeShare
            - guardedParking
            - rack
            - repair
            - store
            - fuelAir
        name:
          type: string
        geohash:
          type: string
        address:
          type: string
        hours:
          type: string
        notes:
          type: string
        verified:
          type: boolean
        status:
          type: string
          enum:
            - active
            - retired
        source:
          type: string
          enum:
            - team
            - contribution
            - business
            - import
        createdBy:
          anyOf:
            - type: string
              format: uuid
              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
            - type: "null"
        updatedAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
        stationStatus:
          anyOf:
            - type: object
              properties:
                pointId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                bikesAvailable:
                  type: integer
                  minimum: 0
                  maximum: 9007199254740991
                docksAvailable:
                  anyOf:
                    - type: integer
                      minimum: 0
                      maximum: 9007199254740991
                    - type: "null"
                reportedAt:
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
              required:
                - pointId
                - bikesAvailable
                - docksAvailable
                - reportedAt
              additionalProperties: false
            - type: "null"
      required:
        - lat
        - lng
        - id
        - category
        - name
        - geohash
        - address
        - hours
        - notes
        - verified
        - status
        - source
        - updatedAt
        - stationStatus
      additionalProperties: false
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        userId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        pointId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        point:
          $ref: "#/components/schemas/Point"
        reason:
          type: string
          enum:
            - closed
            - wrongLocation
            - wrongInfo
            - duplicate
            - other
        comment:
          type: string
        status:
          type: string
          enum:
            - open
            - resolved
            - dismissed
        dismissReason:
          type:
            - string
            - "null"
        version:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
        decidedAt:
          anyOf:
            - type: string
              format: date-time
              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
            - type: "null"
      required:
        - id
        - userId
        - pointId
        - point
        - reason
        - comment
        - status
        - dismissReason
        - version
        - createdAt
        - decidedAt
      additionalProperties: false
    Submission:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        userId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        type:
          type: string
          enum:
            - newPoint
            - business
        draft:
          type: object
          properties:
            category:
              type: string
              enum:
                - bikeShare
                - guardedParking
                - rack
                - repair
                - store
                - fuelAir
            name:
              type: string
            lat:
              type: number
              minimum: -90
              maximum: 90
            lng:
              type: number
              minimum: -180
              maximum: 180
            address:
              type: string
            hours:
              type: string
            notes:
              type: string
          required:
            - category
            - name
            - lat
            - lng
            - address
            - hours
            - notes
          additionalProperties: false
        contact:
          type:
            - string
            - "null"
        message:
          type:
            - string
            - "null"
        status:
          type: string
          enum:
            - pending
            - approved
            - rejected
            - merged
        rejectReason:
          type:
            - string
            - "null"
        resultPointId:
          anyOf:
            - type: string
              format: uuid
              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
            - type: "null"
        version:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
        decidedAt:
          anyOf:
            - type: string
              format: date-time
              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
            - type: "null"
      required:
        - id
        - userId
        - type
        - draft
        - contact
        - message
        - status
        - rejectReason
        - resultPointId
        - version
        - createdAt
        - decidedAt
      additionalProperties: false
    Thread:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        userId:
          anyOf:
            - type: string
              format: uuid
              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
            - type: "null"
        subject:
          type: string
        messages:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
                pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              from:
                type: string
                enum:
                  - user
                  - team
              text:
                type: string
              at:
                type: string
                format: date-time
                pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
            required:
              - id
              - from
              - text
              - at
            additionalProperties: false
        status:
          type: string
          enum:
            - open
            - answered
        lastMessageAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
      required:
        - id
        - userId
        - subject
        - messages
        - status
        - lastMessageAt
      additionalProperties: false
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        email:
          type: string
        displayName:
          type: string
        isModerator:
          type: boolean
        units:
          type: string
          enum:
            - km
            - mi
        savedPointIds:
          type: array
          items:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
        createdAt:
          type: string
          format: date-time
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
      required:
        - id
        - email
        - displayName
        - isModerator
        - units
        - savedPointIds
        - createdAt
      additionalProperties: false
paths:
  /health:
    get:
      summary: Check the database and the routing graph
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  graphVersion:
                    type: string
                  isRestartPending:
                    type: boolean
                required:
                  - graphVersion
                  - isRestartPending
                additionalProperties: false
  /routes:
    post:
      summary: Plan up to three bicycle routes
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                origin:
                  type: object
                  properties:
                    lat:
                      type: number
                      minimum: -90
                      maximum: 90
                    lng:
                      type: number
                      minimum: -180
                      maximum: 180
                    headingDeg:
                      type: number
                      minimum: 0
                      maximum: 360
                  required:
                    - lat
                    - lng
                destination:
                  type: object
                  properties:
                    lat:
                      type: number
                      minimum: -90
                      maximum: 90
                    lng:
                      type: number
                      minimum: -180
                      maximum: 180
                  required:
                    - lat
                    - lng
                routingProfile:
                  type: string
                  enum:
                    - mostLanes
                    - balanced
                    - fastest
              required:
                - origin
                - destination
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  options:
                    maxItems: 3
                    type: array
                    items:
                      type: object
                      properties:
                        distanceM:
                          type: integer
                          minimum: 0
                          maximum: 9007199254740991
                        durationS:
                          type: integer
                          minimum: 0
                          maximum: 9007199254740991
                        polyline:
                          type: string
                        steps:
                          type: array
                          items:
                            type: object
                            properties:
                              lat:
                                type: number
                                minimum: -90
                                maximum: 90
                              lng:
                                type: number
                                minimum: -180
                                maximum: 180
                              text:
                                type: string
                              maneuverType:
                                type: string
                                enum:
                                  - depart
                                  - straight
                                  - slightLeft
                                  - left
                                  - sharpLeft
                                  - slightRight
                                  - right
                                  - sharpRight
                                  - uTurn
                                  - roundaboutClockwise
                                  - roundaboutCounterclockwise
                                  - ferry
                                  - stairs
                                  - arrive
                              startDistanceM:
                                type: number
                                minimum: 0
                            required:
                              - lat
                              - lng
                              - text
                              - maneuverType
                              - startDistanceM
                            additionalProperties: false
                        routingProfile:
                          type: string
                          enum:
                            - mostLanes
                            - balanced
                            - fastest
                        routeWarnings:
                          type: array
                          items:
                            type: string
                            enum:
                              - stairs
                              - ferry
                              - dismount
                      required:
                        - distanceM
                        - durationS
                        - polyline
                        - steps
                        - routingProfile
                        - routeWarnings
                      additionalProperties: false
                  noRouteReason:
                    type: string
                    enum:
                      - sameOriginAndDestination
                      - originOutsideCoverage
                      - destinationOutsideCoverage
                      - originFarFromNetwork
                      - destinationFarFromNetwork
                      - notConnected
                required:
                  - options
                additionalProperties: false
  /geocode:
    get:
      summary: Search for addresses, streets, places and points
      parameters:
        - schema:
            type: string
            minLength: 1
          in: query
          name: lat
          required: false
        - schema:
            type: string
            minLength: 1
          in: query
          name: lng
          required: false
        - schema:
            type: string
            maxLength: 200
          in: query
          name: q
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      properties:
                        lat:
                          type: number
                          minimum: -90
                          maximum: 90
                        lng:
                          type: number
                          minimum: -180
                          maximum: 180
                        label:
                          type: string
                        secondaryLabel:
                          type: string
                        resultType:
                          type: string
                          enum:
                            - address
                            - street
                            - district
                            - town
                            - station
                            - ferryTerminal
                            - park
                            - school
                            - shop
                            - food
                            - landmark
                            - bikeShare
                            - guardedParking
                            - rack
                            - repair
                            - store
                            - fuelAir
                      required:
                        - lat
                        - lng
                        - label
                        - secondaryLabel
                        - resultType
                      additionalProperties: false
                required:
                  - results
                additionalProperties: false
  /reverse:
    get:
      summary: Get the address nearest to a position
      parameters:
        - schema:
            type: string
            minLength: 1
          in: query
          name: lat
          required: true
        - schema:
            type: string
            minLength: 1
          in: query
          name: lng
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  address:
                    type:
                      - string
                      - "null"
                required:
                  - address
                additionalProperties: false
  /lanes:
    get:
      summary: List the lanes in a bounding box, joined and simplified to suit its size
      parameters:
        - schema:
            type: string
            maxLength: 120
          in: query
          name: bbox
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  lanes:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - path
                            - lane
                            - signedRoute
                        coords:
                          type: array
                          items:
                            type: array
                            prefixItems:
                              - type: number
                              - type: number
                            items: false
                            minItems: 2
                            maxItems: 2
                        geohash:
                          type: string
                        name:
                          type: string
                      required:
                        - id
                        - kind
                        - coords
                        - geohash
                      additionalProperties: false
                  isTruncated:
                    type: boolean
                required:
                  - lanes
                  - isTruncated
                additionalProperties: false
  /lanes/corridor:
    post:
      summary: List every lane segment near the given routes, at full detail
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                polylines:
                  minItems: 1
                  maxItems: 3
                  type: array
                  items:
                    type: string
                    maxLength: 80000
                    pattern: ^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])+$
              required:
                - polylines
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  lanes:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - path
                            - lane
                            - signedRoute
                        coords:
                          type: array
                          items:
                            type: array
                            prefixItems:
                              - type: number
                              - type: number
                            items: false
                            minItems: 2
                            maxItems: 2
                        geohash:
                          type: string
                        name:
                          type: string
                      required:
                        - id
                        - kind
                        - coords
                        - geohash
                      additionalProperties: false
                required:
                  - lanes
                additionalProperties: false
  /points:
    get:
      summary: List the active points in a bounding box, or an evenly spread sample
      parameters:
        - schema:
            type: string
            maxLength: 120
          in: query
          name: bbox
          required: true
        - schema:
            default: ""
            type: string
            maxLength: 120
          in: query
          name: categories
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  points:
                    type: array
                    items:
                      $ref: "#/components/schemas/Point"
                  isTruncated:
                    type: boolean
                required:
                  - points
                  - isTruncated
                additionalProperties: false
  /points/{id}:
    get:
      summary: Get one point, active or retired
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Point"
  /auth/codes:
    post:
      summary: Mail a sign-in code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  pattern: ^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$
              required:
                - email
      responses:
        "204":
          description: Default Response
  /auth/sessions:
    post:
      summary: Sign in with a code; the first sign-in creates the account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  pattern: ^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$
                code:
                  type: string
                  pattern: ^\d{6}$
                units:
                  type: string
                  enum:
                    - km
                    - mi
              required:
                - email
                - code
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{32,128}$
          in: header
          name: guest-token
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                  user:
                    $ref: "#/components/schemas/User"
                required:
                  - token
                  - user
                additionalProperties: false
  /auth/sessions/current:
    delete:
      summary: Sign out
      security: &a1
        - bearerToken: []
      responses:
        "204":
          description: Default Response
  /me:
    get:
      summary: Get the signed-in user
      security: *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
    patch:
      summary: Change the display name, the units or the saved points
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                  minLength: 1
                  maxLength: 50
                units:
                  type: string
                  enum:
                    - km
                    - mi
                savedPointIds:
                  maxItems: 1000
                  type: array
                  items:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
      security: *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
    delete:
      summary: Delete the account; its approved points stay
      security: *a1
      responses:
        "204":
          description: Default Response
  /me/saved-points:
    get:
      summary: List the saved points, last saved first
      security: *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  points:
                    type: array
                    items:
                      $ref: "#/components/schemas/Point"
                required:
                  - points
                additionalProperties: false
  /me/saved-points/{id}:
    put:
      summary: Save a point
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a1
      responses:
        "204":
          description: Default Response
    delete:
      summary: Remove a point from the saved points
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a1
      responses:
        "204":
          description: Default Response
  /submissions:
    post:
      summary: Submit a new point or a business listing
      requestBody:
        required: true
        content:
          application/json:
            schema:
              oneOf:
                - type: object
                  properties:
                    type:
                      type: string
                      enum:
                        - newPoint
                    draft:
                      type: object
                      properties:
                        lat:
                          type: number
                          minimum: -90
                          maximum: 90
                        lng:
                          type: number
                          minimum: -180
                          maximum: 180
                        category:
                          type: string
                          enum:
                            - bikeShare
                            - guardedParking
                            - rack
                            - repair
                            - store
                            - fuelAir
                        name:
                          type: string
                          minLength: 2
                          maxLength: 80
                        address:
                          default: ""
                          type: string
                          minLength: 0
                          maxLength: 200
                        hours:
                          default: ""
                          type: string
                          minLength: 0
                          maxLength: 200
                        notes:
                          default: ""
                          type: string
                          minLength: 0
                          maxLength: 500
                      required:
                        - lat
                        - lng
                        - category
                        - name
                    contact:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 254
                        - type: "null"
                    message:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 2000
                        - type: "null"
                    duplicateConfirmed:
                      type: boolean
                  required:
                    - type
                    - draft
                - type: object
                  properties:
                    type:
                      type: string
                      enum:
                        - business
                    draft:
                      type: object
                      properties:
                        lat:
                          type: number
                          minimum: -90
                          maximum: 90
                        lng:
                          type: number
                          minimum: -180
                          maximum: 180
                        category:
                          type: string
                          enum:
                            - bikeShare
                            - guardedParking
                            - rack
                            - repair
                            - store
                            - fuelAir
                        name:
                          type: string
                          minLength: 2
                          maxLength: 80
                        address:
                          default: ""
                          type: string
                          minLength: 0
                          maxLength: 200
                        hours:
                          default: ""
                          type: string
                          minLength: 0
                          maxLength: 200
                        notes:
                          default: ""
                          type: string
                          minLength: 0
                          maxLength: 500
                      required:
                        - lat
                        - lng
                        - category
                        - name
                    contact:
                      type: string
                      minLength: 0
                      maxLength: 254
                    message:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 2000
                        - type: "null"
                    duplicateConfirmed:
                      type: boolean
                  required:
                    - type
                    - draft
                    - contact
      parameters:
        - schema:
            type: string
            pattern: ^[ -~]{1,255}$
          in: header
          name: idempotency-key
          required: false
      security: *a1
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
    get:
      summary: List the user's submissions, newest first
      security: *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  submissions:
                    type: array
                    items:
                      $ref: "#/components/schemas/Submission"
                required:
                  - submissions
                additionalProperties: false
  /submissions/{id}:
    patch:
      summary: Edit a pending submission
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                draft:
                  type: object
                  properties:
                    lat:
                      type: number
                      minimum: -90
                      maximum: 90
                    lng:
                      type: number
                      minimum: -180
                      maximum: 180
                    category:
                      type: string
                      enum:
                        - bikeShare
                        - guardedParking
                        - rack
                        - repair
                        - store
                        - fuelAir
                    name:
                      type: string
                      minLength: 2
                      maxLength: 80
                    address:
                      type: string
                      minLength: 0
                      maxLength: 200
                    hours:
                      type: string
                      minLength: 0
                      maxLength: 200
                    notes:
                      type: string
                      minLength: 0
                      maxLength: 500
                contact:
                  anyOf:
                    - type: string
                      minLength: 0
                      maxLength: 254
                    - type: "null"
                message:
                  anyOf:
                    - type: string
                      minLength: 0
                      maxLength: 2000
                    - type: "null"
                duplicateConfirmed:
                  type: boolean
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
    delete:
      summary: Delete a pending submission
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a1
      responses:
        "204":
          description: Default Response
  /reports:
    post:
      summary: Report a problem with a point
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  enum:
                    - closed
                    - wrongLocation
                    - wrongInfo
                    - duplicate
                    - other
                comment:
                  default: ""
                  type: string
                  minLength: 0
                  maxLength: 300
                pointId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              required:
                - reason
                - pointId
      parameters:
        - schema:
            type: string
            pattern: ^[ -~]{1,255}$
          in: header
          name: idempotency-key
          required: false
      security: *a1
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
    get:
      summary: List the user's reports, newest first
      security: *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  reports:
                    type: array
                    items:
                      $ref: "#/components/schemas/Report"
                required:
                  - reports
                additionalProperties: false
  /reports/{id}:
    patch:
      summary: Edit an open report
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  enum:
                    - closed
                    - wrongLocation
                    - wrongInfo
                    - duplicate
                    - other
                comment:
                  type: string
                  minLength: 0
                  maxLength: 300
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
    delete:
      summary: Delete an open report
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a1
      responses:
        "204":
          description: Default Response
  /threads:
    post:
      summary: Start a thread; a caller without a token gets one in the Guest-Token
        header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                subject:
                  type: string
                  minLength: 1
                  maxLength: 120
                text:
                  type: string
                  minLength: 10
                  maxLength: 2000
              required:
                - subject
                - text
      parameters:
        - schema:
            type: string
            pattern: ^[ -~]{1,255}$
          in: header
          name: idempotency-key
          required: false
      security:
        - bearerToken: []
        - guestToken: []
        - {}
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
    get:
      summary: List the sender's threads, latest activity first
      security: &a2
        - bearerToken: []
        - guestToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  threads:
                    type: array
                    items:
                      $ref: "#/components/schemas/Thread"
                required:
                  - threads
                additionalProperties: false
  /threads/{id}:
    get:
      summary: Get one of the sender's threads
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a2
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
    patch:
      summary: Edit the subject or first message of an unanswered thread
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                subject:
                  type: string
                  minLength: 1
                  maxLength: 120
                text:
                  type: string
                  minLength: 10
                  maxLength: 2000
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a2
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
    delete:
      summary: Delete a thread
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a2
      responses:
        "204":
          description: Default Response
  /threads/{id}/messages:
    post:
      summary: Reply in a thread, which opens it again
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 2000
              required:
                - text
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            pattern: ^[ -~]{1,255}$
          in: header
          name: idempotency-key
          required: false
      security: *a2
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  from:
                    type: string
                    enum:
                      - user
                      - team
                  text:
                    type: string
                  at:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                required:
                  - id
                  - from
                  - text
                  - at
                additionalProperties: false
  /threads/{id}/messages/{messageId}:
    patch:
      summary: Edit an unanswered reply
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 2000
              required:
                - text
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: messageId
          required: true
      security: *a2
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  from:
                    type: string
                    enum:
                      - user
                      - team
                  text:
                    type: string
                  at:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                required:
                  - id
                  - from
                  - text
                  - at
                additionalProperties: false
    delete:
      summary: Delete an unanswered reply
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: messageId
          required: true
      security: *a2
      responses:
        "204":
          description: Default Response
  /moderation/queue:
    get:
      summary: List the pending submissions and open reports, oldest first
      parameters:
        - schema:
            type: string
            minLength: 1
          in: query
          name: limit
          required: false
        - schema:
            type: string
          in: query
          name: cursor
          required: false
      security: &a3
        - bearerToken:
            - moderator
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  totalCount:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  nextCursor:
                    type:
                      - string
                      - "null"
                  items:
                    type: array
                    items:
                      oneOf:
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                            userId:
                              type: string
                              format: uuid
                              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                            type:
                              type: string
                              enum:
                                - newPoint
                                - business
                            draft:
                              type: object
                              properties:
                                category:
                                  type: string
                                  enum:
                                    - bikeShare
                                    - guardedParking
                                    - rack
                                    - repair
                                    - store
                                    - fuelAir
                                name:
                                  type: string
                                lat:
                                  type: number
                                  minimum: -90
                                  maximum: 90
                                lng:
                                  type: number
                                  minimum: -180
                                  maximum: 180
                                address:
                                  type: string
                                hours:
                                  type: string
                                notes:
                                  type: string
                              required:
                                - category
                                - name
                                - lat
                                - lng
                                - address
                                - hours
                                - notes
                              additionalProperties: false
                            contact:
                              type:
                                - string
                                - "null"
                            message:
                              type:
                                - string
                                - "null"
                            status:
                              type: string
                              enum:
                                - pending
                                - approved
                                - rejected
                                - merged
                            rejectReason:
                              type:
                                - string
                                - "null"
                            resultPointId:
                              anyOf:
                                - type: string
                                  format: uuid
                                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                                - type: "null"
                            version:
                              type: integer
                              minimum: -9007199254740991
                              maximum: 9007199254740991
                            createdAt:
                              type: string
                              format: date-time
                              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                            decidedAt:
                              anyOf:
                                - type: string
                                  format: date-time
                                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                                - type: "null"
                            authorName:
                              type: string
                            nearbyPoints:
                              type: array
                              items:
                                $ref: "#/components/schemas/Point"
                          required:
                            - id
                            - userId
                            - type
                            - draft
                            - contact
                            - message
                            - status
                            - rejectReason
                            - resultPointId
                            - version
                            - createdAt
                            - decidedAt
                            - authorName
                            - nearbyPoints
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                            userId:
                              type: string
                              format: uuid
                              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                            pointId:
                              type: string
                              format: uuid
                              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                            point:
                              $ref: "#/components/schemas/Point"
                            reason:
                              type: string
                              enum:
                                - closed
                                - wrongLocation
                                - wrongInfo
                                - duplicate
                                - other
                            comment:
                              type: string
                            status:
                              type: string
                              enum:
                                - open
                                - resolved
                                - dismissed
                            dismissReason:
                              type:
                                - string
                                - "null"
                            version:
                              type: integer
                              minimum: -9007199254740991
                              maximum: 9007199254740991
                            createdAt:
                              type: string
                              format: date-time
                              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                            decidedAt:
                              anyOf:
                                - type: string
                                  format: date-time
                                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                                - type: "null"
                            type:
                              type: string
                              enum:
                                - report
                            authorName:
                              type: string
                            nearbyPoints:
                              type: array
                              items:
                                $ref: "#/components/schemas/Point"
                          required:
                            - id
                            - userId
                            - pointId
                            - point
                            - reason
                            - comment
                            - status
                            - dismissReason
                            - version
                            - createdAt
                            - decidedAt
                            - type
                            - authorName
                            - nearbyPoints
                          additionalProperties: false
                required:
                  - totalCount
                  - nextCursor
                  - items
                additionalProperties: false
  /moderation/submissions/{id}:
    get:
      summary: Get a submission, with the points near it
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  userId:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  type:
                    type: string
                    enum:
                      - newPoint
                      - business
                  draft:
                    type: object
                    properties:
                      category:
                        type: string
                        enum:
                          - bikeShare
                          - guardedParking
                          - rack
                          - repair
                          - store
                          - fuelAir
                      name:
                        type: string
                      lat:
                        type: number
                        minimum: -90
                        maximum: 90
                      lng:
                        type: number
                        minimum: -180
                        maximum: 180
                      address:
                        type: string
                      hours:
                        type: string
                      notes:
                        type: string
                    required:
                      - category
                      - name
                      - lat
                      - lng
                      - address
                      - hours
                      - notes
                    additionalProperties: false
                  contact:
                    type:
                      - string
                      - "null"
                  message:
                    type:
                      - string
                      - "null"
                  status:
                    type: string
                    enum:
                      - pending
                      - approved
                      - rejected
                      - merged
                  rejectReason:
                    type:
                      - string
                      - "null"
                  resultPointId:
                    anyOf:
                      - type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      - type: "null"
                  version:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  createdAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                  decidedAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                      - type: "null"
                  authorName:
                    type: string
                  nearbyPoints:
                    type: array
                    items:
                      $ref: "#/components/schemas/Point"
                required:
                  - id
                  - userId
                  - type
                  - draft
                  - contact
                  - message
                  - status
                  - rejectReason
                  - resultPointId
                  - version
                  - createdAt
                  - decidedAt
                  - authorName
                  - nearbyPoints
                additionalProperties: false
  /moderation/reports/{id}:
    get:
      summary: Get a report, with the points near it
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  userId:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  pointId:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  point:
                    $ref: "#/components/schemas/Point"
                  reason:
                    type: string
                    enum:
                      - closed
                      - wrongLocation
                      - wrongInfo
                      - duplicate
                      - other
                  comment:
                    type: string
                  status:
                    type: string
                    enum:
                      - open
                      - resolved
                      - dismissed
                  dismissReason:
                    type:
                      - string
                      - "null"
                  version:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  createdAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                  decidedAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                      - type: "null"
                  type:
                    type: string
                    enum:
                      - report
                  authorName:
                    type: string
                  nearbyPoints:
                    type: array
                    items:
                      $ref: "#/components/schemas/Point"
                required:
                  - id
                  - userId
                  - pointId
                  - point
                  - reason
                  - comment
                  - status
                  - dismissReason
                  - version
                  - createdAt
                  - decidedAt
                  - type
                  - authorName
                  - nearbyPoints
                additionalProperties: false
  /moderation/submissions/{id}/approve:
    post:
      summary: Approve a submission, which creates its point
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expectedVersion:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                draft:
                  type: object
                  properties:
                    lat:
                      type: number
                      minimum: -90
                      maximum: 90
                    lng:
                      type: number
                      minimum: -180
                      maximum: 180
                    category:
                      type: string
                      enum:
                        - bikeShare
                        - guardedParking
                        - rack
                        - repair
                        - store
                        - fuelAir
                    name:
                      type: string
                      minLength: 2
                      maxLength: 80
                    address:
                      type: string
                      minLength: 0
                      maxLength: 200
                    hours:
                      type: string
                      minLength: 0
                      maxLength: 200
                    notes:
                      type: string
                      minLength: 0
                      maxLength: 500
                verified:
                  type: boolean
              required:
                - expectedVersion
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
  /moderation/submissions/{id}/reject:
    post:
      summary: Reject a submission with a reason
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expectedVersion:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                reason:
                  type: string
                  minLength: 1
                  maxLength: 300
              required:
                - expectedVersion
                - reason
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
  /moderation/submissions/{id}/merge:
    post:
      summary: Merge a submission into an existing point
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expectedVersion:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                pointId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                draft:
                  type: object
                  properties:
                    lat:
                      type: number
                      minimum: -90
                      maximum: 90
                    lng:
                      type: number
                      minimum: -180
                      maximum: 180
                    category:
                      type: string
                      enum:
                        - bikeShare
                        - guardedParking
                        - rack
                        - repair
                        - store
                        - fuelAir
                    name:
                      type: string
                      minLength: 1
                      maxLength: 80
                    address:
                      type: string
                      minLength: 0
                      maxLength: 200
                    hours:
                      type: string
                      minLength: 0
                      maxLength: 200
                    notes:
                      type: string
                      minLength: 0
                      maxLength: 500
              required:
                - expectedVersion
                - pointId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
  /moderation/reports/{id}/resolve:
    post:
      summary: Resolve a report by editing or retiring its point
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expectedVersion:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                pointUpdate:
                  type: object
                  properties:
                    lat:
                      type: number
                      minimum: -90
                      maximum: 90
                    lng:
                      type: number
                      minimum: -180
                      maximum: 180
                    category:
                      type: string
                      enum:
                        - bikeShare
                        - guardedParking
                        - rack
                        - repair
                        - store
                        - fuelAir
                    name:
                      type: string
                      minLength: 2
                      maxLength: 80
                    address:
                      type: string
                      minLength: 0
                      maxLength: 200
                    hours:
                      type: string
                      minLength: 0
                      maxLength: 200
                    notes:
                      type: string
                      minLength: 0
                      maxLength: 500
                    verified:
                      type: boolean
                    status:
                      type: string
                      enum:
                        - active
                        - retired
              required:
                - expectedVersion
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
  /moderation/reports/{id}/dismiss:
    post:
      summary: Dismiss a report with a reason
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expectedVersion:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                reason:
                  type: string
                  minLength: 1
                  maxLength: 300
              required:
                - expectedVersion
                - reason
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
  /moderation/reports/{id}/merge:
    post:
      summary: Resolve a report by merging its point into another
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expectedVersion:
                  type: integer
                  minimum: -9007199254740991
                  maximum: 9007199254740991
                pointId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                draft:
                  type: object
                  properties:
                    lat:
                      type: number
                      minimum: -90
                      maximum: 90
                    lng:
                      type: number
                      minimum: -180
                      maximum: 180
                    category:
                      type: string
                      enum:
                        - bikeShare
                        - guardedParking
                        - rack
                        - repair
                        - store
                        - fuelAir
                    name:
                      type: string
                      minLength: 1
                      maxLength: 80
                    address:
                      type: string
                      minLength: 0
                      maxLength: 200
                    hours:
                      type: string
                      minLength: 0
                      maxLength: 200
                    notes:
                      type: string
                      minLength: 0
                      maxLength: 500
              required:
                - expectedVersion
                - pointId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
  /moderation/points/{id}:
    patch:
      summary: Edit, verify or retire a point
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                lat:
                  type: number
                  minimum: -90
                  maximum: 90
                lng:
                  type: number
                  minimum: -180
                  maximum: 180
                category:
                  type: string
                  enum:
                    - bikeShare
                    - guardedParking
                    - rack
                    - repair
                    - store
                    - fuelAir
                name:
                  type: string
                  minLength: 2
                  maxLength: 80
                address:
                  type: string
                  minLength: 0
                  maxLength: 200
                hours:
                  type: string
                  minLength: 0
                  maxLength: 200
                notes:
                  type: string
                  minLength: 0
                  maxLength: 500
                verified:
                  type: boolean
                status:
                  type: string
                  enum:
                    - active
                    - retired
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Point"
  /moderation/threads:
    get:
      summary: List the open or the answered threads of all senders
      parameters:
        - schema:
            type: string
            minLength: 1
          in: query
          name: limit
          required: false
        - schema:
            type: string
          in: query
          name: cursor
          required: false
        - schema:
            default: open
            type: string
            enum:
              - open
              - answered
          in: query
          name: status
          required: false
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  totalCount:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  nextCursor:
                    type:
                      - string
                      - "null"
                  threads:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                        userId:
                          anyOf:
                            - type: string
                              format: uuid
                              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                            - type: "null"
                        subject:
                          type: string
                        messages:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                                format: uuid
                                pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                              from:
                                type: string
                                enum:
                                  - user
                                  - team
                              text:
                                type: string
                              at:
                                type: string
                                format: date-time
                                pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                            required:
                              - id
                              - from
                              - text
                              - at
                            additionalProperties: false
                        status:
                          type: string
                          enum:
                            - open
                            - answered
                        lastMessageAt:
                          type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                        authorName:
                          type:
                            - string
                            - "null"
                      required:
                        - id
                        - userId
                        - subject
                        - messages
                        - status
                        - lastMessageAt
                        - authorName
                      additionalProperties: false
                required:
                  - totalCount
                  - nextCursor
                  - threads
                additionalProperties: false
  /moderation/threads/{id}:
    get:
      summary: Get a thread of any sender
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  userId:
                    anyOf:
                      - type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      - type: "null"
                  subject:
                    type: string
                  messages:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                        from:
                          type: string
                          enum:
                            - user
                            - team
                        text:
                          type: string
                        at:
                          type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                      required:
                        - id
                        - from
                        - text
                        - at
                      additionalProperties: false
                  status:
                    type: string
                    enum:
                      - open
                      - answered
                  lastMessageAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                  authorName:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - userId
                  - subject
                  - messages
                  - status
                  - lastMessageAt
                  - authorName
                additionalProperties: false
  /moderation/threads/{id}/messages:
    post:
      summary: Answer a thread
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 2000
              required:
                - text
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            pattern: ^[ -~]{1,255}$
          in: header
          name: idempotency-key
          required: false
      security: *a3
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  from:
                    type: string
                    enum:
                      - user
                      - team
                  text:
                    type: string
                  at:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$
                required:
                  - id
                  - from
                  - text
                  - at
                additionalProperties: false
