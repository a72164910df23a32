import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {readMediaSettings} from '../functions/src/media/mediaSettings';
import {S3MediaClient} from '../functions/src/media/S3MediaClient';
import {createStaffApp, runStaffCommand} from './common/runStaffCommand';
import {parseReviewCommand} from './reports/parseReviewCommand';

runStaffCommand(async () => {
    const runCommand = parseReviewCommand(process.argv.slice(2));
    const app = createStaffApp();
    const mediaClient = new S3MediaClient(readMediaSettings);
    console.log(await runCommand({firestore: getFirestore(app), auth: getAuth(app), mediaClient}));
});
