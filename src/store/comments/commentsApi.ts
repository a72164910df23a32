import {type Comment} from '../../entities/comment';
import {type Page} from '../../entities/paging';
import {buildCommentList, type CommentFilter} from '../../services/comments';
import {fetchPage, watchFirstPage} from '../../services/firestorePages';
import {api} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {defineDeletionCheck, definePagedQuery, type DeletionCheck} from '../queries/pagedQuery';

const commentsApi = api.injectEndpoints({
    endpoints: build => ({
        getNewestComments: build.query(
            defineLiveQuery<Page<Comment>, CommentFilter>((filter, observer, {firebase}) =>
                watchFirstPage(buildCommentList(firebase, filter), observer),
            ),
        ),
        getOlderComments: build.infiniteQuery(
            definePagedQuery<Comment, CommentFilter>((filter, cursor, {firebase}) =>
                fetchPage(buildCommentList(firebase, filter), cursor),
            ),
        ),
        getDeletedCommentIds: build.query<string[], DeletionCheck<CommentFilter>>(
            defineDeletionCheck((filter, {firebase}) => buildCommentList(firebase, filter)),
        ),
    }),
});

export const commentEndpoints = {
    getNewestPage: commentsApi.endpoints.getNewestComments,
    getOlderPages: commentsApi.endpoints.getOlderComments,
    getDeletedIds: commentsApi.endpoints.getDeletedCommentIds,
};
