import {parseArgs} from 'node:util';
import {createStaffApp, runStaffCommand} from './common/runStaffCommand';
import {migrateData} from './migrations/migrateData';

runStaffCommand(async () => {
    const {values} = parseArgs({options: {'dry-run': {type: 'boolean', default: false}}});
    // Without "--" before it, npm consumes --dry-run and sets this variable instead.
    const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
    await migrateData(createStaffApp(), {isDryRun});
});
