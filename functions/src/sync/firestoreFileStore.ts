import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { FilePart, FileStore } from './types';

export function createFirestoreFileStore(userDocument: DocumentReference): FileStore {
  function getPartCollection(fileId: string): CollectionReference<FilePart> {
    return userDocument
      .collection('files')
      .doc(fileId)
      .collection('parts') as CollectionReference<FilePart>;
  }

  return {
    async putPart(fileId, part) {
      await getPartCollection(fileId)
        .doc(`${part.endOffset - part.bytes.length}-${part.endOffset}`)
        .set(part);
    },
    async listParts(fileId, afterOffset, maxOffset) {
      const { docs } = await getPartCollection(fileId)
        .orderBy('endOffset')
        .startAfter(afterOffset)
        .endAt(maxOffset)
        .get();
      return docs.map(snapshot => snapshot.data());
    },
    async getLastPart(fileId) {
      const { docs } = await getPartCollection(fileId).orderBy('endOffset', 'desc').limit(1).get();
      return docs.at(0)?.data();
    },
    removeFile: fileId => userDocument.firestore.recursiveDelete(getPartCollection(fileId)),
  };
}
