import { arrayRemove, arrayUnion, deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

/** The profile, offer and waiting-list writes that the rules allow a document's owner. */
export function createWriteApi({ auth, db, connection: { awaitRequest } }) {
  const getOwnReference = (collectionName) => doc(db, collectionName, auth.currentUser.uid);
  const getWaitlistReference = (providerId) => doc(db, 'waitlist', `${providerId}_${auth.currentUser.uid}`);
  const updateUser = (fields) => awaitRequest(updateDoc(getOwnReference('users'), fields));

  return {
    updateUser,
    blockUser: (userId) => updateUser({ blockedUserIds: arrayUnion(userId) }),
    unblockUser: (userId) => updateUser({ blockedUserIds: arrayRemove(userId) }),
    updateProviderProfile: (fields) => awaitRequest(updateDoc(getOwnReference('providers'), fields)),

    /** Creates or updates an offer. The caller chooses `offerId`, so a retry does not create a second one. */
    saveOffer(offerId, fields) {
      const offer = { ...fields, providerId: auth.currentUser.uid };
      return awaitRequest(setDoc(doc(db, 'offers', offerId), offer, { merge: true }));
    },

    joinWaitlist(providerId) {
      const entry = { providerId, riderId: auth.currentUser.uid, createdAt: serverTimestamp(), notifiedAt: null };
      return awaitRequest(setDoc(getWaitlistReference(providerId), entry));
    },
    leaveWaitlist: (providerId) => awaitRequest(deleteDoc(getWaitlistReference(providerId))),
  };
}
