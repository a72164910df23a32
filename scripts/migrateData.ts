import {parseArgs} from 'node:util';
import {createStaffApp, runStaffCommand} from './common/runStaffCommand';
import {migrateData} from './migrations/migrateData';

runStaffCommand(async () => {
    const {values} = parseArgs({options: {'dry-run': {type: 'boolean', default: false}}});
    await migrateData(createStaffApp(), {isDryRun: values['dry-run']});
});
