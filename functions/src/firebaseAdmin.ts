import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

/** The profile of the user. All data of the user is in its subcollections. */
export function getUserDocument(userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}
