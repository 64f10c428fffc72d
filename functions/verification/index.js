import {
  getDocumentUrlSchema,
  rejectProviderSchema,
  removeDocumentSchema,
  reviewDocumentSchema,
  setTickSchema,
  submitVerificationSchema,
} from '../domain/schemas/verification.js';
import { expireCertificates } from './expireCertificates.js';
import { getDocumentUrl } from './getDocumentUrl.js';
import { rejectProvider } from './rejectProvider.js';
import { removeDocument } from './removeDocument.js';
import { reviewDocument } from './reviewDocument.js';
import { setTick } from './setTick.js';
import { submitVerification } from './submitVerification.js';

export function defineVerificationFunctions({ defineCallable, defineJob }) {
  return {
    submitVerification: defineCallable(['pro'], submitVerificationSchema, submitVerification),
    removeDocument: defineCallable(['pro'], removeDocumentSchema, removeDocument),
    getDocumentUrl: defineCallable(['pro', 'verifier'], getDocumentUrlSchema, getDocumentUrl),
    reviewDocument: defineCallable(['verifier'], reviewDocumentSchema, reviewDocument),
    setTick: defineCallable(['verifier'], setTickSchema, setTick),
    rejectProvider: defineCallable(['verifier'], rejectProviderSchema, rejectProvider),
    expireCertificates: defineJob('0 * * * *', expireCertificates),
  };
}
