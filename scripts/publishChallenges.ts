import {parseArgs} from 'node:util';
import {type Firestore} from 'firebase-admin/firestore';
import {findEmptyWeeks} from '../functions/src/challenges/emptyWeeks';
import {readMediaSettings} from '../functions/src/media/mediaSettings';
import {S3MediaClient} from '../functions/src/media/S3MediaClient';
import {type WeekDate} from '../src/entities/week';
import {checkChallengeFiles, publishChallengeFiles} from './challenges/publishChallengeFiles';
import {type ChallengeFile, formatChallengeFile, readChallengeFiles} from './challenges/readChallengeFiles';
import {saveWeekDates, scheduleChallengeFiles} from './challenges/scheduleChallengeFiles';
import {typedWeekDateSchema} from './challenges/typedDates';
import {readUnreleasedChallenges, withdrawChallengeFiles} from './challenges/withdrawChallengeFiles';
import {connectToFirestore, runStaffCommand} from './common/runStaffCommand';

const USAGE = `Usage: npm run challenges:publish -- [--dry-run] [--first-week DATE | --withdraw] FILE...
  --dry-run          Check the files against the published challenges and write nothing
  --first-week DATE  Rewrite the files' week_date to consecutive Saturdays from DATE, in the order of their weeks
  --withdraw         Delete the unreleased challenges that the files describe`;

const UPCOMING_WEEK_COUNT = 8;

function printFiles(verb: string, files: ChallengeFile[]): void {
    files.forEach(file => console.log(`${verb} ${formatChallengeFile(file)}`));
}

function parseFirstWeekDate(text: string): WeekDate {
    const result = typedWeekDateSchema.safeParse(text);
    if (!result.success) {
        throw new Error(`--first-week ${text}: ${result.error.issues[0]?.message}`);
    }
    return result.data;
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
        options: {
            'dry-run': {type: 'boolean', default: false},
            'first-week': {type: 'string'},
            withdraw: {type: 'boolean', default: false},
        },
        allowPositionals: true,
    });
    const firstWeekDate = options['first-week'] === undefined ? null : parseFirstWeekDate(options['first-week']);
    if (paths.length === 0 || (firstWeekDate !== null && options.withdraw)) {
        throw new Error(USAGE);
    }
    const sourceFiles = await readChallengeFiles(paths);
    const files = firstWeekDate === null ? sourceFiles : await scheduleChallengeFiles(sourceFiles, firstWeekDate);
    const firestore = connectToFirestore();
    const runAction = options.withdraw ? runWithdraw : runPublish;
    await runAction(firestore, files, options['dry-run']);
    if (firstWeekDate !== null && !options['dry-run']) {
        await saveWeekDates(files);
    }

    const emptyWeeks = (await findEmptyWeeks(firestore, UPCOMING_WEEK_COUNT, Date.now())).join(', ') || 'none';
    console.log(`Saturdays in the next ${UPCOMING_WEEK_COUNT} weeks without a published challenge: ${emptyWeeks}`);
});
