import {type DocumentData, type Firestore, type Query} from 'firebase-admin/firestore';
import {type Author} from '../../../src/entities/profile';

/** The function that removes a deleted user from a collection. */
type DeletionStep = 'closeAccount' | 'endMemberships' | 'purgeSubmissions' | 'purgeCooks' | 'purgeAccount';

interface UserCollection {
    query: Query;
    userIdField: string;
    /** Returns the fields that the documents copy from the profile. Absent when they copy none. */
    getCopiedFields?: (author: Author) => DocumentData;
    deletionStep: DeletionStep;
}

interface AuthorUpdate {
    query: Query;
    fields: DocumentData;
}

const AUTHOR_FIELDS = {
    userIdField: 'user_id',
    getCopiedFields: ({display_name, avatar_url}: Author): DocumentData => ({display_name, avatar_url}),
};

/**
 * Lists every collection whose documents name a person in a field. Rename and account deletion both work from this
 * list, so a new such collection belongs here, and in `suspendAccount` if others can read it. A collection group needs
 * an index on its `userIdField`.
 */
function listUserCollections(firestore: Firestore): UserCollection[] {
    return [
        {query: firestore.collectionGroup('presence'), ...AUTHOR_FIELDS, deletionStep: 'closeAccount'},
        {query: firestore.collectionGroup('comments'), ...AUTHOR_FIELDS, deletionStep: 'closeAccount'},
        {query: firestore.collectionGroup('step_notes'), ...AUTHOR_FIELDS, deletionStep: 'closeAccount'},
        {query: firestore.collectionGroup('blocked_users'), ...AUTHOR_FIELDS, deletionStep: 'closeAccount'},
        {query: firestore.collectionGroup('join_requests'), ...AUTHOR_FIELDS, deletionStep: 'closeAccount'},
        {query: firestore.collectionGroup('reactions'), userIdField: 'user_id', deletionStep: 'closeAccount'},
        {
            query: firestore.collectionGroup('notifications'),
            userIdField: 'actor_id',
            getCopiedFields: author => ({actor_name: author.display_name, actor_avatar_url: author.avatar_url}),
            deletionStep: 'closeAccount',
        },
        {query: firestore.collectionGroup('members'), ...AUTHOR_FIELDS, deletionStep: 'endMemberships'},
        {
            query: firestore.collection('groups'),
            userIdField: 'owner_id',
            getCopiedFields: author => ({owner_name: author.display_name}),
            deletionStep: 'endMemberships',
        },
        {query: firestore.collection('submissions'), ...AUTHOR_FIELDS, deletionStep: 'purgeSubmissions'},
        {query: firestore.collection('cooks'), userIdField: 'user_id', deletionStep: 'purgeCooks'},
        {query: firestore.collection('reports'), userIdField: 'reporter_id', deletionStep: 'purgeAccount'},
        {query: firestore.collection('reports'), userIdField: 'author_id', deletionStep: 'purgeAccount'},
    ];
}

/** Lists the queries for the documents that name `userId` and that `deletionStep` deletes. */
export function listDeletionQueries(firestore: Firestore, userId: string, deletionStep: DeletionStep): Query[] {
    return listUserCollections(firestore)
        .filter(collection => collection.deletionStep === deletionStep)
        .map(({query, userIdField}) => query.where(userIdField, '==', userId));
}

/** Lists the updates that set every copy of the name and avatar of `author`. */
export function listAuthorUpdates(firestore: Firestore, author: Author): AuthorUpdate[] {
    return listUserCollections(firestore).flatMap(({query, userIdField, getCopiedFields}) =>
        getCopiedFields === undefined
            ? []
            : [{query: query.where(userIdField, '==', author.user_id), fields: getCopiedFields(author)}],
    );
}
