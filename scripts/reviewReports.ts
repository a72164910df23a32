import {readMediaSettings} from '../functions/src/media/mediaSettings';
import {S3MediaClient} from '../functions/src/media/S3MediaClient';
import {connectToFirestore, runStaffCommand} from './common/runStaffCommand';
import {parseReviewCommand, runReviewCommand} from './reports/runReviewCommand';

runStaffCommand(async () => {
    const command = parseReviewCommand(process.argv.slice(2));
    console.log(await runReviewCommand(connectToFirestore(), new S3MediaClient(readMediaSettings), command));
});
