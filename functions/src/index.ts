import {join} from 'node:path';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineSecret} from 'firebase-functions/params';
import {functionsRegion} from '../../app.json';
import {defineDeleteAccount} from './accounts/deleteAccount';
import {definePurgeDeletedAccounts} from './accounts/purgeDeletedAccounts';
import {defineReportEmptyWeeks} from './challenges/emptyWeeks';
import {defineGetChallenge} from './challenges/getChallenge';
import {defineListChallenges} from './challenges/listChallenges';
import {defineAbandonStaleCooks} from './cooks/abandonStaleCooks';
import {defineDeleteStalePresence} from './cooks/deleteStalePresence';
import {defineGetPresencePage} from './cooks/getPresencePage';
import {defineUpdateStreak} from './cooks/updateStreak';
import {defineCompleteGroupCleanup} from './groups/cleanupJobs';
import {defineCreateGroup} from './groups/createGroup';
import {defineDeleteGroup} from './groups/deleteGroup';
import {defineGetGroupPreview} from './groups/getGroupPreview';
import {defineJoinGroup} from './groups/joinGroup';
import {defineAnswerJoinRequest, defineRequestToJoinGroup, defineWithdrawJoinRequest} from './groups/joinRequests';
import {defineLeaveGroup} from './groups/leaveGroup';
import {defineRegenerateInviteCode} from './groups/regenerateInviteCode';
import {defineRemoveGroupSubmission} from './groups/removeGroupSubmission';
import {defineRemoveMember} from './groups/removeMember';
import {defineSetGroupCookTime} from './groups/setGroupCookTime';
import {defineShowInvitation} from './groups/showInvitation';
import {defineSyncLatestSubmissions} from './groups/syncLatestSubmissions';
import {defineSyncMemberStreaks} from './groups/syncMemberStreaks';
import {defineTransferOwnership} from './groups/transferOwnership';
import {defineUpdateGroup} from './groups/updateGroup';
import {defineCountUsage} from './limits/countUsage';
import {defineCreateDownloadUrls} from './media/createDownloadUrls';
import {defineCreateUploadUrl} from './media/createUploadUrl';
import {defineDeleteMediaObject} from './media/deleteMediaObject';
import {defineDeleteOrphanedPhotos} from './media/deleteOrphanedPhotos';
import {MEDIA_SECRET_NAME, readMediaSettings} from './media/mediaSettings';
import {S3MediaClient} from './media/S3MediaClient';
import {
    defineSendJoinNotification,
    defineSendJoinRequestNotification,
    defineSyncCookTimeNotifications,
} from './notifications/groupNotifications';
import {createInboxPushSender} from './notifications/inboxPushSender';
import {defineSendReactionNotification} from './notifications/sendReactionNotification';
import {defineSendWeeklyNotifications} from './notifications/sendWeeklyNotifications';
import {defineSyncCommentNotification} from './notifications/syncCommentNotification';
import {defineSyncSubmissionNotifications} from './notifications/syncSubmissionNotifications';
import {defineCreateProfile} from './profiles/createProfile';
import {defineSyncAuthorName} from './profiles/syncAuthorName';
import {defineRemoveComment} from './reports/removeComment';
import {defineUpdateCommentCount, defineUpdateReactionCounts} from './submissions/counts';
import {defineCreateSubmission} from './submissions/createSubmission';
import {defineDeleteSubmission} from './submissions/deleteSubmission';
import {defineDiscardDraft} from './submissions/discardDraft';
import {defineUpdateSubmission} from './submissions/updateSubmission';

// An instance serves 80 requests at once. `maxInstances` bounds what a burst of requests or a trigger loop can cost.
setGlobalOptions({region: functionsRegion, maxInstances: 10, secrets: [defineSecret(MEDIA_SECRET_NAME)]});

const app = initializeApp();
const auth = getAuth(app);
const firestore = getFirestore(app);
const mediaClient = new S3MediaClient(readMediaSettings);
const pushSender = createInboxPushSender(firestore);

export const createProfile = defineCreateProfile(firestore, auth);
export const syncAuthorName = defineSyncAuthorName(firestore);
export const deleteAccount = defineDeleteAccount(firestore, auth);
export const purgeDeletedAccounts = definePurgeDeletedAccounts(firestore, auth, mediaClient);

export const listChallenges = defineListChallenges(firestore);
export const getChallenge = defineGetChallenge(firestore);
export const reportEmptyWeeks = defineReportEmptyWeeks(firestore);
export const updateStreak = defineUpdateStreak(firestore);
export const abandonStaleCooks = defineAbandonStaleCooks(firestore);
export const getPresencePage = defineGetPresencePage(firestore);
export const deleteStalePresence = defineDeleteStalePresence(firestore);

export const createGroup = defineCreateGroup(firestore);
export const showInvitation = defineShowInvitation(join(__dirname, '../invitation'));
export const getGroupPreview = defineGetGroupPreview(firestore);
export const joinGroup = defineJoinGroup(firestore);
export const regenerateInviteCode = defineRegenerateInviteCode(firestore);
export const updateGroup = defineUpdateGroup(firestore);
export const leaveGroup = defineLeaveGroup(firestore);
export const deleteGroup = defineDeleteGroup(firestore);
export const removeMember = defineRemoveMember(firestore);
export const transferOwnership = defineTransferOwnership(firestore);
export const requestToJoinGroup = defineRequestToJoinGroup(firestore);
export const withdrawJoinRequest = defineWithdrawJoinRequest(firestore);
export const answerJoinRequest = defineAnswerJoinRequest(firestore);
export const setGroupCookTime = defineSetGroupCookTime(firestore);
export const removeGroupSubmission = defineRemoveGroupSubmission(firestore);
export const syncMemberStreaks = defineSyncMemberStreaks(firestore);
export const syncLatestSubmissions = defineSyncLatestSubmissions(firestore);
export const completeGroupCleanup = defineCompleteGroupCleanup(firestore);

export const createUploadUrl = defineCreateUploadUrl(firestore, mediaClient);
export const createDownloadUrls = defineCreateDownloadUrls(firestore, mediaClient);
export const deleteMediaObject = defineDeleteMediaObject(firestore, mediaClient);
export const deleteOrphanedPhotos = defineDeleteOrphanedPhotos(firestore, mediaClient);

export const createSubmission = defineCreateSubmission(firestore, mediaClient);
export const updateSubmission = defineUpdateSubmission(firestore, mediaClient);
export const deleteSubmission = defineDeleteSubmission(firestore, mediaClient);
export const discardDraft = defineDiscardDraft(firestore, mediaClient);
export const removeComment = defineRemoveComment(firestore);
export const updateReactionCounts = defineUpdateReactionCounts(firestore);
export const updateCommentCount = defineUpdateCommentCount(firestore);

export const sendReactionNotification = defineSendReactionNotification(firestore, pushSender);
export const syncCommentNotification = defineSyncCommentNotification(firestore, pushSender);
export const syncSubmissionNotifications = defineSyncSubmissionNotifications(firestore, pushSender);
export const sendJoinNotification = defineSendJoinNotification(firestore, pushSender);
export const sendJoinRequestNotification = defineSendJoinRequestNotification(firestore, pushSender);
export const syncCookTimeNotifications = defineSyncCookTimeNotifications(firestore, pushSender);
export const sendWeeklyNotifications = defineSendWeeklyNotifications(firestore, pushSender);

export const countSubmissionUsage = defineCountUsage(firestore, 'submission');
export const countCommentUsage = defineCountUsage(firestore, 'comment');
export const countStepNoteUsage = defineCountUsage(firestore, 'step_note');
export const countReportUsage = defineCountUsage(firestore, 'report');
