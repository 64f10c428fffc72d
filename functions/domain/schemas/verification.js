import { object } from 'yup';

import { DOCUMENT_KINDS } from '../catalog.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { booleanSchema, createEnumSchema, createTextSchema, dateSchema, idSchema } from './fields.js';

export const MAX_REASON_LENGTH = 500;

const IMAGE_KINDS = ['photo', 'cover'];

const reasonSchema = createTextSchema(MAX_REASON_LENGTH);

export const certificateSchema = object({
  issuer: createTextSchema(MAX_NAME_LENGTH).required(),
  number: createTextSchema(MAX_NAME_LENGTH).required(),
  expiresOn: dateSchema.required(),
});

export const uploadMediaSchema = object({ kind: createEnumSchema([...DOCUMENT_KINDS, ...IMAGE_KINDS]).required() });

export const removeImageSchema = object({ kind: createEnumSchema(IMAGE_KINDS).required() });

export const submitVerificationSchema = object({});

export const getDocumentUrlSchema = object({ documentId: idSchema.required() });

export const removeDocumentSchema = object({ documentId: idSchema.required() });

export const reviewDocumentSchema = object({
  documentId: idSchema.required(),
  decision: createEnumSchema(['approved', 'rejected']).required(),
  reason: reasonSchema.when('decision', {
    is: 'rejected',
    then: (schema) => schema.required(),
    otherwise: (schema) => schema.nullable(),
  }),
  // The callable protocol encodes an undefined field as null.
  certificate: certificateSchema.nullable().default(null),
});

export const setTickSchema = object({ providerId: idSchema.required(), ticked: booleanSchema.required() });

export const rejectProviderSchema = object({ providerId: idSchema.required(), reason: reasonSchema.required() });
