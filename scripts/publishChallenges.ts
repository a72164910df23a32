import {parseArgs} from 'node:util';
import {type Firestore} from 'firebase-admin/firestore';
import {readMediaSettings} from '../functions/src/media/mediaSettings';
import {S3MediaClient} from '../functions/src/media/S3MediaClient';
import {findEmptyWeeks, UPCOMING_WEEK_COUNT} from './challenges/findEmptyWeeks';
import {checkChallengeFiles, publishChallengeFiles} from './challenges/publishChallengeFiles';
import {type ChallengeFile, readChallengeFiles} from './challenges/readChallengeFiles';
import {readUnreleasedChallenges, withdrawChallengeFiles} from './challenges/withdrawChallengeFiles';
import {connectToFirestore, runStaffCommand} from './common/runStaffCommand';

const USAGE = `Usage: npm run challenges:publish -- [--dry-run] [--withdraw] FILE...
  --dry-run   Check the files against the published challenges and write nothing
  --withdraw  Delete the unreleased challenges that the files describe`;

function printFiles(verb: string, files: ChallengeFile[]): void {
    files.forEach(({content}) => console.log(`${verb} ${content.id} for ${content.week_date}: ${content.title}`));
}

async function runPublish(firestore: Firestore, files: ChallengeFile[], isDryRun: boolean): Promise<void> {
    if (isDryRun) {
        await checkChallengeFiles(firestore, files);
        printFiles('Would publish', files);
    } else {
        await publishChallengeFiles(firestore, new S3MediaClient(readMediaSettings), files);
        printFiles('Published', files);
    }
}

async function runWithdraw(firestore: Firestore, files: ChallengeFile[], isDryRun: boolean): Promise<void> {
    if (isDryRun) {
        await readUnreleasedChallenges(firestore, files);
        printFiles('Would withdraw', files);
    } else {
        await withdrawChallengeFiles(firestore, files);
        printFiles('Withdrew', files);
    }
}

runStaffCommand(async () => {
    const {values: options, positionals: paths} = parseArgs({
        options: {'dry-run': {type: 'boolean', default: false}, withdraw: {type: 'boolean', default: false}},
        allowPositionals: true,
    });
    if (paths.length === 0) {
        throw new Error(USAGE);
    }
    const files = await readChallengeFiles([...new Set(paths)]);
    const firestore = connectToFirestore();
    const runAction = options.withdraw ? runWithdraw : runPublish;
    await runAction(firestore, files, options['dry-run']);

    const emptyWeeks = (await findEmptyWeeks(firestore, Date.now())).join(', ') || 'none';
    console.log(`Saturdays in the next ${UPCOMING_WEEK_COUNT} weeks without a published challenge: ${emptyWeeks}`);
});
