import { registerUserSchema } from '../domain/schemas/accounts.js';
import { ANY_SIGNED_IN_USER } from '../runtime/authorizeCaller.js';
import { registerUser } from './registerUser.js';

export function defineAccountFunctions({ defineCallable }) {
  return {
    registerUser: defineCallable(ANY_SIGNED_IN_USER, registerUserSchema, registerUser),
  };
}
