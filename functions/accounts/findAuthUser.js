/** Returns the Auth record of `uid`, or null if it is deleted. */
export async function findAuthUser(auth, uid) {
  const { users } = await auth.getUsers([{ uid }]);
  return users[0] ?? null;
}
