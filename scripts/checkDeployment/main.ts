import {functionsRegion} from '../../app.json';
import {readMediaSettings} from '../../functions/src/media/mediaSettings';
import {connectToFirestore, runStaffCommand} from '../common/runStaffCommand';
import {checkChallenges} from './checkChallenges';
import {checkCallable, checkPage, listFunctionNames} from './checkFunctions';
import {checkPhotoBucket, checkPublicBucket} from './checkObjectStore';
import {type CheckResult} from './runCheck';

async function* runChecks(): AsyncGenerator<CheckResult> {
    const firestore = connectToFirestore();
    const mediaSettings = readMediaSettings();
    const {FUNCTIONS_BASE_URL, GOOGLE_CLOUD_PROJECT} = process.env;
    // The default is the address that the app calls.
    const baseUrl =
        FUNCTIONS_BASE_URL?.replace(/\/+$/, '') ??
        `https://${functionsRegion}-${GOOGLE_CLOUD_PROJECT}.cloudfunctions.net`;

    for (const name of listFunctionNames('callableTrigger')) {
        yield checkCallable(baseUrl, name);
    }
    for (const name of listFunctionNames('httpsTrigger')) {
        yield checkPage(baseUrl, name);
    }
    yield* await checkPhotoBucket(mediaSettings);
    yield checkPublicBucket(mediaSettings);
    yield checkChallenges(firestore, Date.now());
}

runStaffCommand(async () => {
    let failureCount = 0;
    for await (const {title, problem} of runChecks()) {
        if (problem === null) {
            console.log(`ok      ${title}`);
        } else {
            console.log(`FAILED  ${title}\n        ${problem}`);
            failureCount += 1;
        }
    }
    if (failureCount > 0) {
        throw new Error(`${failureCount} of the checks failed`);
    }
});
