import type { SwaggerOptions } from '@fastify/swagger';
import {
  GUEST_TOKEN_HEADER,
  pointSchema,
  reportSchema,
  submissionSchema,
  threadSchema,
  userSchema,
} from '@pedalane/core';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Entities that the document defines once and refers to by name. */
const schemaRegistry = z
  .registry<{ id?: string }>()
  .add(pointSchema, { id: 'Point' })
  .add(reportSchema, { id: 'Report' })
  .add(submissionSchema, { id: 'Submission' })
  .add(threadSchema, { id: 'Thread' })
  .add(userSchema, { id: 'User' });

export const openApiOptions: SwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Pedalane API', version: '1' },
    components: {
      securitySchemes: {
        bearerToken: { type: 'http', scheme: 'bearer' },
        guestToken: { type: 'apiKey', in: 'header', name: GUEST_TOKEN_HEADER },
      },
    },
  },
  transform: createJsonSchemaTransform({ schemaRegistry }),
  transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
};
