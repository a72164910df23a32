import {type Auth} from 'firebase-admin/auth';
import {type Firestore} from 'firebase-admin/firestore';
import {restoreAccount, suspendAccount} from '../../functions/src/accounts/suspension';
import {type MediaClient} from '../../functions/src/media/MediaClient';
import {getTargetKey, type ReportTarget} from '../../src/entities/report';
import {formatCount} from '../../src/entities/text';
import {listHiddenSubmissions, listOpenReports, listPhotoUrls, listSuspendedAccounts} from './listing';
import {removeMessage, setReportStatus, setSubmissionHidden} from './moderation';
import {parseTargetKey} from './targets';

const USAGE = `Usage: npm run reports:review -- [COMMAND]

  list                    List the open reports (the default)
  list-hidden             List the hidden posts
  list-suspended          List the suspended accounts
  photos POST             Print signed URLs of a post's photos (needs the variables in functions/.env.dist)
  hide POST               Hide a post from everyone but its author, and close its reports
  remove COMMENT|NOTE     Delete a comment or a step note for good, and close its reports
  suspend USER            Hide a person's content and refuse their writes, and close the reports of the person
  restore POST|USER       Show a hidden post again, or end a suspension
  dismiss ANY             Close the open reports and change nothing else

The lists print each argument first on its line:

  POST      SUBMISSION_ID
  COMMENT   comment:SUBMISSION_ID:COMMENT_ID
  NOTE      note:CHALLENGE_ID:NOTE_ID
  USER      user:USER_ID`;

interface ReviewContext {
    firestore: Firestore;
    auth: Auth;
    mediaClient: MediaClient;
}

/** Resolves to the text to print. */
type ReviewCommand = (context: ReviewContext) => Promise<string>;

type Action = (context: ReviewContext) => Promise<void>;

const LIST_COMMANDS = new Map<string, ReviewCommand>([
    ['list', ({firestore}) => listOpenReports(firestore)],
    ['list-hidden', ({firestore}) => listHiddenSubmissions(firestore)],
    ['list-suspended', ({firestore}) => listSuspendedAccounts(firestore)],
]);

function buildUpholdCommand(target: ReportTarget, resultVerb: string, runAction: Action): ReviewCommand {
    return async context => {
        await runAction(context);
        const reportCount = await setReportStatus(context.firestore, target, 'open', 'upheld');
        return `${resultVerb} ${getTargetKey(target)} and upheld ${formatCount(reportCount, 'report')}`;
    };
}

function buildRestoreCommand(target: ReportTarget, runAction: Action): ReviewCommand {
    return async context => {
        await runAction(context);
        const reportCount = await setReportStatus(context.firestore, target, 'upheld', 'dismissed');
        return `Restored ${getTargetKey(target)} and dismissed ${formatCount(reportCount, 'report')}`;
    };
}

function buildDismissCommand(target: ReportTarget): ReviewCommand {
    return async ({firestore}) => {
        const reportCount = await setReportStatus(firestore, target, 'open', 'dismissed');
        if (reportCount === 0) {
            throw new Error(`${getTargetKey(target)} has no open report`);
        }
        return `Dismissed ${formatCount(reportCount, 'report')}`;
    };
}

/** Returns the commands that apply to the kind of `target`, by name. */
function getTargetCommands(target: ReportTarget): Record<string, ReviewCommand> {
    const dismiss = buildDismissCommand(target);
    if ('user_id' in target) {
        const {user_id} = target;
        return {
            dismiss,
            suspend: buildUpholdCommand(target, 'Suspended', ({firestore, auth}) =>
                suspendAccount(firestore, auth, user_id),
            ),
            restore: buildRestoreCommand(target, ({firestore, auth}) => restoreAccount(firestore, auth, user_id)),
        };
    }
    if ('comment_id' in target || 'note_id' in target) {
        return {
            dismiss,
            remove: buildUpholdCommand(target, 'Removed', ({firestore}) => removeMessage(firestore, target)),
        };
    }
    const {submission_id} = target;
    return {
        dismiss,
        photos: ({firestore, mediaClient}) => listPhotoUrls(firestore, mediaClient, submission_id),
        hide: buildUpholdCommand(target, 'Hid', ({firestore}) => setSubmissionHidden(firestore, submission_id, true)),
        restore: buildRestoreCommand(target, ({firestore}) => setSubmissionHidden(firestore, submission_id, false)),
    };
}

export function parseReviewCommand(args: string[]): ReviewCommand {
    const [name = 'list', key] = args;
    const target = key === undefined ? null : parseTargetKey(key);
    const commands = key === undefined ? LIST_COMMANDS : new Map(target && Object.entries(getTargetCommands(target)));
    const command = commands.get(name);
    if (command === undefined || args.length > 2) {
        throw new Error(`Invalid arguments: ${args.join(' ')}\n\n${USAGE}`);
    }
    return command;
}
