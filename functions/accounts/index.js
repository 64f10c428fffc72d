import { ROLES } from '../domain/catalog.js';
import { registerUserSchema, requestDeletionSchema } from '../domain/schemas/accounts.js';
import { ANY_SIGNED_IN_USER } from '../runtime/authorizeCaller.js';
import { processDeletions } from './processDeletions.js';
import { registerUser } from './registerUser.js';
import { requestDeletion } from './requestDeletion.js';

export function defineAccountFunctions({ defineCallable, defineJob }) {
  return {
    processDeletions: defineJob('every 1 minutes', processDeletions),
    registerUser: defineCallable(ANY_SIGNED_IN_USER, registerUserSchema, registerUser),
    requestDeletion: defineCallable(ROLES, requestDeletionSchema, requestDeletion),
  };
}
