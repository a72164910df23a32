import {parseArgs} from 'node:util';
import {assertNoConflicts} from './challenges/assertNoConflicts';
import {formatChallengeFile, readChallengeFiles} from './challenges/readChallengeFiles';
import {runStaffCommand} from './common/runStaffCommand';

const USAGE = `Usage: npm run challenges:check -- [--json] FILE...
  --json  Print the parsed files as a JSON array`;

runStaffCommand(async () => {
    const {values: options, positionals: paths} = parseArgs({
        options: {json: {type: 'boolean', default: false}},
        allowPositionals: true,
    });
    if (paths.length === 0) {
        throw new Error(USAGE);
    }
    const files = await readChallengeFiles(paths);
    assertNoConflicts(files, []);
    if (options.json) {
        const contents = files.map(file => file.content);
        console.log(JSON.stringify(contents, null, 2));
    } else {
        files.forEach(file => console.log(`Checked ${formatChallengeFile(file)}`));
    }
});
